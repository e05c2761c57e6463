import type { Db } from '../../src/core/database/tables';
import type {
  RefundRow,
  TicketRow,
} from '../../src/core/database/tables/order.tables';
import type { LedgerRow } from '../../src/core/provider/provider.schema';
import { readOrder } from '../../src/modules/order/order.repository';
import type { Order } from '../../src/modules/order/order.type';
import type { LedgerDb } from '../../src/test-provider/ledger.repository';
import { chargeOf } from '../../src/test-provider/ledger.service';
import type { Told, ToldOfTicket } from './told';

// The promises, stated apart from the product's own code: each is true when kept.

const total = (amounts: number[]) => amounts.reduce((a, b) => a + b, 0);
const yenOf = (refunds: RefundRow[]) => total(refunds.map(({ yen }) => yen));

export const brokenOf = (id: string, promises: Record<string, unknown>) =>
  Object.entries(promises).flatMap(([promise, isKept]) =>
    isKept ? [] : `${promise}: ${id}`,
  );

function promisesOfTicket(
  row: TicketRow,
  refunds: RefundRow[],
  told: ToldOfTicket,
  order: Told,
) {
  const by = (who: string) => refunds.filter(({ reason }) => reason === who);
  const endings = refunds.filter(({ sum }) => sum !== null);
  return {
    'an acknowledged payment stands':
      !order.paid ||
      row.status === 'active' ||
      (row.status === 'refunded' && told.askedToEnd),
    'a cancellation stands': !order.cancelled || row.status === 'cancelled',
    'a ticket ends once, by a refund':
      endings.length === Number(row.status === 'refunded'),
    'no ticket returns more than its price':
      order.returnedByHand || yenOf(refunds) <= row.priceYen,
    'an acknowledged refund was paid':
      told.returnedYen === undefined ||
      (row.status === 'refunded' && yenOf(refunds) >= told.returnedYen),
    'an acknowledged staff refund was paid':
      [...told.staffYen.keys()].every(key =>
        refunds.some(({ id }) => id === key),
      ) && yenOf(refunds) >= total([...told.staffYen.values()]),
    'a rider pays the fee':
      yenOf(by('rider')) <= Math.max(0, row.priceYen - row.refundFeeYen),
    'staff return only what they asked for':
      yenOf(by('staff')) <= total([...told.staffYen.values()]),
    'an acknowledged stamp stands': !told.stamped || row.usedAt !== null,
    'no ticket is both ridden and refunded by its rider':
      row.usedAt === null || by('rider').length === 0,
  };
}

function promisesOfOrder(
  order: Order | undefined,
  charges: LedgerRow[],
  told: Told,
) {
  const { tickets = [], refunds = [] } = order ?? {};
  const sold = tickets.filter(({ status }) =>
    ['active', 'refunded'].includes(status),
  );
  const keptYen = total(charges.map(c => c.amountYen - c.refundedYen));
  const dueYen =
    sold.length > 0 ? total(sold.map(t => t.priceYen)) - yenOf(refunds) : 0;
  return {
    'at most one standing charge':
      charges.filter(c => c.refundedYen < c.amountYen).length <= 1,
    'all tickets or none': [0, told.tickets.length].includes(sold.length),
    'a charge is tickets or money returned': keptYen === dueYen,
    'no money is returned unasked':
      told.returnedByHand ||
      refunds.every(({ reason }) => reason !== 'atProvider'),
    'an acknowledged ticket exists':
      !told.number || tickets[0]?.number === told.number,
    'a decline charged nothing': !told.declined || charges.length === 0,
    'nothing is left pending':
      !order ||
      (order.dueAt === null &&
        order.chargeState !== 'pending' &&
        tickets.every(({ status }) => status !== 'pendingPayment') &&
        refunds.every(({ state }) => state === 'returned')),
  };
}

interface HeldPass {
  row: TicketRow;
  ending: RefundRow | undefined;
}

/** Passes of one holder and route always share days here, so they may never be held at once. */
function* brokenByPasses(passes: HeldPass[]) {
  const byId = new Map(passes.map(pass => [pass.row.id, pass]));
  const replaced = new Set<string>();
  const latest = new Map<string, HeldPass>();
  for (const pass of passes.sort((a, b) => a.row.paidAt! - b.row.paidAt!)) {
    const { id, ownerUserId, selection, paidAt, replacesTicketId } = pass.row;
    const key = ownerUserId + JSON.parse(selection).routeId;
    const before = latest.get(key);
    if (before && (before.ending?.createdAt ?? Infinity) > paidAt!) {
      yield `no day of a pass is paid twice: ${id}`;
    }
    latest.set(key, pass);
    if (replacesTicketId) {
      if (
        replaced.has(replacesTicketId) ||
        !byId.get(replacesTicketId)?.ending
      ) {
        yield `a paid change ends the old pass, once: ${id}`;
      }
      replaced.add(replacesTicketId);
    }
  }
  for (const { row, ending } of passes) {
    if (ending?.reason === 'passChange' && !replaced.has(row.id)) {
      yield `only a paid change ends the old pass: ${row.id}`;
    }
  }
}

export async function brokenByCards(db: Db, ledgerDb: LedgerDb) {
  const cards = await db.selectFrom('cards').select('token').execute();
  const savers = await ledgerDb
    .selectFrom('providerCharges')
    .selectAll()
    .where('state', '=', 'succeeded')
    .where('savedFor', 'is not', null)
    .execute();
  const ours = new Set(cards.map(({ token }) => token));
  const theirs = new Set(savers.map(row => chargeOf(row, '').card!.token));
  return [...ours, ...theirs].flatMap(token =>
    brokenOf(token, {
      'the provider keeps just the cards that riders have saved':
        ours.has(token) && theirs.has(token),
    }),
  );
}

export async function audit(db: Db, ledger: LedgerRow[], orders: Told[]) {
  const chargesOf = new Map(orders.map(({ id }) => [id, [] as LedgerRow[]]));
  ledger.forEach(charge => chargesOf.get(charge.ticketId)!.push(charge));

  const broken: string[] = [];
  const outcomes: Record<string, number> = {};
  const passes: HeldPass[] = [];
  const count = (what: string) => (outcomes[what] = (outcomes[what] ?? 0) + 1);
  const hold = (id: string, promises: Record<string, unknown>) =>
    broken.push(...brokenOf(id, promises));

  for (const told of orders) {
    const order = await readOrder(db, told.id);
    hold(told.id, promisesOfOrder(order, chargesOf.get(told.id)!, told));
    count(
      order
        ? `${order.status}, charge ${order.chargeState ?? 'not started'}`
        : 'never made',
    );
    count(`tickets in the order: ${told.tickets.length}`);
    order?.refunds.forEach(({ reason }) => count(`refund: ${reason}`));
    order?.tickets.forEach((row, index) => {
      const refunds = order.refunds.filter(
        ({ ticketId }) => ticketId === row.id,
      );
      hold(row.id, promisesOfTicket(row, refunds, told.tickets[index]!, told));
      if (row.kind === 'commuter' && order.status === 'paid') {
        passes.push({ row, ending: refunds.find(({ sum }) => sum !== null) });
      }
    });
  }
  return { broken: [...broken, ...brokenByPasses(passes)], outcomes };
}
