import { readdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

import type { Caller } from "@/dev/server/callers";
import { injectPhoto } from "@/dev/server/photoUpload";

export function createImage(width = 40, height = 30, background = "red") {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Uploads a small JPEG and returns its URL. */
export async function uploadTestPhoto(uploader: Caller): Promise<string> {
  const response = await injectPhoto(uploader, await createImage().jpeg().toBuffer());
  return response.json().url;
}

export async function listPhotoFiles(photoDirectory: string, url: string) {
  const fileNames = await readdir(photoDirectory);
  return fileNames.filter((fileName) => fileName.startsWith(path.posix.basename(url)));
}
