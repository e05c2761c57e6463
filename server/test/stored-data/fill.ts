import { randomUUID } from 'node:crypto';
import {
  createTicket,
  deleteMe,
  listBoards,
  refundTicket,
  stampTicket,
  takeDisplay,
  type Ticket,
} from '@railticket/contract';
import type { DueWork } from '../../src/core/due-work';
import { addStaff } from '../../src/modules/desk/staff/staff.repository';
import { selectOpenCases } from '../../src/modules/order/case.repository';
import {
  BY_CARD,
  createBusyAccount,
  orderAgain,
} from '../support/busy-account';
import {
  WORK_PASS,
  buyAll,
  buyTicket,
  byId,
  orderBody,
  payByCard,
  serverToday,
} from '../support/buy-ticket';
import { CLERK, clerkOf } from '../support/clerk';
import { newDevice, newEmail, type Rider } from '../support/client';
import type { TestServer } from '../support/test-server';

/** An order of several tickets with refunds of each kind and a closed case, and a changed pass. */
async function addOrders(server: TestServer, rider: Rider, pass: Ticket) {
  const { orders } = server.modules;
  const [, refunded, partlyReturned] = await buyAll(rider, [
    {},
    { travellers: 2 },
    {},
  ]);
  await rider.call(refundTicket, byId(refunded!));
  await orders.staffRefund({
    key: randomUUID(),
    ticketId: partlyReturned!.id,
    yen: 400,
    feeYen: 0,
    note: 'The train was late',
    staffId: CLERK,
    endsTicket: false,
  });
  await rider.refusal(stampTicket, byId(refunded!));
  for (const { id } of await selectOpenCases(server.context.db)) {
    await orders.closeCase({
      id,
      staffId: CLERK,
      note: 'A slip',
      payRest: false,
    });
  }

  const moved = { ...WORK_PASS, termMonths: 1, to: '佐川' } as const;
  const body = {
    ...(await orderBody(rider, moved)),
    replacesTicketId: pass.id,
  };
  await payByCard(rider, await rider.call(createTicket, { body }));
}

async function addDisruption(server: TestServer, today: string) {
  await addStaff(server.context.db, CLERK, Date.now());
  const clerk = await clerkOf(server);
  await clerk.confirm('/disruptions/new', {
    lineIds: ['gomen-nahari'],
    firstDate: today,
    lastDate: today,
    notice: '台風のため運休',
  });
}

/** What a killed node leaves: a mail to send, a card to remove, and its own row. */
async function addUnfinishedWork(server: TestServer, like: Ticket) {
  const { db, dueWork } = server.context;
  await (dueWork as DueWork).stop();

  const mover = await server.signUp({}, newDevice());
  await orderAgain(mover, like, BY_CARD);
  await (await server.signIn(mover.user.email, newDevice())).call(takeDisplay);

  const leaver = await server.signUp();
  await orderAgain(leaver, like, { ...BY_CARD, saveCard: true });
  await leaver.call(deleteMe);

  await db
    .updateTable('nodes')
    .set({ id: randomUUID(), host: 'node-1' })
    .execute();
}

/** Puts a row in every table. Answers with the account that has one of everything. */
export async function fillEveryTable(server: TestServer) {
  const { rider, link, tickets } = await createBusyAccount(server);
  await rider.call(stampTicket, byId(tickets.active));
  await buyTicket(rider, {
    kind: 'discount',
    productId: 'all-1-local',
    ownerUserId: link.userB!,
  });
  await addOrders(server, rider, tickets.pass);
  await addDisruption(server, await serverToday(rider));
  await rider.call(listBoards, { query: {} });
  await addUnfinishedWork(server, tickets.active);
  await server.askCode(newEmail());
  return rider;
}
