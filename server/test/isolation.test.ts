import {
  createTicket,
  payTicket,
  updateMe,
  type Call,
} from '@railticket/contract';
import { beforeAll, expect, it } from 'vitest';
import {
  createBusyAccount,
  orderAgain,
  orderLike,
  type BusyAccount,
} from './support/busy-account';
import { CALLS, type Calls } from './support/calls';
import type { Args, Caller, Rider } from './support/client';
import { describeOnDatabases } from './support/databases';
import { dumpRows } from './support/dump';
import { sampleArgs } from './support/sample-calls';
import { serverForSuite } from './support/server';

/** What a stranger gets for each call when naming the other account's things. */
const ANSWERS: Record<keyof Calls, string> = {
  getHealth: 'ok',
  requestCode: 'ok',
  verifyCode: 'codeInvalid',
  signOut: 'ok',
  getMe: 'ok',
  updateMe: 'ok',
  deleteMe: 'ok',
  requestEmailChange: 'ok',
  changeEmail: 'codeInvalid',
  listSessions: 'ok',
  introduceDevice: 'ok',
  signOutSession: 'notFound',
  takeDisplay: 'ok',
  releaseDisplay: 'ok',
  createInvite: 'ok',
  previewInvite: 'inviteInvalid',
  acceptInvite: 'inviteInvalid',
  declineInvite: 'inviteInvalid',
  listLinks: 'ok',
  unlink: 'notFound',
  getNetwork: 'ok',
  searchStations: 'ok',
  listRoutes: 'ok',
  createQuote: 'linkRequired',
  getRouteOffers: 'ok',
  getPassOffers: 'ok',
  listDiscounts: 'ok',
  createTicket: 'linkRequired',
  listTickets: 'ok',
  getTicket: 'notFound',
  cancelTicket: 'notFound',
  stampTicket: 'notFound',
  listKeys: 'ok',
  listRenewals: 'ok',
  payTicket: 'notFound',
  getPayment: 'notFound',
  listCards: 'ok',
  removeCard: 'notFound',
  previewRefund: 'notFound',
  refundTicket: 'notFound',
  getReceipt: 'notFound',
  listDisruptions: 'ok',
  listTripOptions: 'linkRequired',
  getMyStations: 'ok',
  setMyStations: 'ok',
  editMyStations: 'ok',
  listBoards: 'ok',
  listDepartures: 'ok',
  listPositions: 'ok',
  findFonts: 'ok',
};

const NAMES = Object.keys(CALLS) as (keyof Calls)[];

describeOnDatabases("another account's data", kind => {
  const server = serverForSuite(kind);
  let owner: BusyAccount;
  let linked: Rider;
  beforeAll(async () => {
    owner = await createBusyAccount(server);
    linked = await server.signUp();
    await server.link(owner.rider, linked);
  });

  const ticketsOf = () => Object.values(owner.tickets);
  // An open invite's code is the owner's consent, so the code here is one already used.
  const argsFor = (name: keyof Calls) =>
    sampleArgs({ ...owner, invite: owner.link })[name] as Args;

  async function ownersRows() {
    const ids = [owner.rider.user, ...ticketsOf()].map(({ id }) => id);
    // The sweep moves `dueAt` of the payment that is left open.
    const rows = await dumpRows(server.context.db, ['dueAt', 'version']);
    return rows.filter(row => ids.some(id => row.includes(id)));
  }

  /** Makes the call, checks that it read and changed nothing of the owner's, and gives its answer. */
  async function harmless(caller: Caller, call: Call, args: Args) {
    const before = await ownersRows();
    const { body } = await caller.attempt(call, args);
    expect(await ownersRows()).toEqual(before);

    const { rider, card, link, invite } = owner;
    const { id, email, nameKanji, birthDate } = rider.user;
    const secrets = [
      id,
      email,
      nameKanji,
      birthDate,
      card.id,
      link.id,
      invite.code,
    ];
    for (const secret of [...secrets, ...ticketsOf().map(t => t.number)]) {
      expect(JSON.stringify(body)).not.toContain(secret);
    }
    return (body as { error?: { code: string } }).error?.code ?? 'ok';
  }

  it.each(NAMES)('is out of reach of %s', async name => {
    const call: Call = CALLS[name];
    const stranger = await server.signUp();
    expect(await harmless(stranger, call, argsFor(name))).toBe(ANSWERS[name]);
    expect(await harmless(server.guest, call, argsFor(name))).toBe(
      call.open ? ANSWERS[name] : 'unauthenticated',
    );
  });

  it.each(NAMES.filter(name => CALLS[name].path.startsWith('/tickets/:id')))(
    'is out of reach of %s for a linked account, whatever state the ticket is in',
    async name => {
      for (const { id } of ticketsOf()) {
        const args = { ...argsFor(name), params: { id } } as Args;
        expect(await harmless(linked, CALLS[name], args)).toBe('notFound');
      }
    },
  );

  it("is not reached by reusing a ticket's id", async () => {
    const { unpaid } = owner.tickets;
    const body = { ...orderLike(unpaid), id: unpaid.id };
    for (const caller of [linked, await server.signUp()]) {
      expect(await harmless(caller, createTicket, { body } as Args)).toBe(
        'conflict',
      );
    }
  });

  it("is not reached by paying with the owner's saved card", async () => {
    const { id } = await orderAgain(linked, owner.tickets.active);
    const args = {
      params: { id },
      body: { method: 'card', cardId: owner.card.id },
    };
    expect(await harmless(linked, payTicket, args as Args)).toBe('notFound');
  });

  it("is not reached by a patch that carries the owner's id", async () => {
    const body = {
      ...owner.rider.user,
      nameKanji: 'Ann',
      birthDate: '1990-01-01',
    };
    expect(await harmless(linked, updateMe, { body } as Args)).toBe('ok');
  });
});
