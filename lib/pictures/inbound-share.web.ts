/** Other apps cannot share to a web page. */
export async function takeSharedPicture(): Promise<string | null> {
  return null
}
