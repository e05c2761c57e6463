import { createHash } from 'node:crypto';
import type { Books } from '../../src/modules/books/books.service';
import type { LedgerRow } from '../../src/core/provider/provider.schema';
import { brokenOf } from './audit';
import type { Told } from './told';

export async function digestOf(books: Books) {
  const hash = createHash('sha256');
  for await (const page of books) {
    hash.update(JSON.stringify(page));
  }
  return hash.digest('hex');
}

/** Holds the books against the ledger order by order, so that no two errors can cancel out. */
export async function brokenByBooks(
  books: Books,
  ledger: LedgerRow[],
  orders: Told[],
) {
  const sums = new Map(
    orders.map(({ id }) => [id, { charged: 0, returned: 0, partner: 0 }]),
  );
  for await (const page of books) {
    for (const { orderId, parts } of page) {
      const sum = sums.get(orderId)!;
      for (const { event, company, yen } of parts) {
        sum[event === 'sale' ? 'charged' : 'returned'] += yen;
        sum.partner += company === 'main' ? 0 : yen;
      }
    }
  }
  const keptYen = new Map<string, number>();
  for (const { ticketId, amountYen, refundedYen } of ledger) {
    const sum = sums.get(ticketId)!;
    sum.charged -= amountYen;
    sum.returned += refundedYen;
    keptYen.set(ticketId, amountYen - refundedYen);
  }

  return orders.flatMap(({ id, returnedByHand }) => {
    const { charged, returned, partner } = sums.get(id)!;
    return brokenOf(id, {
      'the books equal the ledger': charged === 0 && returned === 0,
      'the partner is owed a part of what is kept':
        returnedByHand || (partner >= 0 && partner <= (keptYen.get(id) ?? 0)),
    });
  });
}
