import { localDate } from '@railticket/rules';
import type { Context } from '../core/context';
import { createAccountModule } from '../modules/account/account.module';
import { createAuthModule } from '../modules/auth/auth.module';
import type { Sessions } from '../modules/auth/session.service';
import { storeRailway } from '../modules/books/railway.repository';
import { createDisruptionModule } from '../modules/disruption/disruption.module';
import { createFontModule } from '../modules/font/font.module';
import { createOrderModule } from '../modules/order/order.module';
import { createLinkModule } from '../modules/link/link.module';
import { createNetworkModule } from '../modules/network/network.module';
import { createPassModule } from '../modules/pass/pass.module';
import { createPaymentModule } from '../modules/payment/payment.module';
import { createSalesModule } from '../modules/sales/sales.module';
import { createTicketModule } from '../modules/ticket/ticket.module';
import { createTimetableModule } from '../modules/timetable/timetable.module';
import { createTripModule } from '../modules/trip/trip.module';
import { connectProvider } from './provider';

/** Puts the modules together. Each is given the earlier ones that it needs. */
export async function createModules(context: Context, sessions: Sessions) {
  const network = createNetworkModule(context);
  const accounts = await createAuthModule(context, {
    sessions,
    railway: network.settings.operators.main,
    dayOf: time => localDate(time, network.zone),
  });
  const links = createLinkModule(context, accounts);
  const sales = createSalesModule(context, { network, accounts, links });
  const provider = await connectProvider(context);
  const disruptions = await createDisruptionModule(context, network);
  const needs = { network, sales, accounts, links, disruptions, provider };
  const orders = await createOrderModule(context, needs);
  await storeRailway(context.db, network);
  const tickets = await createTicketModule(context, { ...needs, orders });
  createPassModule(context, { ...needs, orders, tickets });
  createPaymentModule(context, { ...needs, orders });
  createAccountModule(context, network.zone);
  createTripModule(context, { network, sales });
  createTimetableModule(context, { network, accounts });
  createFontModule(context);
  return { network, accounts, links, sales, orders, disruptions };
}
