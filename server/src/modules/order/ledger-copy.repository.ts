import { ledgerRows } from '../../core/provider/ledger.util';
import type { PaymentProvider } from '../../core/provider/provider.schema';
import type { LedgerAmounts } from './case.repository';

export type Ledger = Pick<PaymentProvider, 'ledger'>;

export interface LedgerCopy {
  /** Removes the charges under one id, and answers with them in the ledger's order. */
  take(ledgerId: string): LedgerAmounts[];
  idsLeft(): string[];
}

/** A ledger holds every charge ever made, in no set order, so it is sorted in a temporary file. */
export async function withLedgerCopy<Result>(
  provider: Ledger,
  work: (copy: LedgerCopy) => Promise<Result>,
) {
  const { default: Sqlite } = await import('better-sqlite3');
  // SQLite deletes a database without a name when it is closed.
  const file = new Sqlite('');
  try {
    file.exec(`
      pragma journal_mode = off;
      create table charges (id, place, amountYen, refundedYen, primary key (id, place)) without rowid;
      begin`);
    const insert = file.prepare('insert into charges values (?, ?, ?, ?)');
    let place = 0;
    for await (const row of ledgerRows(provider)) {
      insert.run(row.ticketId, place++, row.amountYen, row.refundedYen);
    }
    const select = file.prepare<[string], LedgerAmounts>(
      'select amountYen, refundedYen from charges where id = ? order by place',
    );
    const remove = file.prepare('delete from charges where id = ?');
    const ids = file.prepare<[], string>('select distinct id from charges');
    return await work({
      take(ledgerId) {
        const charges = select.all(ledgerId);
        remove.run(ledgerId);
        return charges;
      },
      idsLeft: () => ids.pluck().all(),
    });
  } finally {
    file.close();
  }
}
