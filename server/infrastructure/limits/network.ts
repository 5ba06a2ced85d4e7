import type { FastifyInstance } from "fastify";
import ipaddr from "ipaddr.js";
import { isIPv4 } from "node:net";

/** The required reverse proxy is normally on this host or its private network. */
export const DEFAULT_TRUSTED_PROXIES = "loopback,linklocal,uniquelocal";

/** Returns the address in "192.0.2.1:443" or "[2001:db8::1]:443", and any other `entry` trimmed. */
function removePort(entry: string): string {
  return entry
    .trim()
    .replace(/^([\d.]+):\d+$/, "$1")
    .replace(/^\[(.+)\](:\d+)?$/, "$1");
}

/** Some proxies append a port to each address, which Fastify cannot parse. */
export function removeForwardedPorts(app: FastifyInstance): void {
  app.addHook("onRequest", ({ raw: { headers } }, _reply, done) => {
    const entries = headers["x-forwarded-for"];
    if (typeof entries === "string")
      headers["x-forwarded-for"] = entries.split(",").map(removePort).join(",");
    done();
  });
}

/**
 * Returns the rate-limit key of `clientAddress`: an IPv4 address, or the /64 prefix of an IPv6
 * address, since one subscriber controls a whole /64. Unparsable addresses share one key.
 */
export function getClientNetwork(clientAddress: string): string {
  if (isIPv4(clientAddress)) return clientAddress;
  if (!ipaddr.isValid(clientAddress)) return "unknown";
  const address = ipaddr.process(clientAddress);
  if (address.kind() === "ipv4") return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
