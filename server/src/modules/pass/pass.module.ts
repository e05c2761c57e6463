import { createQuote, getPassOffers, listRenewals } from '@railticket/contract';
import type { Context } from '../../core/context';
import type { Orders } from '../order/order.module';
import { createPassOfferService } from './pass-offer.service';
import { createRenewalService, type RenewalNeeds } from './renewal.service';

interface Needs extends RenewalNeeds {
  orders: Orders;
}

/** Quotes are answered here, since a pass's depends on what its holder has already. */
export function createPassModule(context: Context, needs: Needs) {
  const { mount } = context;
  const { quote, offers } = createPassOfferService(context, needs);
  const renewalsOf = createRenewalService(context, needs);

  mount(createQuote, ({ user, body }) => quote(user, body));
  mount(getPassOffers, ({ user, query }) => offers(user, query));
  mount(listRenewals, async ({ user }) => ({
    renewals: await renewalsOf(user),
  }));
}
