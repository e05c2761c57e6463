import { listRoutes, listTickets, payTicket } from '@railticket/contract';
import { orderTicket, type Order } from './buy-ticket';
import type { Client, Rider } from './client';

// What the browser tests and the app's flows both set up and read through the API.

/** 08:10 on Monday 1 April in the sample network's zone. */
export const MORNING = '2030-03-31T23:10:00Z';
export const daysLater = (days: number) =>
  Date.parse(MORNING) + days * 86_400_000;
/** Still the day before in UTC and in Los Angeles. */
export const earlyOn = (date: string) => `${date}T00:30:00+09:00`;

export const formatYen = (yen: number) => `¥${yen.toLocaleString('en')}`;

/** ¥46,840. */
export const PASS = {
  from: '高松',
  to: '坂出',
  kind: 'commuter',
  termMonths: 3,
  purpose: 'work',
} as const;

/** A rider who buys on 1 April. */
export async function riderInApril(server: Client) {
  await server.setClock(MORNING);
  return server.signUp();
}

/** Buys through the API, and leaves the rider with a saved card. */
export async function buySavingCard(rider: Rider, order: Order) {
  const { id } = await orderTicket(rider, order);
  await rider.call(payTicket, {
    params: { id },
    body: { method: 'card', cardToken: 'tok_ok', saveCard: true },
  });
}

export async function coastRouteId(
  rider: Rider,
  originId: string,
  destId: string,
) {
  const { routes } = await rider.call(listRoutes, {
    query: { originId, destId },
  });
  return routes[1]?.id;
}

/** 松山 → 宇和島 by the coast, its second route, for an adult and a child. */
export async function buyCoastTrip(rider: Rider, order?: Order) {
  const routeId = await coastRouteId(rider, 'matsuyama', 'uwajima');
  await buySavingCard(rider, {
    routeId,
    travellers: 2,
    childCount: 1,
    ...order,
  });
  return routeId;
}

export const ticketsOf = async (rider: Rider) =>
  (await rider.call(listTickets)).tickets;

export const statusesOf = async (rider: Rider) =>
  (await ticketsOf(rider)).map(ticket => ticket.status);
