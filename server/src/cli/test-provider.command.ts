import { once } from 'node:events';
import { openDatabase } from '../core/database/database';
import { ledgerTablesOf } from '../test-provider/ledger.repository';
import type { Manner } from '../test-provider/test-provider.routes';
import { listenAsTestProvider } from '../test-provider/test-provider.server';

interface Options extends Manner {
  port: number;
  host: string;
  data: string;
}

export async function testProviderCommand({
  port,
  host,
  data,
  ...manner
}: Options) {
  const db = await openDatabase(data);
  try {
    const provider = await listenAsTestProvider(
      ledgerTablesOf(db),
      {
        host,
        port,
      },
      manner,
    );
    process.stdout.write(`Test provider listening on ${provider.url}\n`);
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await provider.close();
  } finally {
    await db.destroy();
  }
}
