import { File, Paths } from "expo-file-system"
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from "expo-sharing"
import { Platform } from "react-native"
import { newId } from "@/lib/ids"
import { PictureRefused } from "./refusal"

/** On Android the router waits only 150 ms for the link that started the app, and then drops it. */
export function launchedByShare(): boolean {
  return Platform.OS === "android" && getSharedPayloads().length > 0
}

/** The address of a copy of the picture that another app shared, or null if none is waiting. */
export async function takeSharedPicture(): Promise<string | null> {
  const waiting = getSharedPayloads()
  if (waiting.length === 0) return null
  try {
    // Resolving a shared link would fetch it, and the app stays offline.
    if (waiting.some(({ shareType }) => shareType !== "image")) throw new PictureRefused()
    const [{ contentUri }] = await getResolvedSharedPayloadsAsync()
    if (!contentUri) throw new PictureRefused()
    // Clearing the share deletes its file.
    const copy = new File(Paths.cache, `shared-${newId()}`)
    await new File(contentUri).copy(copy)
    return copy.uri
  } finally {
    clearSharedPayloads()
  }
}
