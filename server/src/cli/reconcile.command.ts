import { RefusalError } from '@railticket/rules';
import { createClock } from '../core/clock';
import type { Db } from '../core/database/tables';
import { createProviderClient } from '../core/provider/provider.client';
import type { PaymentProvider } from '../core/provider/provider.schema';
import type { Settings } from '../core/settings';
import { findCase } from '../modules/order/case.repository';
import { createCaseClosing } from '../modules/order/case.service';
import { describeCase, reconcile } from '../modules/order/reconcile.service';
import { hasLedger, ledgerTablesOf } from '../test-provider/ledger.repository';
import { chargeOf, createLedger } from '../test-provider/ledger.service';
import { withServerDatabase } from './database.util';

export type LedgerOptions = Pick<
  Settings,
  'database' | 'providerUrl' | 'providerSecret'
>;
type Reader = Pick<PaymentProvider, 'ledger' | 'find'>;

async function testLedgerIn(db: Db): Promise<Reader> {
  if (!(await hasLedger(db))) {
    throw new Error(
      'This database holds no test ledger. Give the --provider-url that the server uses.',
    );
  }
  const { page, find } = createLedger(ledgerTablesOf(db));
  return {
    ledger: page,
    find: key => find(key).then(row => row && chargeOf(row, '')),
  };
}

const withProvider = (
  { database, providerUrl, providerSecret: secret }: LedgerOptions,
  work: (db: Db, provider: Reader) => Promise<void>,
) =>
  withServerDatabase(database, async db => {
    if (providerUrl === undefined) {
      return work(db, await testLedgerIn(db));
    }
    const client = createProviderClient({ url: () => providerUrl, secret });
    await work(db, client).finally(client.close);
  });

/** Opens a case for each difference, and answers with how many lines need attention. */
export async function printDifferences(options: LedgerOptions) {
  const lines: string[] = [];
  await withProvider(options, async (db, provider) => {
    const found = await reconcile(db, provider, Date.now());
    lines.push(
      ...found.cases.map(row => `${describeCase(row)} (case ${row.id})`),
      ...found.unfinished,
    );
    const summary = `Payments checked: ${found.payments}. Differences: ${lines.length || 'none'}.`;
    process.stdout.write([...lines, summary, ''].join('\n'));
  });
  return lines.length;
}

export async function reconcileCommand(options: LedgerOptions) {
  process.exitCode = (await printDifferences(options)) > 0 ? 1 : 0;
}

export const closeCaseCommand = (
  id: string,
  { note, rest, ...options }: LedgerOptions & { note: string; rest?: string },
) =>
  withProvider(options, async (db, provider) => {
    const matter = await findCase(db, id);
    if (!matter || matter.closedAt !== null) {
      throw new Error(`No open case has the id ${id}.`);
    }
    if (matter.refundId && !rest) {
      throw new Error(
        'Money is still due on this case. Give --rest send or --rest paid.',
      );
    }
    const close = createCaseClosing({ db, clock: createClock(), provider });
    await close({ id, note, staffId: 'cli', payRest: rest === 'send' }).catch(
      (cause: unknown) => {
        if (!(cause instanceof RefusalError)) {
          throw cause;
        }
        throw new Error(
          'The provider did not answer, or a refund of this order is on its way. Try again shortly.',
          { cause },
        );
      },
    );
    process.stdout.write('The case is closed.\n');
  });
