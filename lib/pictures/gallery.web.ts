/** expo-image-picker's web version goes by the file's name, and refuses a picture with no ending. */
export function pickFromGallery(): Promise<string | null> {
  const input = document.createElement("input")
  input.type = "file"
  input.accept = "image/*"
  input.hidden = true
  // Safari forgets an input that is not in the page while its dialogue is open.
  document.body.append(input)
  return new Promise((resolve) => {
    function finish() {
      const file = input.files?.[0]
      resolve(file ? URL.createObjectURL(file) : null)
      input.remove()
    }
    input.onchange = finish
    input.oncancel = finish
    input.click()
  })
}
