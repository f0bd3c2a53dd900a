import NetInfo from "@react-native-community/netinfo"
import { act, renderHook } from "@testing-library/react-native"
import NativeNetInfo from "@/tests/support/native/netinfo"
import { usePhraseTranslation } from "./usePhraseTranslation"

test("the request for a connection goes once there is one", async () => {
  NativeNetInfo.getCurrentState.mockResolvedValue({ type: "none", isConnected: false })
  const { result } = renderHook(() => usePhraseTranslation("猫"))
  await act(() => result.current.request())
  expect(result.current.outcome).toEqual({ refusal: "Translation needs a connection." })

  NativeNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true })
  await act(() => NetInfo.refresh())
  expect(result.current).toMatchObject({ outcome: undefined, busy: false })
})
