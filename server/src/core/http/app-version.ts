import {
  APP_VERSION_HEADER,
  UPDATE_REQUIRED_HEADER,
  createTicket,
  type RefusalCode,
} from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const { compare } = new Intl.Collator('en', { numeric: true });

/** It sends no version, and has the agent of Android's or iOS's HTTP library. */
export const isFirstReleaseApp = ({ headers }: FastifyRequest) =>
  !headers[APP_VERSION_HEADER] &&
  /okhttp|CFNetwork/.test(headers['user-agent'] ?? '');

/**
 * The first release's app takes an unknown code for no answer. It would send a refused
 * refund for ever, and show the ticket as not valid meanwhile.
 */
export const codeFor = (request: FastifyRequest, code: RefusalCode) =>
  (code === 'notDisplayPhone' || code === 'otherPhoneMayShow') &&
  isFirstReleaseApp(request)
    ? 'refused'
    : code;

/** An older app can start no purchase. It still shows, stamps, refunds and finishes paying. */
export function askForUpdateBelow(http: FastifyInstance, least: string) {
  http.addHook('onRequest', (request, reply, done) => {
    const version = request.headers[APP_VERSION_HEADER];
    if (typeof version !== 'string' || compare(version, least) >= 0) {
      return done();
    }
    reply.header(UPDATE_REQUIRED_HEADER, least);
    const buys =
      request.method === createTicket.method &&
      request.routeOptions.url === createTicket.path;
    done(buys ? new RefusalError('updateRequired') : undefined);
  });
}
