import { z } from "zod";

import { endpoint } from "./endpoint";
import { idParams } from "./fields";

export const PHOTO_LIMIT = 5;
export const TOO_MANY_PHOTOS = `사진은 ${PHOTO_LIMIT}장까지 올릴 수 있어요`;
/** The longer side of a stored photo, in pixels. */
export const PHOTO_EDGE = 1600;
export const PHOTO_FIELD = "photo";

const PHOTO_URL = /^\/photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** A photo's URL is a path on our server, so it outlives a change of the server's address. */
export function isPhotoUrl(text: string): boolean {
  return PHOTO_URL.test(text);
}

/**
 * The photos of a post or place, in the order shown. In a form, a photo's address on the phone
 * holds its place until it is uploaded, and so keeps the form from being sent.
 */
export const photoUrlsField = z
  .array(z.string())
  .max(PHOTO_LIMIT, TOO_MANY_PHOTOS)
  .refine((urls) => urls.every(isPhotoUrl), "아직 올라가지 않은 사진이 있어요")
  .overwrite((urls) => [...new Set(urls)]);

export function thumbnailUrl(photoUrl: string): string {
  return `${photoUrl}/thumbnail`;
}

export const uploadPhoto = endpoint({
  method: "POST",
  url: "/photos",
  summary: `Upload a JPEG, PNG or WebP photo in the multipart field "${PHOTO_FIELD}"`,
  access: "publisher",
  reply: z.object({ url: z.string() }),
  creates: true,
});

export const getPhoto = endpoint({
  method: "GET",
  url: "/photos/:id",
  summary: "Read a photo",
  access: "anyone",
  params: idParams,
});

export const getThumbnail = endpoint({
  ...getPhoto,
  url: thumbnailUrl(getPhoto.url),
  summary: "Read a photo's square thumbnail",
});
