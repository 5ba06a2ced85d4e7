import type { preHandlerAsyncHookHandler } from "fastify";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import { listShelters } from "@/contract/shelters";
import type { Context } from "@/server/context";
import type { Database } from "@/server/infrastructure/database/connection";
import { hasEntityTag } from "@/server/infrastructure/http/largeResponses";

import { readShelterList } from "./list";
import { shelters, shelterVersion } from "./tables";

interface EncodedList {
  digest: string;
  plainBody: Buffer;
  gzipBody: Buffer;
}

async function encodeShelterList(db: Database): Promise<EncodedList> {
  const { json, digest } = await readShelterList(db);
  const plainBody = Buffer.from(`{"items":${json}}`);
  return { digest, plainBody, gzipBody: await promisify(gzip)(plainBody) };
}

export function registerShelterRoutes({ route, db }: Context): void {
  const versionQuery = db.select().from(shelterVersion).prepare("shelter_version");
  let cachedList: EncodedList | undefined;

  /** The list changes only with an import, so each version is encoded once. */
  const sendImportedList: preHandlerAsyncHookHandler = async (request, reply) => {
    const [version] = await versionQuery.execute();
    if (!version || reply.sent) return;
    if (hasEntityTag(request, `"${version.digest}"`))
      return reply.header("etag", `W/"${version.digest}"`).status(304).send();

    if (cachedList?.digest !== version.digest) cachedList = await encodeShelterList(db);
    if (reply.sent) return;
    reply.headers({ etag: `W/"${cachedList.digest}"`, vary: "accept-encoding" });
    reply.type("application/json; charset=utf-8");
    // @fastify/compress negotiates any other spelling, such as a weight.
    const acceptsGzip = request.headers["accept-encoding"]?.split(/\s*,\s*/).includes("gzip");
    if (!acceptsGzip) return reply.send(cachedList.plainBody);
    return reply.header("content-encoding", "gzip").send(cachedList.gzipBody);
  };

  route(
    listShelters,
    async () => ({ items: await db.select().from(shelters).orderBy(shelters.id) }),
    { preHandler: sendImportedList },
  );
}
