import type { FastifyRequest } from 'fastify';

/**
 * Whether another site, or another port of this host, made the browser send this.
 * Browsers send `Sec-Fetch-Site` only over TLS and to loopback, and `Origin` with every POST.
 */
export function isFromElsewhere({ method, headers, host }: FastifyRequest) {
  const site = headers['sec-fetch-site'];
  if (site) {
    return site !== 'same-origin' && site !== 'none';
  }
  const source = headers.origin ?? headers.referer;
  if (!source) {
    return method === 'POST';
  }
  return !URL.canParse(source) || new URL(source).host !== host;
}
