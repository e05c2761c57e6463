import { randomUUID } from 'node:crypto';
import {
  createInvite,
  createTicket,
  listCards,
  payTicket,
  refundTicket,
  setMyStations,
  type PaymentRequest,
  type Ticket,
} from '@railticket/contract';
import { buyTicket } from './buy-ticket';
import type { Client, Rider } from './client';

/** The body that orders another ticket like `ticket`. */
export const orderLike = ({ selection, priceYen }: Ticket) => ({
  ...selection,
  id: randomUUID(),
  expectedPriceYen: priceYen,
});

export const BY_CARD = { method: 'card', cardToken: 'tok_ok' } as const;

/** Orders another ticket like `ticket`, and pays for it if told how. */
export async function orderAgain(
  rider: Rider,
  ticket: Ticket,
  payment?: PaymentRequest,
) {
  const again = await rider.call(createTicket, { body: orderLike(ticket) });
  if (payment) {
    await rider.call(payTicket, { params: { id: again.id }, body: payment });
  }
  return again;
}

/** An account that has one of everything. */
export async function createBusyAccount(server: Client) {
  const rider = await server.signUp({
    nameKanji: '勅使河原 瑠璃',
    nameKana: 'テシガワラ ルリ',
    birthDate: '1971-11-23',
  });
  const active = await buyTicket(rider);
  const pass = await buyTicket(rider, {
    kind: 'commuter',
    termMonths: 1,
    purpose: 'work',
  });
  const unpaid = await orderAgain(rider, active);
  const paying = await orderAgain(rider, active, { method: 'qr' });
  const refunded = await orderAgain(rider, active, {
    ...BY_CARD,
    saveCard: true,
  });
  await rider.call(refundTicket, { params: { id: refunded.id } });
  const { origin, dest } = active.item.section!;
  await rider.call(setMyStations, { body: { stationIds: [origin.id] } });

  return {
    rider,
    tickets: { active, pass, unpaid, paying, refunded },
    card: (await rider.call(listCards)).cards[0]!,
    link: await server.link(rider, await server.signUp()),
    invite: await rider.call(createInvite),
    section: { originId: origin.id, destId: dest.id },
  };
}
export type BusyAccount = Awaited<ReturnType<typeof createBusyAccount>>;
