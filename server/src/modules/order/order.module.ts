import { Gauge } from 'prom-client';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/tables';
import type { PaymentProvider } from '../../core/provider/provider.schema';
import type { Accounts } from '../auth/auth.module';
import type { Disruptions } from '../disruption/disruption.module';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import type { Sales } from '../sales/sales.service';
import { createAdvance } from './advance.service';
import { createCards } from './card.service';
import { countOpenCases } from './case.repository';
import { createCaseClosing, type Closing } from './case.service';
import { completeOldSales } from './old-sales.service';
import { readOrder } from './order.repository';
import type { Till } from './order.type';
import { createPassOrders } from './pass-order.service';
import { createPaying } from './paying.service';
import { createPlacing } from './placing.service';
import { reconcile } from './reconcile.service';
import { createRefunds } from './refund.service';
import { createStaffRefunds, type Alongside } from './staff-refund.service';
import { undoStamp } from './stamp.repository';
import { dueOrders } from './sweep.service';

interface Needs {
  network: LoadedNetwork;
  sales: Sales;
  accounts: Pick<Accounts, 'display'>;
  disruptions: Disruptions;
  provider: PaymentProvider;
}

/** The only module that moves money. The ticket, payment and desk modules serve its calls. */
export async function createOrderModule(
  { db, clock, log, metrics, settings, dueWork }: Context,
  { network, sales, accounts: { display }, disruptions, provider }: Needs,
) {
  await completeOldSales(db, network);

  const { zone } = network;
  const capped = !settings.testControls;
  const till: Till = { db, clock, log, provider, display, zone, capped };
  const passOrders = createPassOrders(till);
  const advance = createAdvance(till, passOrders, metrics);
  const cards = createCards(till);
  const closeCase = createCaseClosing(till);

  metrics.registerMetric(
    new Gauge({
      name: 'railticket_open_cases',
      help: 'Matters of money that wait for staff',
      registers: [],
      async collect() {
        this.set(await countOpenCases(db));
      },
    }),
  );
  dueWork.register('advance orders', dueOrders(till, advance));
  dueWork.register('remove cards at the provider', cards.dueRemovals);

  return {
    place: createPlacing(till, sales, passOrders),
    ...createPaying(till, advance, passOrders),
    ...createRefunds(till, advance, disruptions),
    ...createStaffRefunds(till, advance),
    advance,
    cards,
    readOrder,
    undoStamp: (trx: Db, ticketId: string) =>
      undoStamp(trx, ticketId, clock.now()),
    reconcile: () => reconcile(db, provider, clock.now()),
    async closeCase(closing: Closing, alongside?: Alongside) {
      const order = await closeCase(closing, alongside);
      if (order) {
        await advance(order);
      }
    },
  };
}
export type Orders = Awaited<ReturnType<typeof createOrderModule>>;
