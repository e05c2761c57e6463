import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import type {
  PaymentMethod,
  ProductKind,
  ZoneOffsets,
} from '@railticket/contract';
import { addDays, startOfLocalDay } from '@railticket/rules';
import {
  refundParts,
  saleParts,
  type BookPart,
} from '@railticket/rules/network';
import type { Db } from '../../core/database/tables';
import { pagesOf, readCharges, readRefunds } from './books.repository';

/** A charge that bought no ticket: it came too late, or was of the wrong amount. */
const NO_TICKET = 'noTicket';
/** Offsets a refund that staff paid themselves, since its money stays at the provider. */
const OTHER_MEANS = 'otherMeans';

/** Something that moved money, with each company's part of it. */
export interface Booking {
  date: string;
  at: number;
  number: string;
  orderId: string;
  kind: ProductKind | typeof NO_TICKET | typeof OTHER_MEANS;
  productId: string;
  method: PaymentMethod | null;
  taxPercent: number;
  parts: BookPart[];
}

/** Days of the railway, both included. */
export interface Days {
  from: string;
  to: string;
}

type Row = Omit<Booking, 'date' | 'parts'> & {
  company: string;
  shareYen: number;
};

/** Gathers the neighbouring rows of one ticket or refund, which differ only in their share. */
function gather<Item extends Row>(rows: Item[], keyOf: (row: Item) => string) {
  const groups: { row: Item; shares: { company: string; yen: number }[] }[] =
    [];
  for (const row of rows) {
    const share = { company: row.company, yen: row.shareYen };
    const last = groups.at(-1);
    if (last && keyOf(last.row) === keyOf(row)) {
      last.shares.push(share);
    } else {
      groups.push({ row, shares: [share] });
    }
  }
  return groups;
}

function booking(date: string, row: Row, parts: BookPart[]): Booking {
  const { at, number, orderId, kind, productId, method, taxPercent } = row;
  return {
    date,
    at,
    number,
    orderId,
    kind,
    productId,
    method,
    taxPercent,
    parts,
  };
}

const withoutTicket = (
  date: string,
  row: Row,
  event: BookPart['event'],
  yen: number,
): Booking => ({
  ...booking(date, row, [{ event, company: 'main', yen, taxYen: 0 }]),
  kind: NO_TICKET,
  productId: '',
  taxPercent: 0,
});

const chargesOn = (
  date: string,
  rows: Awaited<ReturnType<typeof readCharges>>,
) =>
  gather(rows, row => (row.status === 'paid' ? row.number : row.orderId)).map(
    ({ row, shares }) =>
      row.status === 'paid'
        ? booking(date, row, saleParts({ shares, taxPercent: row.taxPercent }))
        : withoutTicket(date, row, 'sale', row.chargedYen),
  );

const refundsOn = (
  date: string,
  rows: Awaited<ReturnType<typeof readRefunds>>,
) =>
  gather(rows, row => row.id).flatMap<Booking>(({ row, shares }) => {
    const earlier = { yen: row.earlierYen, feeYen: row.earlierFeeYen };
    const refund = row.ticketId
      ? booking(
          date,
          row,
          refundParts({ shares, taxPercent: row.taxPercent }, row, earlier),
        )
      : withoutTicket(date, row, 'refund', -row.yen);
    if (row.state === 'returned') {
      return refund;
    }
    const offset = withoutTicket(date, row, 'refund', row.yen);
    return [refund, { ...offset, kind: OTHER_MEANS }];
  });

const WORK_MS = 10;
const REST_MS = 5;

/** Gives way to sales. A turn of the event loop would not do: it lets only one call start. */
function createRests() {
  let restedAt = performance.now();
  return async () => {
    if (performance.now() - restedAt > WORK_MS) {
      // PostgreSQL works during the rest; SQLite's query would use it up, so that goes first.
      await nextTurn();
      await sleep(REST_MS);
      restedAt = performance.now();
    }
  };
}

/**
 * The books, a page at a time: each day's charges, then its refunds. Each is dated when the
 * server learned that the money had moved, so a day that has ended never changes.
 */
export async function* readBooks(
  db: Db,
  zone: ZoneOffsets,
  { from, to }: Days,
) {
  const rest = createRests();
  for (let date = from; date <= to; date = addDays(date, 1)) {
    const day = {
      start: startOfLocalDay(date, zone),
      end: startOfLocalDay(addDays(date, 1), zone),
    };
    for await (const page of pagesOf(db, 'orders', day)) {
      const [rows] = await Promise.all([readCharges(db, page), rest()]);
      yield chargesOn(date, rows);
    }
    for await (const page of pagesOf(db, 'refunds', day)) {
      const [rows] = await Promise.all([readRefunds(db, page), rest()]);
      yield refundsOn(date, rows);
    }
  }
}
export type Books = AsyncIterable<Booking[]>;
