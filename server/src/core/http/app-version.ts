import {
  APP_VERSION_HEADER,
  UPDATE_REQUIRED_HEADER,
  createTicket,
} from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import type { FastifyInstance } from 'fastify';

const { compare } = new Intl.Collator('en', { numeric: true });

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
