import ipaddr from 'ipaddr.js';

const PRIVATE_RANGES = [
  'loopback',
  'private',
  'uniqueLocal',
  'linkLocal',
  'carrierGradeNat',
];

const rangeOf = (text: string) =>
  ipaddr.isValid(text) ? ipaddr.process(text).range() : 'none';

export const isPrivate = (ip: string) => PRIVATE_RANGES.includes(rangeOf(ip));

/** Takes a host name or address, with or without the brackets of a URL. */
export const isLoopback = (host: string) =>
  host === 'localhost' || rangeOf(host.replace(/[[\]]/g, '')) === 'loopback';

/** Who a request counts against. One IPv6 subscriber has a whole /64 to pick from. */
export function sourceOf(forwarded: string) {
  // Some proxies forward the port too, which changes with each connection.
  const ip = forwarded.replace(/^(?:\[(.*)\]|([\d.]+)):\d+$/, '$1$2');
  if (!ipaddr.IPv6.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}

export const httpOrigin = (host: string, port: number) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
