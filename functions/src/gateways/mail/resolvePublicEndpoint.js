import { lookup } from 'node:dns/promises';
import { BlockList, isIP } from 'node:net';

import { ProviderError, RETRYABLE_FAILURE } from '../ProviderError.js';

const IMPLICIT_TLS_PORTS = [465, 993];

function getFamily(address) {
  return `ipv${isIP(address)}`;
}

function createSubnetList(subnets) {
  const list = new BlockList();
  for (const [address, prefixLength] of subnets.map((subnet) => subnet.split('/'))) {
    list.addSubnet(address, Number(prefixLength), getFamily(address));
  }
  return list;
}

// Outside this range lie IPv6 loopback, link-local and private addresses, and those that embed an IPv4 address.
const GLOBAL_IPV6_SUBNETS = createSubnetList(['2000::/3']);
const RESERVED_SUBNETS = createSubnetList([
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.0.0.0/24',
  '192.168.0.0/16',
  '198.18.0.0/15',
  '224.0.0.0/3',
  '2001::/23',
  '2002::/16',
]);

export function isPublicAddress(address) {
  const family = getFamily(address);
  const isGlobal = family === 'ipv4' || (family === 'ipv6' && GLOBAL_IPV6_SUBNETS.check(address, family));
  return isGlobal && !RESERVED_SUBNETS.check(address, family);
}

function lookUpAddresses(host) {
  return lookup(host, { all: true, order: 'ipv4first' });
}

/**
 * Returns `{ address, port, servername, security }` for a mail server that an admin named. `security` is `tls` or
 * `starttls`. A client connects to `address`, so a second DNS answer cannot redirect it.
 */
export async function resolvePublicEndpoint({ host, port }, resolveHost = lookUpAddresses) {
  const records = await resolveHost(host).catch((error) => {
    throw new ProviderError({ ...RETRYABLE_FAILURE, message: `Host ${host} did not resolve: ${error.code}` });
  });
  if (!records.every(({ address }) => isPublicAddress(address))) {
    throw new ProviderError({
      outcome: 'rejected',
      reason: 'mail-host-not-public',
      message: `Host ${host} resolves to an address that is not public`,
    });
  }
  return {
    address: records[0].address,
    port,
    servername: isIP(host) ? undefined : host,
    security: IMPLICIT_TLS_PORTS.includes(port) ? 'tls' : 'starttls',
  };
}
