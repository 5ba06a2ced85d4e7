import { readdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

import type { Caller } from "@/dev/server/callers";
import { createPhotoForm, injectPhoto } from "@/dev/server/photoUpload";

export function createImage(width = 40, height = 30, background = "red") {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Uploads a small JPEG and returns its URL. */
export async function uploadTestPhoto(uploader: Caller): Promise<string> {
  const response = await injectPhoto(uploader, await createImage().jpeg().toBuffer());
  return response.json().url;
}

/** Uploads a small JPEG over HTTP to the server at `baseUrl`. */
export async function sendTestPhoto(baseUrl: string, token: string) {
  const body = createPhotoForm(await createImage().jpeg().toBuffer());
  return fetch(`${baseUrl}/photos`, {
    method: "POST",
    headers: { authorization: `Bearer ${token}` },
    body,
  });
}

export async function listPhotoFiles(photoDirectory: string, url: string) {
  const fileNames = await readdir(photoDirectory);
  return fileNames.filter((fileName) => fileName.startsWith(path.posix.basename(url)));
}
