import { BY_CARD, orderLike, type BusyAccount } from './busy-account';
import type { Calls } from './calls';
import type { Args } from './client';

/** Well-formed arguments for every call, naming the things of `account` wherever a call can. */
export function sampleArgs(account: BusyAccount): {
  [Name in keyof Calls]: Args<Calls[Name]>;
} {
  const { rider, tickets, card, link, invite, section } = account;
  const { id: ownerUserId, email } = rider.user;
  const { routeId, validFrom } = tickets.active;
  const trip = { routeId: routeId!, validFrom };
  const by = ({ id }: { id: string }) => ({ params: { id } });
  const station = by({ id: section.originId });
  const inviteCode = { body: { code: invite.code } };

  return {
    getHealth: {},
    findFonts: { body: { codePoints: [0x141] } },
    requestCode: { body: { email } },
    verifyCode: { body: { email, code: '1234567' } },
    signOut: {},
    getMe: {},
    updateMe: { body: { nameKanji: '鈴木 次郎', nameKana: 'スズキ ジロウ' } },
    deleteMe: {},
    requestEmailChange: { body: { email } },
    changeEmail: { body: { email, code: '1234567' } },
    listSessions: {},
    introduceDevice: { body: { id: card.id, name: 'Pixel 9' } },
    signOutSession: by({ id: rider.phoneId ?? link.id }),
    takeDisplay: {},
    releaseDisplay: {
      body: {
        stamps: [
          { ticketId: tickets.active.id, usedAt: tickets.active.createdAt },
        ],
      },
    },
    createInvite: {},
    previewInvite: inviteCode,
    acceptInvite: inviteCode,
    declineInvite: inviteCode,
    listLinks: {},
    unlink: by(link),
    getNetwork: {},
    searchStations: { query: { q: 'こう', originId: section.originId } },
    listRoutes: { query: section },
    createQuote: { body: { ...tickets.pass.selection, ownerUserId } },
    getRouteOffers: { query: { ...trip, travellers: 2, childCount: 1 } },
    getPassOffers: { query: { ...trip, traveller: 'adult' } },
    listDiscounts: { query: { days: 3, express: 'true' } },
    createTicket: { body: { ...orderLike(tickets.active), ownerUserId } },
    listTickets: { query: { limit: 20 } },
    getTicket: by(tickets.active),
    cancelTicket: by(tickets.unpaid),
    stampTicket: { ...by(tickets.active), body: {} },
    listKeys: {},
    listRenewals: {},
    payTicket: { ...by(tickets.unpaid), body: BY_CARD },
    getPayment: by(tickets.active),
    listCards: {},
    removeCard: by(card),
    previewRefund: by(tickets.pass),
    refundTicket: { ...by(tickets.pass), body: {} },
    getReceipt: by(tickets.pass),
    listDisruptions: {},
    listTripOptions: {
      body: {
        ...trip,
        express: false,
        travellers: 1,
        childCount: 0,
        ownerUserId,
      },
    },
    getMyStations: {},
    setMyStations: { body: { stationIds: [section.destId] } },
    editMyStations: { body: { action: 'add', stationId: section.originId } },
    listBoards: { query: { detailed: 'true' } },
    listDepartures: { ...station, query: { date: validFrom } },
    listPositions: station,
  };
}
