import ipaddr from "ipaddr.js";

/**
 * Returns the rate-limit key of `clientAddress`: an IPv4 address, or the /64 prefix of an IPv6
 * address, since one subscriber controls a whole /64. Unparsable addresses share one key.
 */
export function getClientNetwork(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return "unknown";
  const address = ipaddr.process(clientAddress);
  if (address.kind() === "ipv4") return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
