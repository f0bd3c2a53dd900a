import { Camera, type PermissionResponse } from "expo-camera"
import { openSettings } from "expo-linking"
import type { CameraPermission } from "./permission-state"

function permissionOf({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return "granted"
  return canAskAgain ? "askable" : "blocked"
}

export async function checkPermission(): Promise<CameraPermission> {
  return permissionOf(await Camera.getCameraPermissionsAsync())
}

export async function askPermission(): Promise<CameraPermission> {
  return permissionOf(await Camera.requestCameraPermissionsAsync())
}

/** A phone's permission changes only while the app is away, and is checked on its return. */
export function watchPermission(_onChange: () => void): () => void {
  return () => {}
}

/** Resolves to directions for the user where the settings cannot be opened for them. */
export async function openCameraSettings(): Promise<string | null> {
  await openSettings()
  return null
}
