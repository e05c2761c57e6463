import type {
  Quote,
  User,
  createQuote,
  getPassOffers,
} from '@railticket/contract';
import {
  RefusalError,
  isChildOn,
  isPass,
  orRefuse,
  passChangeRefusal,
} from '@railticket/rules';
import { describeRoute, passOffers } from '@railticket/rules/network';
import type * as z from 'zod';
import type { Context } from '../../core/context';
import type { Orders } from '../order/order.module';
import type { Sales } from '../sales/sales.service';
import { createHoldingReader, factsOf } from './pass-facts.service';

type OffersQuery = z.output<typeof getPassOffers.query>;
type QuoteBody = z.output<typeof createQuote.body>;

/** Prices, with what a pass means for a named holder. */
export function createPassOfferService(
  context: Context,
  { sales, orders }: { sales: Sales; orders: Orders },
) {
  const holdingOf = createHoldingReader(context, orders);

  /** Only its own holder changes a pass, so a change names the holder by itself. */
  const holderIdOf = (buyer: User, asked: OffersQuery | QuoteBody) =>
    asked.ownerUserId ?? (asked.replacesTicketId && buyer.id);

  async function quote(buyer: User, body: QuoteBody): Promise<Quote> {
    const holderId = holderIdOf(buyer, body);
    if (!holderId) {
      return sales.quote(body);
    }
    const holder = await sales.holderFor(buyer, holderId);
    const now = sales.tariffNow();
    const priced = sales.quote(body, holder.birthDate, now);
    if (!isPass(body)) {
      return priced;
    }
    const { today } = now;
    const { held, old, replaces } = await holdingOf(
      buyer,
      holder,
      today,
      body.replacesTicketId,
    );
    const refusal =
      old &&
      passChangeRefusal(old, { ownerUserId: holderId, selection: body }, today);
    if (refusal) {
      throw new RefusalError(refusal.code, refusal.details);
    }
    return { ...priced, ...factsOf(body, holder, held), replaces };
  }

  async function offers(buyer: User, query: OffersQuery) {
    const { routeId, validFrom, replacesTicketId } = query;
    const { today, tariff } = sales.tariffNow();
    const choice = orRefuse(sales.findRoute(tariff, routeId));
    const holderId = holderIdOf(buyer, query);
    const holder = holderId && (await sales.holderFor(buyer, holderId));
    const isChild = holder
      ? isChildOn(holder.birthDate, validFrom)
      : query.traveller === 'child';
    const traveller = isChild ? ('child' as const) : ('adult' as const);
    const priced = {
      route: describeRoute(tariff, choice),
      traveller,
      offers: passOffers(tariff, choice, { validFrom, traveller }, today),
    };
    if (!holder) {
      return priced;
    }

    const { held, replaces } = await holdingOf(
      buyer,
      holder,
      today,
      replacesTicketId,
    );
    const trip = { routeId, validFrom, travellers: 1, childCount: +isChild };
    return {
      ...priced,
      replaces,
      offers: priced.offers.map(({ kind, options, ...offer }) => ({
        kind,
        ...offer,
        options: options.map(option => ({
          ...option,
          ...factsOf({ ...trip, kind, ...option }, holder, held),
        })),
      })),
    };
  }

  return { quote, offers };
}
