import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from "expo-image-picker"

/**
 * The address of a copy of the chosen picture, or null if the user cancelled.
 *
 * No permission is asked for: the system's picker needs none, so it also works when photo access
 * is limited or denied.
 */
export async function pickFromGallery(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    // With these two the file is copied as it is, and not decoded before its size is checked.
    quality: 1,
    preferredAssetRepresentationMode: Representation.Current,
  })
  return assets?.[0]?.uri ?? null
}
