import { isIPv4, isIPv6 } from 'node:net';

import { onCall } from 'firebase-functions/https';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const groups = [...head, ...zeros, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT);
  return `${groups.map((group) => parseInt(group, 16).toString(16)).join(':')}::/64`;
}

/**
 * Returns the rate-limit subject of a request: an IPv4 address, or the /64 prefix that one IPv6
 * subscriber controls. Google's front end appends the peer address to X-Forwarded-For; every
 * earlier entry comes from the client and is ignored. Null when no proxy set the header.
 */
export function parseClientNetwork(forwardedFor: string | undefined): string | null {
  const address = forwardedFor?.split(',').at(-1)?.trim();
  if (address === undefined) {
    return null;
  }
  const unmappedAddress = address.replace(/^::ffff:/i, '');
  if (isIPv4(unmappedAddress)) {
    return unmappedAddress;
  }
  return isIPv6(address) ? getIpv6Prefix(address) : 'invalid';
}

/** Tells a caller only their own network. The deployment check compares it with the operator's. */
export const getClientNetwork = onCall(({ rawRequest }) => ({
  network: parseClientNetwork(rawRequest.get('x-forwarded-for')),
}));
