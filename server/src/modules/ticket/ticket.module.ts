import {
  cancelTicket,
  createTicket,
  getTicket,
  listKeys,
  listRenewals,
  listTickets,
  stampTicket,
  type User,
} from '@railticket/contract';
import { localDate } from '@railticket/rules';
import type { Context } from '../../core/context';
import type { TicketRow } from '../../core/database/tables/order.tables';
import { createDayColours } from '../../core/signing/day-colour.service';
import { createKeyRepository } from '../../core/signing/key.repository';
import { createSigner } from '../../core/signing/signer.service';
import type { Accounts } from '../auth/auth.module';
import type { Links } from '../link/link.module';
import type { Sales } from '../sales/sales.service';
import {
  assertBirthDateFree,
  assertDeletable,
  eraseFromOrders,
  removeCardsOf,
} from '../order/account-steps.service';
import { createRenewalService } from './renewal.service';
import type { Disruptions } from '../disruption/disruption.module';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import type { Orders } from '../order/order.module';
import { readOwnOrder } from '../order/order.repository';
import { ticketOf, type Order } from '../order/order.type';
import { createStampService } from './stamp.service';
import { selectMoneyOf } from './ticket-list.repository';
import { pageOfTickets } from './ticket-list.service';
import { createTicketView } from './ticket-view.util';

interface Needs {
  network: LoadedNetwork;
  orders: Orders;
  disruptions: Disruptions;
  accounts: Accounts;
  sales: Sales;
  links: Links;
}

export async function createTicketModule(
  context: Context,
  { network, orders, disruptions, accounts, sales, links }: Needs,
) {
  const { zone } = network;
  const { db, clock, demo, mount, settings } = context;

  const keys = createKeyRepository(db, settings.keySecret);
  const signer = await createSigner(keys, clock.now());
  const colourKey = await keys.ensure('colour', clock.now());
  const colours = createDayColours(colourKey.privateKey);
  const view = createTicketView({ zone, demo, signer, colours, disruptions });
  const stamp = createStampService(context, zone);

  context.dueWork.register('pick up a new signing key', signer.refresh);

  /** Rows as the API gives them. Without `viewer`, none is signed. */
  async function show(rows: TicketRow[], viewer?: User) {
    const moneyOf = await selectMoneyOf(db, rows);
    const now = clock.now();
    return rows.map(row => view(row, moneyOf(row), now, viewer));
  }
  const showOf = (order: Order, ticketId: string, viewer: User) =>
    view(ticketOf(order, ticketId), order, clock.now(), viewer);

  mount(createTicket, async ({ user, session, body }) =>
    showOf(await orders.place(user, session, body), body.id, user),
  );
  mount(getTicket, async ({ user, params: { id } }) => {
    const read = await readOwnOrder(db, user.id, id);
    const isUnpaid = read.status === 'pendingPayment';
    return showOf(isUnpaid ? await orders.advance(read) : read, id, user);
  });
  mount(cancelTicket, async ({ user, params: { id } }) =>
    showOf(await orders.cancel(user.id, id), id, user),
  );
  mount(listTickets, async ({ user, query }) => {
    const today = localDate(clock.now(), zone);
    const { rows, nextCursor } = await pageOfTickets(db, user.id, today, query);
    return { tickets: await show(rows, user), nextCursor };
  });
  mount(stampTicket, async ({ user, params, body }) => {
    const row = await stamp(user.id, params.id, body?.usedAt);
    return (await show([row], user))[0]!;
  });
  const renewalsOf = createRenewalService(context, {
    network,
    sales,
    links,
    show,
  });
  mount(listRenewals, async ({ user }) => ({
    renewals: await renewalsOf(user),
  }));
  accounts.onDelete(async (trx, userId) => {
    const now = clock.now();
    await assertDeletable(trx, userId, { now, today: localDate(now, zone) });
    await eraseFromOrders(trx, userId);
    await removeCardsOf(trx, userId, now);
  });
  accounts.onBirthDateChange((trx, userId) =>
    assertBirthDateFree(trx, userId, localDate(clock.now(), zone)),
  );
  mount(listKeys, async () => ({
    keys: (await keys.verifying()).map(({ id, publicKey }) => ({
      id,
      publicKey,
    })),
  }));

  return { show };
}

export type Tickets = Awaited<ReturnType<typeof createTicketModule>>;
