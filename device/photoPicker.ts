import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { getStoredSize } from "@/contract/photos";
import type { PhotoPicker } from "@/services/photos/photoPicker";

const JPEG = { format: SaveFormat.JPEG, compress: 0.85 };
/** An address is relative to the document directory, whose path changes with each update on iOS. */
const PHOTO_DIRECTORY = "picked-photos/";

/** Copies `uri` out of the picker's cache, which the system may purge, and returns its address. */
async function copyToDocuments({ uri }: { uri: string }): Promise<string> {
  new Directory(Paths.document, PHOTO_DIRECTORY).create({ idempotent: true });
  const cachedFile = new File(uri);
  const address = PHOTO_DIRECTORY + randomUUID() + cachedFile.extension;
  await cachedFile.copy(new File(Paths.document, address));
  return address;
}

function resolveUri(address: string): string {
  return address.startsWith(PHOTO_DIRECTORY) ? new File(Paths.document, address).uri : address;
}

/**
 * expo-image-picker has no pending result after a process kill, which skips `onDestroy`. The camera
 * app still writes its shot to the empty file that was created for it in the picker's cache.
 */
function listCameraFiles(modifiedSince: number): File[] {
  const directory = new Directory(Paths.cache, "ImagePicker");
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .filter(({ size, lastModified }) => size > 0 && (lastModified ?? 0) >= modifiedSince);
}

export const photoPicker = {
  resolveUri,

  async pick(limit) {
    // The system's picker hands over only what is chosen, so it needs no permission.
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit,
    });
    return Promise.all((assets ?? []).map(copyToDocuments));
  },

  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  async takePhoto() {
    const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: "images" });
    return Promise.all((assets ?? []).map(copyToDocuments));
  },

  async recoverPhotos(launchedAt) {
    const result = await ImagePicker.getPendingResultAsync();
    const assets = result && "assets" in result ? result.assets : null;
    return Promise.all((assets ?? listCameraFiles(launchedAt)).map(copyToDocuments));
  },

  async shrink(address) {
    const editor = ImageManipulator.manipulate(resolveUri(address));
    // Measured once decoded, since only then is it upright.
    const original = await editor.renderAsync();
    const size = getStoredSize(original);
    if (size.width < original.width || size.height < original.height) editor.resize(size);
    const shrunk = await editor.renderAsync();
    const saved = await shrunk.saveAsync(JPEG);
    // A decoded photo takes up to 200 MB, too much to leave for the garbage collector.
    for (const bitmap of [original, shrunk, editor]) bitmap.release();
    return { uri: saved.uri, name: "photo.jpg", type: "image/jpeg" };
  },

  async deleteUnusedPhotos(isInUse) {
    const directory = new Directory(Paths.document, PHOTO_DIRECTORY);
    if (!directory.exists) return;
    for (const file of directory.list()) {
      if (!isInUse(PHOTO_DIRECTORY + file.name)) file.delete();
    }
  },
} satisfies PhotoPicker;
