import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import sharp from "sharp";

import { PHOTO_EDGE } from "@/contract/photos";
import { ApiError } from "@/server/infrastructure/http/apiError";

const MAX_PIXELS = 50_000_000;
const THUMBNAIL_EDGE = 256;
/** The magic bytes of JPEG, PNG and WebP. No other format reaches sharp, which also parses SVG. */
const FILE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const FILE_SIGNATURE_BYTES = 12;

// No file is decoded twice, and each libvips thread allocates its own buffers.
sharp.cache(false);
sharp.concurrency(1);

interface ConvertedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

function throwUnreadablePhoto(cause?: unknown): never {
  throw new ApiError("unreadable_photo", { cause });
}

async function encodeJpegs(filePath: string): Promise<ConvertedPhoto> {
  const header = await buffer(createReadStream(filePath, { end: FILE_SIGNATURE_BYTES - 1 }));
  if (!FILE_SIGNATURE.test(header.toString("latin1"))) throwUnreadablePhoto();

  // Some phones write JPEGs that decode completely but with a warning, hence `failOn`.
  const image = sharp(filePath, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwUnreadablePhoto);
  if (width * height > MAX_PIXELS) throw new ApiError("photo_too_large");

  const full = await image
    .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer()
    .catch(throwUnreadablePhoto);
  const thumbnail = await sharp(full).resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE).toBuffer();
  return { full, thumbnail };
}

let queueTail: Promise<unknown> = Promise.resolve();

/**
 * Converts the image at `filePath` to upright JPEGs without metadata. Conversions run serially, so
 * that at most one decoded image is in memory.
 */
export function convertPhoto(filePath: string): Promise<ConvertedPhoto> {
  const conversion = queueTail.then(() => encodeJpegs(filePath));
  queueTail = conversion.catch(() => undefined);
  return conversion;
}
