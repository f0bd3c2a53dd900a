import { closeBrowserCamera, openBrowserCamera } from "./browser-capture"
import type { CameraPermission } from "./permission-state"

/** Safari and Firefox still report "prompt" after an answer that holds for this visit. */
let answerThisVisit: CameraPermission = "askable"

const queryPermission = () => navigator.permissions.query({ name: "camera" })

export async function checkPermission(): Promise<CameraPermission> {
  const { state } = await queryPermission()
  if (state === "prompt") return answerThisVisit
  return state === "granted" ? "granted" : "blocked"
}

export async function askPermission(): Promise<CameraPermission> {
  try {
    closeBrowserCamera(await openBrowserCamera())
    answerThisVisit = "granted"
  } catch (error) {
    // A missing or busy camera is no refusal; the preview reports it.
    const refused = error instanceof DOMException && error.name === "NotAllowedError"
    answerThisVisit = refused ? "blocked" : "granted"
  }
  return answerThisVisit
}

export function watchPermission(onChange: () => void): () => void {
  const watching = new AbortController()
  const changed = () => {
    answerThisVisit = "askable"
    onChange()
  }
  queryPermission().then(
    (status) => status.addEventListener("change", changed, { signal: watching.signal }),
    () => {},
  )
  return () => watching.abort()
}

export async function openCameraSettings(): Promise<string | null> {
  return "A page cannot open the browser’s settings. Select the icon beside the address, and allow the camera there."
}
