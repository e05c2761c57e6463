import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { createTicket, Selection, User } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import type * as z from 'zod';
import type { Context } from '../../core/context';
import type { TicketRow } from '../../core/database/tables/money.tables';
import type { Sales } from '../sales/sales.service';
import type { TicketStateService } from './ticket-state.service';
import { selectionOf } from './ticket-view.util';
import { findTicket } from './ticket.repository';

const NUMBER_DIGITS = 12;
/** A try fails only on a taken number, or an account that changed meanwhile. */
const MAX_TRIES = 3;

interface Order {
  id: string;
  ownerUserId: string;
  expectedPriceYen: number;
  selection: Selection;
}

/** No leading zero, which a spreadsheet would drop. */
const newNumber = () =>
  `${randomInt(10 ** (NUMBER_DIGITS - 1), 10 ** NUMBER_DIGITS)}`;

const cameFrom = (row: TicketRow, buyer: User, order: Order) =>
  row.payerUserId === buyer.id &&
  row.ownerUserId === order.ownerUserId &&
  row.priceYen === order.expectedPriceYen &&
  isDeepStrictEqual(selectionOf(row), order.selection);

/** Turns a rider's choices into a ticket that awaits payment. */
export function createOrderService(
  { db, clock }: Context,
  state: TicketStateService,
  sales: Sales,
) {
  async function open(buyer: User, order: Order) {
    const { selection } = order;
    const { quote, oneMonthYen, holder } = await sales.priceForPurchase(
      buyer,
      selection,
      order.ownerUserId,
    );
    const { item, priceYen } = quote;
    if (priceYen !== order.expectedPriceYen) {
      throw new RefusalError('priceChanged', { priceYen });
    }
    const pricedByAge =
      item.personal &&
      (selection.kind === 'discount' || selection.childCount > 0);
    const keepsName = item.personal || holder.id !== buyer.id;
    return state.open(
      {
        id: order.id,
        number: newNumber(),
        ownerUserId: holder.id,
        payerUserId: buyer.id,
        kind: selection.kind,
        productId: quote.productId,
        selection: JSON.stringify(selection),
        item: JSON.stringify(item),
        validFrom: quote.validFrom,
        validTo: quote.validTo,
        priceYen,
        oneMonthYen,
        pricedByAge: Number(pricedByAge),
        holderNameKanji: keepsName ? holder.nameKanji : null,
        holderNameKana: keepsName ? holder.nameKana : null,
        holderBirthDate: item.personal ? holder.birthDate : null,
        createdAt: clock.now(),
      },
      holder.birthDate,
    );
  }

  /** A repeat gets its ticket even if the date, the price or the link has changed since. */
  async function madeEarlier(buyer: User, order: Order) {
    const row = await findTicket(db, order.id);
    if (row && !cameFrom(row, buyer, order)) {
      throw new RefusalError('conflict');
    }
    return row;
  }

  return async (buyer: User, body: z.output<typeof createTicket.body>) => {
    const { id, expectedPriceYen, ownerUserId = buyer.id, ...selection } = body;
    const order = { id, expectedPriceYen, ownerUserId, selection };
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      let row;
      try {
        row = (await open(buyer, order)) ?? (await madeEarlier(buyer, order));
      } catch (error) {
        row =
          error instanceof RefusalError && (await madeEarlier(buyer, order));
        if (!row) {
          throw error;
        }
      }
      if (row) {
        return row;
      }
    }
    throw new RefusalError('conflict');
  };
}
