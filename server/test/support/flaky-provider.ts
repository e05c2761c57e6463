import Fastify, { type InjectOptions } from 'fastify';
import { openDatabase } from '../../src/core/database/database';
import { ledgerTablesOf } from '../../src/test-provider/ledger.repository';
import {
  testProvider,
  type Manner,
} from '../../src/test-provider/test-provider.routes';

/**
 * - `down`: answers 503 and does nothing.
 * - `mute`: does the work, then answers 503.
 * - `lost`: answers a proxy's 404.
 * - `hung`: never answers.
 * - `slowWrites`: keeps writes back until `deliverHeld`, and answers reads.
 */
type Condition = 'up' | 'down' | 'mute' | 'lost' | 'hung' | 'slowWrites';

interface Pose extends Manner {
  test?: boolean;
  protocol?: 1 | 2;
}

/** The test provider behind a gateway that a test can break. */
export async function startFlakyProvider({
  test = true,
  protocol = 2,
  ...manner
}: Pose = {}) {
  const db = await openDatabase(':memory:');
  const http = Fastify({ forceCloseConnections: true });
  const held: InjectOptions[] = [];
  let condition: Condition = 'up';
  let hungCalls = 0;
  const now = (path: string) =>
    path.startsWith('/charges') ? condition : 'up';

  http.addHook('preHandler', async ({ method, url, body }, reply) => {
    if (protocol === 1 && /\/(cancel|cards)\b/.test(url)) {
      return reply.code(404).send({});
    }
    if (now(url) === 'hung') {
      hungCalls++;
      return reply.hijack();
    }
    const holds = now(url) === 'slowWrites' && method === 'PUT';
    if (holds) {
      held.push({ method, url, body: body as object });
    }
    if (holds || now(url) === 'down' || now(url) === 'lost') {
      return reply.code(now(url) === 'lost' ? 404 : 503).send({});
    }
  });
  http.addHook<object>('preSerialization', async ({ url }, _reply, info) =>
    url === '/info'
      ? { ...info, test, protocol: protocol === 1 ? undefined : protocol }
      : info,
  );
  http.addHook('onSend', async ({ url }, reply) => {
    if (now(url) === 'mute') {
      reply.code(503);
    }
  });
  await http.register(testProvider, { ...manner, db: ledgerTablesOf(db) });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    hungCalls: () => hungCalls,
    set(next: Condition) {
      condition = next;
    },
    async deliverHeld() {
      condition = 'up';
      for (const request of held.splice(0)) {
        await http.inject(request);
      }
    },
    async close() {
      await http.close();
      await db.destroy();
    },
  };
}
