import { launchImageLibraryAsync } from "expo-image-picker";

import { photoPicker } from "@/device/photoPicker";
import type { PhotoPicker } from "@/services/photos/photoPicker";

async function chooseFiles(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: limit > 1 });
  return assets?.map(({ uri }) => uri) ?? [];
}

/** The file chooser serves as library and camera. Its blob URLs last until the page is reloaded. */
export const browserPhotoPicker: PhotoPicker = {
  pick: chooseFiles,
  requestCameraPermission: async () => true,
  takePhoto: () => chooseFiles(1),
  recoverPhotos: async () => [],
  resolveUri: (address) => address,
  deleteUnusedPhotos: async () => undefined,
  // A browser's FormData takes a file only as a Blob.
  async shrink(address) {
    const jpeg = await photoPicker.shrink(address);
    return (await fetch(jpeg.uri)).blob();
  },
};
