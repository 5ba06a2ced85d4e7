import type { FastifyRequest } from "fastify";
import { type FileHandle, writeFile } from "node:fs/promises";
import { addAbortSignal, type Readable } from "node:stream";

import { DAY_MS } from "@/contract/japanTime";
import { PHOTO_FIELD } from "@/contract/photos";
import type { Context } from "@/server/context";
import { onlyRow } from "@/server/infrastructure/database/results";
import { readFromStart, withTemporaryFile } from "@/server/infrastructure/fileStore/temporaryFile";
import { ApiError, throwUnavailable } from "@/server/infrastructure/http/apiError";

import { type ConvertedPhoto, convertPhoto } from "./convert";
import { createFairQueue } from "./fairQueue";
import { getPhotoFileNames } from "./fileNames";
import { photos } from "./tables";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MULTIPART_LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 };
const DRAFT_LIFETIME_MS = 7 * DAY_MS;

/** Conversions run serially, so that a process holds at most one decoded image in memory. */
const queueConversion = createFairQueue();

/** A failed system call is a storage failure. Other errors mean a malformed or abandoned request. */
function throwUploadError(cause: NodeJS.ErrnoException): never {
  if (cause instanceof ApiError) throw cause;
  throw new ApiError(cause.syscall ? "unavailable" : "invalid_input", { cause });
}

/** Returns the stream of the uploaded file, which fails as soon as it exceeds `MAX_FILE_BYTES`. */
async function openUpload(request: FastifyRequest): Promise<Readable> {
  if (Number(request.headers["content-length"]) > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES) {
    throw new ApiError("photo_too_large");
  }
  const part = await request.file({ limits: MULTIPART_LIMITS });
  if (part?.fieldname !== PHOTO_FIELD) throw new ApiError("invalid_input");
  const { file } = part;
  if (file.truncated) throw new ApiError("photo_too_large");
  file.once("limit", () => file.destroy(new ApiError("photo_too_large")));
  return addAbortSignal(request.uploadSignal, file);
}

async function convertFile(file: FileHandle, signal: AbortSignal): Promise<ConvertedPhoto> {
  signal.throwIfAborted();
  return convertPhoto(await readFromStart(file));
}

/** The upload waits for its conversion on disk, so that a long queue takes little memory. */
async function receivePhoto(
  { photoStore }: Context,
  request: FastifyRequest,
  uploaderId: string,
): Promise<ConvertedPhoto> {
  const upload = await openUpload(request);
  return withTemporaryFile(photoStore.temporaryDirectory, async (file) => {
    await writeFile(file, upload);
    const photo = await queueConversion(uploaderId, () => convertFile(file, request.uploadSignal));
    request.uploadSignal.throwIfAborted();
    return photo;
  });
}

/** Stores the photo in `request` as a draft of `uploaderId`, and returns its id. */
export async function storePhoto(
  context: Context,
  request: FastifyRequest,
  uploaderId: string,
): Promise<string> {
  const { db, clock, photoStore } = context;
  const photo = await receivePhoto(context, request, uploaderId).catch(throwUploadError);
  const expiresAt = new Date(clock.now().getTime() + DRAFT_LIFETIME_MS);
  // The row is inserted first, so that a failure leaves no file unknown to the cleanup job.
  const { id } = await db
    .insert(photos)
    .values({ uploader_id: uploaderId, draft_expires_at: expiresAt })
    .returning({ id: photos.id })
    .then(onlyRow);
  const fileNames = getPhotoFileNames(id);
  await Promise.all([
    photoStore.writeFile(fileNames.full, photo.full),
    photoStore.writeFile(fileNames.thumbnail, photo.thumbnail),
  ]).catch(throwUnavailable);
  return id;
}
