import sharp from "sharp";

import { getStoredSize } from "@/contract/photos";
import { ApiError } from "@/server/infrastructure/http/apiError";

const MAX_PIXELS = 50_000_000;
const THUMBNAIL_EDGE = 256;
/** The magic bytes of JPEG, PNG and WebP. No other format reaches sharp, which also parses SVG. */
const FILE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const FILE_SIGNATURE_BYTES = 12;

// No file is decoded twice, and each libvips thread allocates its own buffers.
sharp.cache(false);
sharp.concurrency(1);

export interface ConvertedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

function throwUnreadablePhoto(cause?: unknown): never {
  throw new ApiError("unreadable_photo", { cause });
}

/** Converts the image in `bytes` to upright JPEGs without metadata. */
export async function convertPhoto(bytes: Buffer): Promise<ConvertedPhoto> {
  const header = bytes.subarray(0, FILE_SIGNATURE_BYTES);
  if (!FILE_SIGNATURE.test(header.toString("latin1"))) throwUnreadablePhoto();

  // Some phones write JPEGs that decode completely but with a warning, hence `failOn`.
  const image = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(throwUnreadablePhoto)).autoOrient;
  if (width * height > MAX_PIXELS) throw new ApiError("photo_too_large");

  const full = await image
    .resize({ ...getStoredSize({ width, height }), fit: "fill" })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer()
    .catch(throwUnreadablePhoto);
  const thumbnail = await sharp(full).resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE).toBuffer();
  return { full, thumbnail };
}
