import type { DiscountProduct, Selection, User } from '@railticket/contract';
import { RefusalError, localDate, orRefuse } from '@railticket/rules';
import {
  comingRise,
  discountsOnSale,
  meetsConditions,
  oneMonthYenOf,
  quoteSelection,
  routeOffers,
  sharesOf,
  termsOfSale,
  type DiscountConditions,
  type Trip,
} from '@railticket/rules/network';
import type { Context } from '../../core/context';
import type { Accounts } from '../auth/auth.module';
import type { Links } from '../link/link.module';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { createRouteCache } from './route-cache.util';

export interface SalesNeeds {
  network: LoadedNetwork;
  accounts: Accounts;
  links: Links;
}

function profileOf({ id, nameKanji, nameKana, birthDate }: User) {
  if (nameKanji === null || birthDate === null) {
    throw new RefusalError('profileRequired');
  }
  return { id, nameKanji, nameKana: nameKana ?? '', birthDate };
}

export function createSalesService(
  { db, clock }: Context,
  { network, accounts, links }: SalesNeeds,
) {
  const findRoute = createRouteCache();

  /** Read once for each request, so that one which straddles midnight sees one tariff. */
  function tariffNow() {
    const today = localDate(clock.now(), network.zone);
    return { today, tariff: network.on(today) };
  }

  const price = (
    selection: Selection,
    holderBirthDate?: string,
    { today, tariff } = tariffNow(),
  ) =>
    orRefuse(
      quoteSelection(tariff, selection, { today, holderBirthDate }, findRoute),
    );

  let onSale: { today: string; products: DiscountProduct[] } | undefined;

  async function holderFor(buyer: User, ownerUserId: string) {
    if (ownerUserId === buyer.id) {
      return profileOf(buyer);
    }
    // The link is asked first, so that a stranger's id tells nothing about the account.
    const owner =
      (await links.areLinked(db, buyer.id, ownerUserId)) &&
      (await accounts.find(db, ownerUserId));
    if (!owner) {
      throw new RefusalError('linkRequired');
    }
    return profileOf(owner);
  }

  return {
    tariffNow,
    findRoute,
    holderFor,

    /** Without the holder's date of birth, no age is checked. */
    quote: price,

    /** Applies every rule again, for the buyer or an actively linked account. */
    async priceForPurchase(
      buyer: User,
      selection: Selection,
      ownerUserId = buyer.id,
      now = tariffNow(),
    ) {
      profileOf(buyer);
      const holder = await holderFor(buyer, ownerUserId);
      const quote = price(selection, holder.birthDate, now);
      const { tariff } = now;
      return {
        quote,
        oneMonthYen: oneMonthYenOf(tariff, selection, findRoute),
        holder,
        shares: sharesOf(tariff, selection, quote.priceYen, findRoute),
        terms: termsOfSale(tariff),
      };
    },

    /** The day from which the same purchase costs more, if that is soon. */
    comingRise: (selection: Selection) =>
      comingRise(network.editions, selection, tariffNow().today, findRoute),

    routeOffers(routeId: string, trip: Trip) {
      const { today, tariff } = tariffNow();
      const choice = orRefuse(findRoute(tariff, routeId));
      return routeOffers(tariff, choice, trip, today);
    },

    discounts(conditions: DiscountConditions) {
      const { today, tariff } = tariffNow();
      if (onSale?.today !== today) {
        onSale = { today, products: discountsOnSale(tariff, today) };
      }
      return onSale.products.filter(one => meetsConditions(one, conditions));
    },
  };
}
export type Sales = ReturnType<typeof createSalesService>;
