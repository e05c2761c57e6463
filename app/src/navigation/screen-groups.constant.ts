import type { ComponentType } from 'react';
import {
  accountRoutes,
  newRiderRoutes,
  signedOutRoutes,
} from '../modules/auth/auth.routes';
import { discountRoutes } from '../modules/discount/discount.routes';
import { homeRoutes } from '../modules/home/home.routes';
import { linkRoutes } from '../modules/link/link.routes';
import { passRoutes } from '../modules/pass/pass.routes';
import { paymentRoutes } from '../modules/payment/payment.routes';
import { purchaseRoutes } from '../modules/purchase/purchase.routes';
import { settingsRoutes } from '../modules/settings/settings.routes';
import { stationRoutes } from '../modules/station/station.routes';
import { ticketRoutes } from '../modules/ticket/ticket.routes';
import type { Routes, RouteTable } from '../shared/routes/routes.type';
import { loadLater } from '../shared/utils/load-later.util';

const screensOf = (table: RouteTable) =>
  Object.entries(table).map(([name, route]) => ({
    name: name as keyof Routes,
    component:
      'screen' in route
        ? (route.screen as ComponentType)
        : loadLater(route.load as () => Promise<{ default: ComponentType }>),
    title: route.title,
    task: route.task,
  }));

/** The screens that exist at each stage of an account. Each group opens on its first. */
export const screenGroups = {
  rider: screensOf({
    Tabs: { load: () => import('./tabs.navigator') },
    ...ticketRoutes,
    ...homeRoutes,
    ...purchaseRoutes,
    ...paymentRoutes,
    ...passRoutes,
    ...discountRoutes,
    ...stationRoutes,
    ...linkRoutes,
    ...settingsRoutes,
    ...accountRoutes,
  }),
  signedOut: screensOf(signedOutRoutes),
  newRider: screensOf(newRiderRoutes),
};
