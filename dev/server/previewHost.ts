import type { FastifyInstance } from "fastify";
import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";

const API_PREFIX = "/api";

export interface PreviewHost {
  url: string;
  close(): void;
}

/** Serves the exported preview on a free loopback port, and hands requests under /api to `api`. */
export async function hostPreviewWithApi(api: Server): Promise<PreviewHost> {
  const serveFile = sirv(path.join(__dirname, "../dist"), { single: true });
  const host = createServer((request, response) => {
    if (!request.url?.startsWith(`${API_PREFIX}/`)) return serveFile(request, response);
    request.url = request.url.slice(API_PREFIX.length);
    api.emit("request", request, response);
  });
  host.on("upgrade", (request, socket, head) => {
    request.url = request.url?.slice(API_PREFIX.length);
    api.emit("upgrade", request, socket, head);
  });
  await once(host.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(host.address() as AddressInfo).port}`,
    close: () => host.close().closeAllConnections(),
  };
}

export async function hostPreview(app: FastifyInstance): Promise<PreviewHost> {
  await app.ready();
  return hostPreviewWithApi(app.server);
}
