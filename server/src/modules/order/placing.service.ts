import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { createTicket, Selection, User } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import type * as z from 'zod';
import type { TicketRow } from '../../core/database/tables/order.tables';
import { invalidFields } from '../../core/http/failure';
import type { CallerSession } from '../../core/http/mount';
import type { Sales } from '../sales/sales.service';
import { capOpenOrders } from './caps.service';
import { nextDueAt } from './due-time.util';
import { insertOrder, lockAccounts, readOrder } from './order.repository';
import { selectionOf, type Order, type Till } from './order.type';
import {
  concernsPasses,
  placeIn,
  replacedIdOf,
  type PassOrders,
} from './pass-order.service';
import { sumOf } from './refund-sum.util';

const NUMBER_DIGITS = 12;
/** A try fails only on a taken id or number, or an account that changed meanwhile. */
const MAX_TRIES = 3;

type Body = z.output<typeof createTicket.body>;
type Priced = Awaited<ReturnType<Sales['priceForPurchase']>>;

interface Wish {
  payerUserId: string;
  ownerUserId: string;
  replacesTicketId: string | null;
  lines: { id: string; expectedPriceYen: number; selection: Selection }[];
}

/** No leading zero, which a spreadsheet would drop. */
const newNumber = () =>
  `${randomInt(10 ** (NUMBER_DIGITS - 1), 10 ** NUMBER_DIGITS)}`;

function wishOf(
  buyer: User,
  { more = [], expectedReturnedYen: _, ...first }: Body,
): Wish {
  const { ownerUserId = buyer.id, replacesTicketId = null } = first;
  const lines = [first, ...more].map(line => {
    const { ownerUserId: _owner, replacesTicketId: _old, ...priced } = line;
    const { id, expectedPriceYen, ...selection } = priced;
    return { id, expectedPriceYen, selection };
  });
  const faults = [
    new Set(lines.map(({ id }) => id)).size < lines.length &&
      'Each ticket needs an id of its own',
    more.some(line => (line.ownerUserId ?? ownerUserId) !== ownerUserId) &&
      'All tickets of an order have the owner of the first',
    more.some(line => line.replacesTicketId) &&
      'Only the first ticket of an order can replace a pass',
  ].flatMap(message => (message ? { path: 'more', message } : []));
  if (faults.length > 0) {
    throw invalidFields(faults);
  }
  return { payerUserId: buyer.id, ownerUserId, replacesTicketId, lines };
}

const wishBehind = (order: Order): Wish => ({
  payerUserId: order.payerUserId,
  ownerUserId: order.ownerUserId,
  replacesTicketId: replacedIdOf(order),
  lines: order.tickets.map(ticket => ({
    id: ticket.id,
    expectedPriceYen: ticket.priceYen,
    selection: selectionOf(ticket),
  })),
});

function draftTicket(
  { payerUserId, ownerUserId, replacesTicketId, lines }: Wish,
  index: number,
  { quote, oneMonthYen, holder, terms }: Priced,
  now: number,
): TicketRow {
  const { id, selection } = lines[index]!;
  const { item } = quote;
  const pricedByAge =
    item.personal &&
    (selection.kind === 'discount' || selection.childCount > 0);
  const keepsName = item.personal || ownerUserId !== payerUserId;
  return {
    id,
    version: 0,
    orderId: lines[0]!.id,
    number: newNumber(),
    ownerUserId,
    payerUserId,
    kind: selection.kind,
    productId: quote.productId,
    selection: JSON.stringify(selection),
    item: JSON.stringify(item),
    validFrom: quote.validFrom,
    validTo: quote.validTo,
    priceYen: quote.priceYen,
    oneMonthYen,
    ...termColumns(terms),
    pricedByAge: Number(pricedByAge),
    holderNameKanji: keepsName ? holder.nameKanji : null,
    holderNameKana: keepsName ? holder.nameKana : null,
    holderBirthDate: item.personal ? holder.birthDate : null,
    continuesTicketId: null,
    replacesTicketId: index === 0 ? replacesTicketId : null,
    status: 'pendingPayment',
    createdAt: now,
    paidAt: null,
    usedAt: null,
    usedAfterRefundAt: null,
    stampUndoneAt: null,
  };
}

export const termColumns = (terms: Priced['terms']) => ({
  refundFeeYen: terms.refundFeeYen,
  taxPercent: terms.taxPercent,
  issuer: JSON.stringify(terms.issuer),
  passChangeRefund: terms.passChangeRefund,
});

function draftOrder(wish: Wish, priced: Priced[], now: number) {
  const tickets = priced.map((each, at) => draftTicket(wish, at, each, now));
  const order: Order = {
    id: tickets[0]!.id,
    version: 0,
    payerUserId: wish.payerUserId,
    ownerUserId: wish.ownerUserId,
    ticketIds: JSON.stringify(tickets.map(({ id }) => id)),
    totalYen: sumOf(tickets, ({ priceYen }) => priceYen),
    status: 'pendingPayment',
    createdAt: now,
    updatedAt: now,
    dueAt: null,
    givenUpAt: null,
    notedAt: null,
    chargeKey: null,
    method: null,
    chargeState: null,
    chargeRequest: null,
    savesCard: 0,
    providerRef: null,
    approvalUrl: null,
    chargedYen: null,
    paidAt: null,
    tickets,
    refunds: [],
  };
  order.dueAt = nextDueAt(order, now);
  const shares = priced.flatMap((each, at) =>
    each.shares.map(share => ({
      ticketId: tickets[at]!.id,
      ...share,
      createdAt: now,
    })),
  );
  return { order, shares };
}

function refuseOtherPrices({ lines }: Wish, { tickets }: Order) {
  for (const [index, { priceYen }] of tickets.entries()) {
    if (priceYen !== lines[index]!.expectedPriceYen) {
      const details = { priceYen, ...placeIn(lines, index) };
      throw new RefusalError('priceChanged', details);
    }
  }
}

/** Turns a rider's choices into an order that awaits payment. */
export function createPlacing(
  { db, clock, capped, display }: Till,
  sales: Sales,
  passOrders: PassOrders,
) {
  async function price(buyer: User, { lines, ownerUserId }: Wish) {
    const priced: Priced[] = [];
    const inForce = sales.tariffNow();
    try {
      for (const { selection } of lines) {
        priced.push(
          await sales.priceForPurchase(buyer, selection, ownerUserId, inForce),
        );
      }
    } catch (error) {
      const place = placeIn(lines, priced.length);
      throw error instanceof RefusalError && place
        ? new RefusalError(error.code, { ...error.details, ...place })
        : error;
    }
    return priced;
  }

  async function open(
    buyer: User,
    session: CallerSession,
    wish: Wish,
    expectedReturnedYen?: number,
  ) {
    const priced = await price(buyer, wish);
    const { order, shares } = draftOrder(wish, priced, clock.now());
    if (wish.ownerUserId === buyer.id) {
      await display.claimIfIdle(session);
    }
    const userIds = [...new Set([wish.payerUserId, wish.ownerUserId])];
    return db.transaction().execute(async trx => {
      // The locks make a deletion, or a new date of birth, wait and then see the order.
      const users = await lockAccounts(trx, userIds);
      const owner = users.find(({ id }) => id === wish.ownerUserId);
      if (
        users.length < userIds.length ||
        priced.some(({ holder }) => holder.birthDate !== owner?.birthDate)
      ) {
        throw new RefusalError('conflict');
      }
      if (concernsPasses(order)) {
        await passOrders.checkOrder(trx, order, session, expectedReturnedYen);
      }
      refuseOtherPrices(wish, order);
      if (capped) {
        await capOpenOrders(trx, buyer.id, order.createdAt);
      }
      if (!(await insertOrder(trx, order, shares))) {
        throw new RefusalError('conflict');
      }
      return order;
    });
  }

  return async (buyer: User, session: CallerSession, body: Body) => {
    const wish = wishOf(buyer, body);
    for (let tries = 1; ; tries++) {
      try {
        return await open(buyer, session, wish, body.expectedReturnedYen);
      } catch (error) {
        if (!(error instanceof RefusalError)) {
          throw error;
        }
        // A repeat gets its order even if the date, the price or the link has changed since.
        const earlier = await readOrder(db, body.id);
        if (earlier && isDeepStrictEqual(wishBehind(earlier), wish)) {
          return earlier;
        }
        if (earlier) {
          throw new RefusalError('conflict');
        }
        if (error.code !== 'conflict' || tries === MAX_TRIES) {
          throw error;
        }
      }
    }
  };
}
