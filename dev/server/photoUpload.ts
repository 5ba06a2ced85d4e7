import type { LightMyRequestResponse } from "fastify";

import { PHOTO_FIELD, uploadPhoto } from "@/contract/photos";

import type { Caller } from "./callers";

/** Sends `bytes` to the upload route as a multipart request. */
export function injectPhoto(uploader: Caller, bytes: Buffer): Promise<LightMyRequestResponse> {
  const body = new FormData();
  body.append(PHOTO_FIELD, new Blob([new Uint8Array(bytes)], { type: "image/jpeg" }), "photo.jpg");
  return uploader.inject({ method: uploadPhoto.method, url: uploadPhoto.url, body });
}
