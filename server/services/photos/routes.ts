import { buildPath } from "@/contract/endpoint";
import { errorReply } from "@/contract/errors";
import { getPhoto, getThumbnail, PHOTO_FIELD, uploadPhoto } from "@/contract/photos";
import type { Context } from "@/server/context";
import { ApiError, throwUnavailable } from "@/server/infrastructure/http/apiError";
import { hasEntityTag } from "@/server/infrastructure/http/largeResponses";
import { createRouter } from "@/server/infrastructure/http/router";
import { acceptUploads } from "@/server/infrastructure/http/uploads";

import { deleteUnusedPhotos, photoCleanupJob } from "./cleanup";
import { getPhotoFileNames } from "./fileNames";
import { storePhoto } from "./upload";
import { createPhotoVisibilityCheck } from "./visibility";

const DOWNLOAD_ROUTES = [
  [getPhoto, "full"],
  [getThumbnail, "thumbnail"],
] as const;

/** A shared cache would keep serving a photo after it is hidden. */
const CACHE_CONTROL = "private, max-age=3600";

const DOWNLOAD_RESPONSES = {
  200: {
    description: "The photo",
    content: { "image/jpeg": { schema: { type: "string", format: "binary" } } },
  },
  304: { type: "null", description: "Not modified" },
};

export async function registerPhotoRoutes(context: Context): Promise<void> {
  const { app, jobs, limits, photoStore } = context;
  const canViewPhoto = createPhotoVisibilityCheck(context);

  // An encapsulated scope keeps the multipart parser and its hooks off every other route.
  await app.register(async (scope) => {
    await acceptUploads(scope, PHOTO_FIELD);
    const route = createRouter(scope);
    route(uploadPhoto, async ({ member, request }) => {
      await limits.consumeQuota("photos", member.id);
      const id = await storePhoto(context, request, member.id);
      return { url: buildPath(getPhoto, { id }) };
    });
  });

  for (const [{ url, access, summary, params }, size] of DOWNLOAD_ROUTES) {
    const options = {
      config: {
        access,
        upstream: "photoStore" as const,
        openApi: { response: DOWNLOAD_RESPONSES },
      },
      schema: { summary, params, response: { default: errorReply } },
    };
    app.get<{ Params: { id: string } }>(url, options, async (request, reply) => {
      const { id } = request.params;
      if (!(await canViewPhoto(request.member, id))) throw new ApiError("not_found");
      // A photo's files never change, so revalidation needs no read from the store.
      const headers = { "cache-control": CACHE_CONTROL, etag: `"${id}"` };
      if (hasEntityTag(request, headers.etag)) {
        return reply.sent ? reply : reply.status(304).headers(headers).send();
      }
      const jpeg = await photoStore.readFile(getPhotoFileNames(id)[size]).catch(throwUnavailable);
      // The cleanup job can delete a file between the visibility check and the read.
      if (!jpeg) throw new ApiError("not_found");
      return reply.sent ? reply : reply.type("image/jpeg").headers(headers).send(jpeg);
    });
  }

  jobs.schedule(photoCleanupJob.name, "17 * * * *", () => deleteUnusedPhotos(context));
}
