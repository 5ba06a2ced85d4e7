import http from "node:http";
import { connect } from "node:net";
import { pipeline } from "node:stream";

/** Forwards each request and WebSocket to the loopback server that `getUpstreamUrl` names. */
export function createReverseProxy(getUpstreamUrl: () => string) {
  const proxy = http.createServer((request, response) => {
    const { method, headers, url } = request;
    const upstream = http.request(getUpstreamUrl() + url, { method, headers }, (reply) =>
      pipeline(reply, response.writeHead(reply.statusCode, reply.headers), () => {}),
    );
    upstream.on("error", () => response.destroy());
    request.pipe(upstream);
  });

  return proxy.on("upgrade", ({ url, headers }, socket) => {
    const { hostname, port } = new URL(getUpstreamUrl());
    const upstream = connect(Number(port), hostname);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    upstream.write([`GET ${url} HTTP/1.1`, ...headerLines, "", ""].join("\r\n"));
    pipeline(socket, upstream, socket, () => {});
  });
}
