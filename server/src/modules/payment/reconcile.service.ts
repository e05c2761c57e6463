import { toInstant } from '../../core/clock';
import type { Db } from '../../core/database/tables';
import { ledgerRows } from '../../core/provider/ledger.util';
import type {
  LedgerRow,
  PaymentProvider,
} from '../../core/provider/provider.schema';
import { yenText } from '../../core/yen.util';
import {
  selectMoneyPage,
  type MoneyRow,
} from '../ticket/ticket-money.repository';
import { returnableYen } from './payment-view.util';

type Amounts = Omit<LedgerRow, 'ticketId'>;
type Ledger = Pick<PaymentProvider, 'ledger'>;

async function readLedger(provider: Ledger) {
  const byTicket = new Map<string, Amounts[]>();
  for await (const { ticketId, ...amounts } of ledgerRows(provider)) {
    byTicket.set(ticketId, [...(byTicket.get(ticketId) ?? []), amounts]);
  }
  return byTicket;
}

/** What the provider's ledger should hold for a ticket. */
function expectedOf(row: MoneyRow): Amounts[] {
  if (row.paidAt === null) {
    return [];
  }
  const refundedYen = row.status === 'active' ? 0 : returnableYen(row);
  return [{ amountYen: row.priceYen, refundedYen }];
}

const describe = (charges: Amounts[]) =>
  charges
    .map(
      ({ amountYen, refundedYen }) =>
        `${yenText(amountYen)} charged, ${yenText(refundedYen)} returned`,
    )
    .join(' and ') || 'no charge';

function* differencesOf(row: MoneyRow, charges: Amounts[]) {
  const ticket = `Ticket ${row.number} (${row.status})`;
  const [ours, theirs] = [describe(expectedOf(row)), describe(charges)];
  if (ours !== theirs) {
    const hint = row.dueAt === null ? '' : ' (the server is still settling it)';
    yield `${ticket}: we have ${ours}; the provider has ${theirs}${hint}`;
  }
  if (row.usedAfterRefundAt !== null) {
    yield `${ticket}: a use stamp of ${toInstant(row.usedAfterRefundAt)} arrived after the refund of ${toInstant(row.refundedAt!)}`;
  }
}

async function compare(db: Db, provider: Ledger) {
  const ledger = await readLedger(provider);
  const differences = [];
  let payments = 0;
  for (
    let rows = await selectMoneyPage(db, { afterId: '' });
    rows.length > 0;
    rows = await selectMoneyPage(db, { afterId: rows.at(-1)!.id })
  ) {
    for (const row of rows) {
      differences.push(...differencesOf(row, ledger.get(row.id) ?? []));
      ledger.delete(row.id);
      payments += Number(row.paymentId !== null);
    }
  }
  for (const [ticketId, charges] of ledger) {
    differences.push(
      `Ticket id ${JSON.stringify(ticketId)}: we have no such ticket; the provider has ${describe(charges)}`,
    );
  }
  return { payments, differences };
}

/** A purchase in flight differs for a moment, so a difference counts once two passes see it. */
export async function reconcile(db: Db, provider: Ledger) {
  const first = await compare(db, provider);
  if (first.differences.length === 0) {
    return first;
  }
  const seenBefore = new Set(first.differences);
  const { payments, differences } = await compare(db, provider);
  return { payments, differences: differences.filter(d => seenBefore.has(d)) };
}
