import type { BookPart } from '@railticket/rules/network';
import type { Booking, Books } from './books.service';

export const noTotals = () => ({
  /** Tickets sold. */
  tickets: 0,
  sale: 0,
  /** Negative: what the shares gave up, fees included. */
  refund: 0,
  fee: 0,
  /** What the provider's ledger moved by. */
  net: 0,
  tax: 0,
});
export type Totals = ReturnType<typeof noTotals>;

function add(totals: Totals, { event, yen, taxYen }: BookPart) {
  totals[event] += yen;
  totals.net += yen;
  totals.tax += taxYen;
}

function totalsIn(group: Map<string, Totals>, key: string) {
  if (!group.has(key)) {
    group.set(key, noTotals());
  }
  return group.get(key)!;
}

/** Each discount ticket by itself, and the others by kind. */
export const productKeyOf = ({ kind, productId }: Booking) =>
  kind === 'discount' ? `${kind}:${productId}` : kind;

export async function summarise(books: Books) {
  const total = noTotals();
  const group = () => new Map<string, Totals>();
  const [byDay, byProduct, byMethod, byCompany] = [
    group(),
    group(),
    group(),
    group(),
  ];
  for await (const page of books) {
    for (const booking of page) {
      const { date, method, parts, productId } = booking;
      const sold = Number(productId !== '' && parts[0]?.event === 'sale');
      for (const totals of [
        total,
        totalsIn(byDay, date),
        totalsIn(byProduct, productKeyOf(booking)),
        totalsIn(byMethod, method ?? ''),
      ]) {
        totals.tickets += sold;
        parts.forEach(part => add(totals, part));
      }
      for (const part of parts) {
        const totals = totalsIn(byCompany, part.company);
        totals.tickets += sold;
        add(totals, part);
      }
    }
  }
  return { total, byDay, byProduct, byMethod, byCompany };
}
export type Summary = Awaited<ReturnType<typeof summarise>>;
