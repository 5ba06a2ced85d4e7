import compress from "@fastify/compress";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { hash } from "node:crypto";

/** Above a typical page of a list, so that the frequent reads are neither hashed nor compressed. */
const LARGE_RESPONSE_BYTES = 32 * 1024;

/** Whether `If-None-Match` lists the quoted `entityTag`, as a weak or a strong tag. */
export function hasEntityTag(request: FastifyRequest, entityTag: string): boolean {
  return request.headers["if-none-match"]?.includes(entityTag) ?? false;
}

/** @fastify/etag is no substitute: it hashes every response, including errors and those of writes. */
function addEntityTags(app: FastifyInstance): void {
  app.addHook("onSend", (request, reply, payload, done) => {
    const isLarge =
      typeof payload === "string" && Buffer.byteLength(payload) >= LARGE_RESPONSE_BYTES;
    if (!isLarge || request.method !== "GET" || reply.statusCode !== 200) return done();
    if (reply.hasHeader("etag")) return done();

    const entityTag = `"${hash("sha1", payload, "base64url")}"`;
    // The tag is weak because the compressed and the plain response share it.
    reply.header("etag", `W/${entityTag}`);
    if (!hasEntityTag(request, entityTag)) return done();
    reply.status(304);
    done(null, null);
  });
}

/** Adds revalidation and gzip to the large responses of the routes that are added after it. */
export async function optimizeLargeResponses(app: FastifyInstance): Promise<void> {
  addEntityTags(app);
  await app.register(compress, {
    threshold: LARGE_RESPONSE_BYTES,
    // A Brotli stream takes several megabytes of memory for each response in progress.
    encodings: ["gzip"],
    globalDecompression: false,
  });
}
