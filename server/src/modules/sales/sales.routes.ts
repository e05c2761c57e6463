import { getRouteOffers, listDiscounts } from '@railticket/contract';
import type { Mount } from '../../core/http/mount';
import type { Sales } from './sales.service';

export function mountSalesRoutes(mount: Mount, sales: Sales) {
  mount(getRouteOffers, ({ query }) => sales.routeOffers(query.routeId, query));
  mount(listDiscounts, ({ query }) => ({ products: sales.discounts(query) }));
}
