import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

// Providers assign one customer a /64 or a /56, in which the customer can use any address.
const IPV6_PREFIX_LENGTH = 56;

/** Returns the subject of a client's rate limits: its IPv4 address or its IPv6 network. */
export function getClientNetwork({ ip }: Pick<Request, 'ip'>): string {
  // Express has no address for a request whose socket has already closed.
  if (!ip || !ipaddr.isValid(ip)) return ip ?? 'unknown';
  // A dual-stack socket reports an IPv4 client as ::ffff:a.b.c.d, which this converts back.
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/${IPV6_PREFIX_LENGTH}`).toString();
}
