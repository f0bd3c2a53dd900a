import NetInfo from "@react-native-community/netinfo"

// Left on, NetInfo would probe one of Google's servers. The system's own answer is enough.
NetInfo.configure({ reachabilityShouldRun: () => false })

export async function isOffline(): Promise<boolean> {
  const { isConnected } = await NetInfo.refresh()
  return isConnected === false
}

/** Gives a function that stops listening. */
export function whenOnline(listener: () => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => isConnected && listener())
}
