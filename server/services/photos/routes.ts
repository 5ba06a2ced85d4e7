import multipart from "@fastify/multipart";
import { mkdir, readFile } from "node:fs/promises";

import { buildPath } from "@/contract/endpoint";
import { getPhoto, getThumbnail, uploadPhoto } from "@/contract/photos";
import type { Context } from "@/server/context";
import { ApiError } from "@/server/infrastructure/http/apiError";
import { createRouter } from "@/server/infrastructure/http/router";

import { deleteUnusedPhotos, photoCleanupJob } from "./cleanup";
import { getPhotoPaths } from "./paths";
import { storePhoto } from "./upload";
import { createPhotoVisibilityCheck } from "./visibility";

/** Includes the transfer of the file, which the app allows 90 seconds. */
const UPLOAD_TIMEOUT_MS = 120_000;

const DOWNLOAD_ROUTES = [
  [getPhoto, "full"],
  [getThumbnail, "thumbnail"],
] as const;

const PHOTO_HEADERS = {
  "content-type": "image/jpeg",
  // A shared cache would keep serving a photo after it is hidden.
  "cache-control": "private, max-age=3600",
};

/** The cleanup job can delete a file between the visibility check and the read. */
function throwReadError(error: NodeJS.ErrnoException): never {
  throw error.code === "ENOENT" ? new ApiError("not_found") : error;
}

export async function registerPhotoRoutes(context: Context): Promise<void> {
  const { app, jobs, limits, photoDirectory } = context;
  const canViewPhoto = createPhotoVisibilityCheck(context);
  await mkdir(photoDirectory, { recursive: true });

  // An encapsulated scope keeps the multipart parser and its hooks off every other route.
  await app.register(async (scope) => {
    await scope.register(multipart);
    scope.addHook("onRoute", (options) => {
      options.config = { ...options.config, timeoutMs: UPLOAD_TIMEOUT_MS };
    });
    const route = createRouter(scope);
    route(uploadPhoto, async ({ member, request }) => {
      await limits.consumeQuota("photos", member.id);
      const id = await storePhoto(context, request, member.id);
      return { url: buildPath(getPhoto, { id }) };
    });
  });

  for (const [{ url, access, summary, params }, size] of DOWNLOAD_ROUTES) {
    const options = { config: { access }, schema: { summary, params } };
    app.get<{ Params: { id: string } }>(url, options, async ({ member, params: { id } }, reply) => {
      if (!(await canViewPhoto(member, id))) throw new ApiError("not_found");
      const jpeg = await readFile(getPhotoPaths(photoDirectory, id)[size]).catch(throwReadError);
      return reply.sent ? reply : reply.headers(PHOTO_HEADERS).send(jpeg);
    });
  }

  jobs.schedule(photoCleanupJob.name, "17 * * * *", () => deleteUnusedPhotos(context));
}
