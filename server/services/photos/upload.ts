import type { FastifyRequest } from "fastify";
import { rm, writeFile } from "node:fs/promises";

import { DAY_MS } from "@/contract/japanTime";
import { PHOTO_FIELD } from "@/contract/photos";
import type { Context } from "@/server/context";
import { onlyRow } from "@/server/infrastructure/database/results";
import { ApiError } from "@/server/infrastructure/http/apiError";

import { deletePhoto } from "./cleanup";
import { convertPhoto } from "./convert";
import { getPhotoPaths } from "./paths";
import { photos } from "./tables";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MULTIPART_LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 };
const DRAFT_LIFETIME_MS = 7 * DAY_MS;

/** A failed system call is a server error. Any other error comes from a malformed request. */
function throwUploadError(cause: NodeJS.ErrnoException): never {
  throw cause.syscall ? cause : new ApiError("invalid_input", { cause });
}

async function writeUpload(request: FastifyRequest, filePath: string): Promise<void> {
  if (Number(request.headers["content-length"]) > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES) {
    throw new ApiError("photo_too_large");
  }
  const part = await request.file({ limits: MULTIPART_LIMITS }).catch(throwUploadError);
  if (part?.fieldname !== PHOTO_FIELD) throw new ApiError("invalid_input");
  await writeFile(filePath, part.file).catch(throwUploadError);
  if (part.file.truncated) throw new ApiError("photo_too_large");
}

/** Stores the photo in `request` as a draft of `uploaderId`, and returns its id. */
export async function storePhoto(
  context: Context,
  request: FastifyRequest,
  uploaderId: string,
): Promise<string> {
  const { db, clock, photoDirectory } = context;
  const expiresAt = new Date(clock.now().getTime() + DRAFT_LIFETIME_MS);
  // The row is inserted first, so that a crash leaves no file unknown to the cleanup job.
  const { id } = await db
    .insert(photos)
    .values({ uploader_id: uploaderId, draft_expires_at: expiresAt })
    .returning({ id: photos.id })
    .then(onlyRow);
  const paths = getPhotoPaths(photoDirectory, id);
  try {
    await writeUpload(request, paths.upload);
    const { full, thumbnail } = await convertPhoto(paths.upload);
    await writeFile(paths.full, full, { flush: true });
    await writeFile(paths.thumbnail, thumbnail, { flush: true });
    await rm(paths.upload);
    return id;
  } catch (error) {
    await deletePhoto(context, id);
    throw error;
  }
}
