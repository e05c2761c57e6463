import type { Quote, Selection, User } from '@railticket/contract';
import {
  RefusalError,
  isPass,
  localDate,
  orRefuse,
  overlappingPass,
} from '@railticket/rules';
import {
  describeRoute,
  findDiscounts,
  oneMonthYenOf,
  passOffers,
  quoteSelection,
  routeOffers,
  type DiscountConditions,
  type PassWish,
  type Trip,
} from '@railticket/rules/network';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/tables';
import type { Accounts } from '../auth/auth.module';
import type { Links } from '../link/link.module';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { createRouteCache } from './route-cache.util';

type HeldPass = Pick<Quote, 'item' | 'validFrom' | 'validTo'>;

export interface SalesNeeds {
  network: LoadedNetwork;
  accounts: Accounts;
  links: Links;
  activePassesOf(db: Db, userId: string, today: string): Promise<HeldPass[]>;
}

function profileOf({ id, nameKanji, nameKana, birthDate }: User) {
  if (nameKanji === null || birthDate === null) {
    throw new RefusalError('profileRequired');
  }
  return { id, nameKanji, nameKana: nameKana ?? '', birthDate };
}

export function createSalesService(
  { db, clock }: Context,
  { network, accounts, links, activePassesOf }: SalesNeeds,
) {
  const findRoute = createRouteCache();
  const today = () => localDate(clock.now(), network.zone);

  const price = (selection: Selection, holderBirthDate?: string) =>
    orRefuse(
      quoteSelection(
        network,
        selection,
        { today: today(), holderBirthDate },
        findRoute,
      ),
    );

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

  async function withOverlap(quote: Quote, holderId: string): Promise<Quote> {
    const held = await activePassesOf(db, holderId, today());
    const pass = overlappingPass(held, quote);
    return {
      ...quote,
      overlappingPass: pass && {
        validFrom: pass.validFrom,
        validTo: pass.validTo,
      },
    };
  }

  return {
    /** For nobody in particular: no age is checked and no table is read. */
    quote: (selection: Selection) => price(selection),

    async quoteFor(buyer: User, selection: Selection, ownerUserId: string) {
      const holder = await holderFor(buyer, ownerUserId);
      const quote = price(selection, holder.birthDate);
      return isPass(selection) ? withOverlap(quote, holder.id) : quote;
    },

    /** Applies every rule again, for the buyer or an actively linked account. */
    async priceForPurchase(
      buyer: User,
      selection: Selection,
      ownerUserId = buyer.id,
    ) {
      profileOf(buyer);
      const holder = await holderFor(buyer, ownerUserId);
      const quote = price(selection, holder.birthDate);
      return {
        quote,
        oneMonthYen: oneMonthYenOf(network, selection, findRoute),
        holder,
      };
    },

    routeOffers(routeId: string, trip: Trip) {
      const choice = orRefuse(findRoute(network, routeId));
      return routeOffers(network, choice, trip, today());
    },

    passOffers(routeId: string, wish: PassWish) {
      const choice = orRefuse(findRoute(network, routeId));
      return {
        route: describeRoute(network, choice),
        offers: passOffers(network, choice, wish, today()),
      };
    },

    discounts: (conditions: DiscountConditions) =>
      findDiscounts(network, conditions),
  };
}
export type Sales = ReturnType<typeof createSalesService>;
