import {
  createQuote,
  getPassOffers,
  getRouteOffers,
  listDiscounts,
} from '@railticket/contract';
import type { Mount } from '../../core/http/mount';
import type { Sales } from './sales.service';

export function mountSalesRoutes(mount: Mount, sales: Sales) {
  mount(createQuote, ({ user, body }) =>
    body.ownerUserId
      ? sales.quoteFor(user, body, body.ownerUserId)
      : sales.quote(body),
  );
  mount(getRouteOffers, ({ query }) => sales.routeOffers(query.routeId, query));
  mount(getPassOffers, ({ query }) => sales.passOffers(query.routeId, query));
  mount(listDiscounts, ({ query }) => ({ products: sales.discounts(query) }));
}
