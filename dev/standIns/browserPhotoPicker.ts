import { photoPicker } from "@/device/photoPicker";
import type { PhotoPicker } from "@/services/photos/photoPicker";

/** The real picker, except that a browser's FormData takes a file only as a Blob. */
export const browserPhotoPicker: PhotoPicker = {
  ...photoPicker,
  async shrink(uri) {
    const jpeg = await photoPicker.shrink(uri);
    return (await fetch(jpeg.uri)).blob();
  },
};
