import ipaddr from 'ipaddr.js';

/** The rate limit key of an address. An IPv6 client holds a whole /64, and changes address in it. */
export function normalizeClientIp(ip: string): string {
  // A trusted proxy can forward any text, such as "unknown".
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
