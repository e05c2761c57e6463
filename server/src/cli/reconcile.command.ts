import { createProviderClient } from '../core/provider/provider.client';
import type { Settings } from '../core/settings';
import { reconcile } from '../modules/payment/reconcile.service';
import { createLedger } from '../test-provider/ledger.service';
import { hasLedger, ledgerTablesOf } from '../test-provider/ledger.repository';
import { withServerDatabase } from './database.util';

type Options = Pick<Settings, 'database' | 'providerUrl' | 'providerSecret'>;

export const reconcileCommand = (options: Options) =>
  withServerDatabase(options.database, async db => {
    const { providerUrl, providerSecret: secret } = options;
    const client =
      providerUrl === undefined
        ? undefined
        : createProviderClient({ url: () => providerUrl, secret });
    if (!client && !(await hasLedger(db))) {
      throw new Error(
        'This database holds no test ledger. Give the --provider-url that the server uses.',
      );
    }
    const { payments, differences } = await reconcile(
      db,
      client ?? { ledger: createLedger(ledgerTablesOf(db)).page },
    ).finally(client?.close);

    const verdict = differences.length || 'none';
    const summary = `Payments checked: ${payments}. Differences: ${verdict}.`;
    process.stdout.write([...differences, summary, ''].join('\n'));
    process.exitCode = differences.length > 0 ? 1 : 0;
  });
