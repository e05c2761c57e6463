import {
  createTicket,
  getTicket,
  listKeys,
  listRenewals,
  listTickets,
  stampTicket,
} from '@railticket/contract';
import { localDate } from '@railticket/rules';
import type { Context } from '../../core/context';
import type { TicketRow } from '../../core/database/tables/money.tables';
import { createDayColours } from '../../core/signing/day-colour.service';
import { createKeyRepository } from '../../core/signing/key.repository';
import { createSigner } from '../../core/signing/signer.service';
import type { Accounts } from '../auth/auth.module';
import type { Links } from '../link/link.module';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import type { Sales } from '../sales/sales.service';
import { guardAccounts } from './account-guard.service';
import { createOrderService } from './order.service';
import { createRenewalService } from './renewal.service';
import { createStampService } from './stamp.service';
import { pageOfTickets } from './ticket-list.service';
import { createTicketState } from './ticket-state.service';
import { createTicketView } from './ticket-view.util';

interface Needs {
  network: LoadedNetwork;
  sales: Sales;
  accounts: Accounts;
  links: Links;
}

type BringUpToDate = (row: TicketRow) => Promise<TicketRow>;

export async function createTicketModule(context: Context, needs: Needs) {
  const { db, clock, demo, mount, settings } = context;
  const { zone } = needs.network;
  const today = () => localDate(clock.now(), zone);

  const keys = createKeyRepository(db, settings.keySecret);
  const signer = await createSigner(keys, clock.now());
  const colourKey = await keys.ensure('colour', clock.now());
  const colours = createDayColours(colourKey.privateKey);
  const view = createTicketView({ zone, demo, signer, colours });

  const state = createTicketState(context);
  const order = createOrderService(context, state, needs.sales);
  const stamp = createStampService(context, state, zone);
  const renewalsOf = createRenewalService(context, { ...needs, view });
  let bringUpToDate: BringUpToDate = async row => row;

  guardAccounts(needs.accounts, state, today);
  context.dueWork.register('pick up a new signing key', signer.refresh);

  mount(createTicket, async ({ user, body }) =>
    view(await order(user, body), clock.now(), user),
  );
  mount(getTicket, async ({ user, params }) => {
    const read = await state.visibleTo(user.id, params.id);
    const row =
      read.status === 'pendingPayment' ? await bringUpToDate(read) : read;
    return view(row, clock.now(), user);
  });
  mount(listTickets, async ({ user, query }) => {
    const now = clock.now();
    const { rows, nextCursor } = await pageOfTickets(
      db,
      user.id,
      localDate(now, zone),
      query,
    );
    return { tickets: rows.map(row => view(row, now, user)), nextCursor };
  });
  mount(stampTicket, async ({ user, params, body }) =>
    view(await stamp(user.id, params.id, body?.usedAt), clock.now(), user),
  );
  mount(listRenewals, async ({ user }) => ({
    renewals: await renewalsOf(user),
  }));
  mount(listKeys, async () => ({
    keys: (await keys.verifying()).map(({ id, publicKey }) => ({
      id,
      publicKey,
    })),
  }));

  return {
    state,
    view,
    /** Lets the payment module settle a ticket that is read while it awaits payment. */
    onUnpaidRead(hook: BringUpToDate) {
      bringUpToDate = hook;
    },
  };
}

export type Tickets = Awaited<ReturnType<typeof createTicketModule>>;
