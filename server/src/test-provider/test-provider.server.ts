import Fastify from 'fastify';
import type { LedgerDb } from './ledger.repository';
import { testProvider, type Manner } from './test-provider.routes';

/** The test provider on a port of its own. Closing it leaves `db` open. */
export async function listenAsTestProvider(
  db: LedgerDb,
  address = { host: '127.0.0.1', port: 0 },
  manner: Manner = {},
) {
  const http = Fastify();
  await http.register(testProvider, { ...manner, db });
  const url = await http.listen(address);
  return { url, close: () => http.close() };
}
