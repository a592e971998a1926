import { isIP, isIPv6 } from 'node:net';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { convertIPv6ToBinary, isIPv4MappedIPv6 } from 'hono/utils/ipaddr';

const ADDRESS_WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  if (trustedProxyCount === 0) return socketAddress;

  // Each proxy appends its peer's address. The client controls all entries before those.
  const entry = context.req.header('X-Forwarded-For')?.split(',').at(-trustedProxyCount) ?? '';
  const forwardedAddress = entry.trim().replace(ADDRESS_WITH_PORT, '$1$2');
  return isIP(forwardedAddress) ? forwardedAddress : socketAddress;
}

/** Identifies a client by its IPv4 address or its IPv6 /64, the block that one subscriber holds. */
export function getClientKey(context: Context, trustedProxyCount: number): string {
  const address = getClientAddress(context, trustedProxyCount);
  if (!isIPv6(address)) return address;

  const binaryAddress = convertIPv6ToBinary(address);
  return isIPv4MappedIPv6(binaryAddress) ? address : (binaryAddress >> 64n).toString(16);
}
