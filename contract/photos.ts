import { z } from "zod";

import { endpoint } from "./endpoint";
import { arrayField, idParams } from "./fields";

export const PHOTO_LIMIT = 5;
export const TOO_MANY_PHOTOS = `사진은 ${PHOTO_LIMIT}장까지 올릴 수 있어요`;
export const PHOTO_FIELD = "photo";

/** The limits of a stored photo, in pixels. */
const MAX_PIXEL_COUNT = 4_000_000;
const MAX_SHORT_SIDE = 1200;
/** The largest texture that older phones can draw. */
const MAX_LONG_SIDE = 8192;

interface PhotoSize {
  width: number;
  height: number;
}

/** Returns the size to which the phone and the server scale a photo. It is never enlarged. */
export function getStoredSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(
    1,
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    MAX_SHORT_SIDE / Math.min(width, height),
    MAX_LONG_SIDE / Math.max(width, height),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

const PHOTO_URL = /^\/photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** A photo's URL is a path on our server, so it outlives a change of the server's address. */
export function isPhotoUrl(text: string): boolean {
  return PHOTO_URL.test(text);
}

/**
 * The photos of a post or place, in the order shown. In a form, a photo's address on the phone
 * holds its place until it is uploaded, and so keeps the form from being sent.
 */
export const photoUrlsField = arrayField(z.string(), PHOTO_LIMIT, TOO_MANY_PHOTOS)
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
