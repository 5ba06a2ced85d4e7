import type { LightMyRequestResponse } from "fastify";

import { PHOTO_FIELD, uploadPhoto } from "@/contract/photos";

import type { Caller } from "./callers";

export function createPhotoForm(bytes: Buffer): FormData {
  const body = new FormData();
  body.append(PHOTO_FIELD, new Blob([new Uint8Array(bytes)], { type: "image/jpeg" }), "photo.jpg");
  return body;
}

/** Sends `bytes` to the upload route as a multipart request. */
export function injectPhoto(uploader: Caller, bytes: Buffer): Promise<LightMyRequestResponse> {
  const body = createPhotoForm(bytes);
  return uploader.inject({ method: uploadPhoto.method, url: uploadPhoto.url, body });
}
