import type { AxiosRequestConfig } from "axios";

import { PHOTO_FIELD, uploadPhoto } from "@/contract/photos";
import type { Api } from "@/services/api/client";
import { ApiFailure } from "@/services/api/failure";

import type { PhotoPicker } from "./photoPicker";

const UPLOAD_TIMEOUT_MS = 90_000;

/** Shrinks and uploads the photo at the local `address`, and returns its URL. */
export async function uploadPickedPhoto(
  api: Api,
  photoPicker: PhotoPicker,
  address: string,
  options?: AxiosRequestConfig,
): Promise<string> {
  const file = await photoPicker.shrink(address).catch(() => {
    throw new ApiFailure("unreadable_photo");
  });
  const data = new FormData();
  data.append(PHOTO_FIELD, file as Blob);
  const { url } = await api.call(uploadPhoto, {}, { data, timeout: UPLOAD_TIMEOUT_MS, ...options });
  return url;
}
