import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

// One IPv6 subscriber usually controls a whole /56.
const IPV6_PREFIX_LENGTH = 56;

/** Returns the key of per-address limits: the client's IPv4 address or IPv6 subnet. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/${IPV6_PREFIX_LENGTH}`).toString();
}
