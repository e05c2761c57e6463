import { once } from 'node:events';
import { request, type IncomingMessage, type RequestOptions } from 'node:http';
import { text } from 'node:stream/consumers';

/** Sends exactly what it is given, where `fetch` would tidy the path or the headers. */
export async function rawRequest(
  url: string,
  options: RequestOptions,
  body?: string,
) {
  const sent = request(url, { agent: false, ...options }).end(body);
  const [reply] = (await once(sent, 'response')) as [IncomingMessage];
  sent.on('error', () => {});
  return {
    status: reply.statusCode,
    headers: reply.headers,
    text: await text(reply),
  };
}
