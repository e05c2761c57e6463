import { Transform } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { tooBusy } from './turns';

/** The app sends no more than this, so a spent budget stops no rider. */
const FREE_BYTES = 32_000;
export const BUDGET_BYTES = 16_000_000;

/** Limits the memory that all bodies still arriving may hold between them. */
export function limitUnfinishedBodies(http: FastifyInstance) {
  let spent = 0;
  http.addHook('preParsing', ({ headers }, reply, payload, done) => {
    const mayBeLong =
      'transfer-encoding' in headers ||
      Number(headers['content-length']) > FREE_BYTES;
    if (!mayBeLong) {
      return done();
    }
    let [received, charged] = [0, 0];
    const meter = new Transform({
      transform(chunk: Buffer, _encoding, pass) {
        received += chunk.length;
        if (received <= FREE_BYTES) {
          return pass(null, chunk);
        }
        charged += chunk.length;
        spent += chunk.length;
        pass(spent > BUDGET_BYTES ? tooBusy() : null, chunk);
      },
    });
    meter.once('close', () => (spent -= charged));
    reply.raw.once('close', () => meter.destroy());
    done(null, payload.pipe(meter));
  });
}
