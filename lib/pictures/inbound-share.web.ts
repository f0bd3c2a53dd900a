/** Other apps cannot share to a web page. */
export function launchedByShare(): boolean {
  return false
}

export async function takeSharedPicture(): Promise<string | null> {
  return null
}
