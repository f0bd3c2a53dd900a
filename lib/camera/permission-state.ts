/** "askable" can still be put to the user; "blocked" can only be changed in the system's settings. */
export type CameraPermission = "granted" | "askable" | "blocked"
