import ipaddr from 'ipaddr.js';

/** Takes a host name or address, with or without the brackets of a URL. */
export function isLoopback(host: string) {
  const bare = host.replace(/^\[(.*)\]$/, '$1');
  return ipaddr.isValid(bare)
    ? ipaddr.process(bare).range() === 'loopback'
    : bare === 'localhost';
}

/** Who a request counts against. One IPv6 subscriber has a whole /64 to pick from. */
export function sourceOf(ip: string) {
  if (!ipaddr.IPv6.isValid(ip)) {
    // Some proxies forward the port too, which changes with each connection.
    const [, host] = /^\[?(.*?)\]?:\d+$/.exec(ip) ?? [];
    return host && ipaddr.isValid(host) ? subscriberOf(host) : ip;
  }
  return subscriberOf(ip);
}

function subscriberOf(ip: string) {
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}

export const httpOrigin = (host: string, port: number) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
