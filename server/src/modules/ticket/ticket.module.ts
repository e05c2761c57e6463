import {
  APP_VERSION_HEADER,
  cancelTicket,
  createTicket,
  getTicket,
  listKeys,
  listTickets,
  releaseDisplay,
  stampTicket,
} from '@railticket/contract';
import { localDate } from '@railticket/rules';
import type { Context } from '../../core/context';
import { RESTORED_AT, readFact } from '../../core/database/facts';
import type { TicketRow } from '../../core/database/tables/order.tables';
import { createDayColours } from '../../core/signing/day-colour.service';
import { createKeyRepository } from '../../core/signing/key.repository';
import { createSigner } from '../../core/signing/signer.service';
import type { Accounts } from '../auth/auth.module';
import type { Disruptions } from '../disruption/disruption.module';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import type { Orders } from '../order/order.module';
import { readOwnOrder } from '../order/order.repository';
import { ticketOf, type Order } from '../order/order.type';
import { asPayerSees } from './payer-view.service';
import { createStampService } from './stamp.service';
import { selectMoneyOf } from './ticket-list.repository';
import { pageOfTickets } from './ticket-list.service';
import {
  createTicketView,
  type OrderMoney,
  type Viewer,
} from './ticket-view.util';

interface Needs {
  network: LoadedNetwork;
  orders: Orders;
  disruptions: Disruptions;
  accounts: Accounts;
}

export async function createTicketModule(
  context: Context,
  { network, orders, disruptions, accounts }: Needs,
) {
  const { zone } = network;
  const { db, clock, demo, mount, settings } = context;

  const keys = createKeyRepository(db, settings.keySecret);
  const signer = await createSigner(keys, clock.now());
  const colourKey = await keys.ensure('colour', clock.now());
  const colours = createDayColours(colourKey.privateKey);
  const restoredAt = Number((await readFact(db, RESTORED_AT)) ?? 0);
  const view = createTicketView({
    zone,
    demo,
    signer,
    colours,
    disruptions,
    restoredAt,
  });
  const stamps = createStampService(context, zone, accounts.display);

  context.dueWork.register('pick up a new signing key', signer.refresh);

  function present(row: TicketRow, money: OrderMoney, viewer?: Viewer) {
    const ticket = view(row, money, clock.now(), viewer);
    const viewerId = viewer?.user.id ?? row.payerUserId;
    return viewerId === row.ownerUserId ? ticket : asPayerSees(db, ticket);
  }

  /** Rows as the API gives them. Without `viewer`, they are unsigned and as their payer sees them. */
  async function show(rows: TicketRow[], viewer?: Viewer) {
    const moneyOf = await selectMoneyOf(db, rows);
    return Promise.all(rows.map(row => present(row, moneyOf(row), viewer)));
  }
  const showOf = (order: Order, ticketId: string, viewer: Viewer) =>
    present(ticketOf(order, ticketId), order, viewer);

  /** A client that names neither device nor version knows no hand-in: what it reads replaces its signed copies. */
  async function noteRead({ session, request }: Viewer, ticketIds: string[]) {
    const handsIn = session.introduced || request.headers[APP_VERSION_HEADER];
    if (!session.displays && !handsIn && ticketIds.length > 0) {
      // On a full disk the read must still answer; the next one tries again.
      await accounts.display.noteDropped(session, ticketIds).catch(() => {});
    }
  }

  mount(createTicket, async ({ body, ...viewer }) =>
    showOf(
      await orders.place(viewer.user, viewer.session, body),
      body.id,
      viewer,
    ),
  );
  mount(getTicket, async ({ params: { id }, ...viewer }) => {
    const read = await readOwnOrder(db, viewer.user.id, id);
    await noteRead(viewer, [id]);
    const isUnpaid = read.status === 'pendingPayment';
    return showOf(isUnpaid ? await orders.advance(read) : read, id, viewer);
  });
  mount(cancelTicket, async ({ params: { id }, ...viewer }) =>
    showOf(await orders.cancel(viewer.user.id, id), id, viewer),
  );
  mount(listTickets, async ({ query, ...viewer }) => {
    const today = localDate(clock.now(), zone);
    const page = await pageOfTickets(db, viewer.user.id, today, query);
    await noteRead(
      viewer,
      page.rows.map(({ id }) => id),
    );
    const ended =
      query.view === 'active' && !query.cursor
        ? await disruptions.readEndedCovered(viewer.user.id)
        : [];
    return {
      tickets: await show(page.rows, viewer),
      nextCursor: page.nextCursor,
      endedRefundable: ended.length > 0 ? await show(ended, viewer) : undefined,
    };
  });
  mount(stampTicket, async ({ params, body, ...viewer }) => {
    const row = await stamps.stamp(viewer.session, params.id, body?.usedAt);
    return (await show([row], viewer))[0]!;
  });
  mount(releaseDisplay, ({ session, body }) => stamps.handIn(session, body));
  mount(listKeys, async () => ({
    keys: (await keys.verifying()).map(({ id, publicKey }) => ({
      id,
      publicKey,
    })),
  }));

  return { show };
}

export type Tickets = Awaited<ReturnType<typeof createTicketModule>>;
