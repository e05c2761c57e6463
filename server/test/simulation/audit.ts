import type { Db } from '../../src/core/database/tables';
import type { TicketRow } from '../../src/core/database/tables/money.tables';
import type { LedgerRow } from '../../src/core/provider/provider.schema';
import { findTicket } from '../../src/modules/ticket/ticket.repository';
import type { Told } from './rider';

/** The promises, stated apart from the product's own code: each is true when kept. */
function promisesOf(
  row: TicketRow | undefined,
  charges: LedgerRow[],
  told: Told,
) {
  const standing = charges.filter(c => c.refundedYen < c.amountYen);
  const keptYen = standing.reduce((y, c) => y + c.amountYen - c.refundedYen, 0);
  const isActive = row?.status === 'active';
  const isRefunded = row?.status === 'refunded';
  const dueYen =
    isActive || isRefunded ? row.priceYen - (row.refundReturnedYen ?? 0) : 0;
  return {
    'at most one standing charge': standing.length <= 1,
    'an active ticket is paid': !isActive || keptYen >= row.priceYen,
    'a charge is a ticket or money returned': keptYen === dueYen,
    'an acknowledged ticket exists':
      !told.number || row?.number === told.number,
    'an acknowledged payment stands':
      !told.paid || isActive || (isRefunded && told.askedRefund),
    'a decline charged nothing': !told.declined || charges.length === 0,
    'a cancellation stands': !told.cancelled || row?.status === 'cancelled',
    'an acknowledged refund was paid':
      told.returnedYen === undefined ||
      (isRefunded && charges[0]?.refundedYen === told.returnedYen),
    'an acknowledged stamp stands':
      !told.stamped || (isActive && row.usedAt !== null),
    'nothing is left pending':
      !row ||
      (row.dueAt === null &&
        row.status !== 'pendingPayment' &&
        row.paymentState !== 'pending'),
  };
}

function outcomeOf(row: TicketRow | undefined) {
  return row
    ? `${row.status}, payment ${row.paymentState ?? 'not started'}`
    : 'never made';
}

export async function audit(db: Db, ledger: LedgerRow[], purchases: Told[]) {
  const chargesOf = new Map(purchases.map(({ id }) => [id, [] as LedgerRow[]]));
  ledger.forEach(charge => chargesOf.get(charge.ticketId)!.push(charge));

  const broken: string[] = [];
  const outcomes: Record<string, number> = {};
  for (const told of purchases) {
    const row = await findTicket(db, told.id);
    const promises = promisesOf(row, chargesOf.get(told.id)!, told);
    for (const [promise, isKept] of Object.entries(promises)) {
      if (!isKept) {
        broken.push(`${promise}: ${told.id}`);
      }
    }
    outcomes[outcomeOf(row)] = (outcomes[outcomeOf(row)] ?? 0) + 1;
  }
  return { broken, outcomes };
}
