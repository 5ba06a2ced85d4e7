import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";

const DEFAULT_POSTGRES_PORT = 5432;

/** A loopback TCP proxy that injects network failures. `url` is `targetUrl` through the proxy. */
export async function startTcpProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const clientSockets = new Set<Socket>();
  let mode: "up" | "down" | "unresponsive" = "up";
  let disconnectPattern: RegExp | undefined;

  const listener = createServer((client) => {
    if (mode === "down") return client.resetAndDestroy();
    const target = connect({ host: hostname, port: Number(port || DEFAULT_POSTGRES_PORT) });
    clientSockets.add(client);
    for (const socket of [client, target]) {
      socket.setNoDelay();
      socket.on("error", () => socket.destroy());
      socket.on("close", () => {
        clientSockets.delete(client);
        client.destroy();
        target.destroy();
      });
    }
    target.pipe(client);
    client.on("data", (chunk) => {
      if (disconnectPattern?.test(chunk.toString())) client.destroy();
      else if (mode === "up") target.write(chunk);
    });
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");

  function closeConnections() {
    for (const socket of clientSockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${listener.address().port}` }).href,
    /** Closes every connection and resets new ones, like a stopped server. */
    refuseConnections() {
      mode = "down";
      closeConnections();
    },
    /** Keeps connections open and forwards nothing, like a network partition. */
    dropTraffic() {
      mode = "unresponsive";
    },
    /** Closes a connection instead of forwarding client data that matches `pattern`. */
    disconnectOnMatch(pattern: RegExp) {
      disconnectPattern = pattern;
    },
    restoreTraffic() {
      // A connection that has lost data cannot be resumed.
      if (mode === "unresponsive") closeConnections();
      mode = "up";
      disconnectPattern = undefined;
    },
    async close() {
      closeConnections();
      await once(listener.close(), "close");
    },
  };
}
