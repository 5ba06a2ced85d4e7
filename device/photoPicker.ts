import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { PHOTO_EDGE } from "@/contract/photos";
import type { PhotoPicker } from "@/services/photos/photoPicker";

const JPEG = { format: SaveFormat.JPEG, compress: 0.85 };

export const photoPicker = {
  async pick(limit) {
    // The system's picker hands over only what is chosen, so it needs no permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  },

  async shrink(uri) {
    const editor = ImageManipulator.manipulate(uri);
    // Measured once decoded, since only then is it upright.
    const original = await editor.renderAsync();
    const longSide = original.width > original.height ? "width" : "height";
    if (original[longSide] > PHOTO_EDGE) editor.resize({ [longSide]: PHOTO_EDGE });
    const shrunk = await editor.renderAsync();
    const saved = await shrunk.saveAsync(JPEG);
    // A decoded photo takes up to 200 MB, too much to leave for the garbage collector.
    for (const bitmap of [original, shrunk, editor]) bitmap.release();
    return { uri: saved.uri, name: "photo.jpg", type: "image/jpeg" };
  },
} satisfies PhotoPicker;
