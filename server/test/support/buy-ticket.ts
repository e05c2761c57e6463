import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import {
  SERVER_TIME_HEADER,
  createQuote,
  createTicket,
  getNetwork,
  getTicket,
  listRoutes,
  networkInfo,
  payTicket,
  searchStations,
  selection,
  type PassSelection,
  type ProductKind,
} from '@railticket/contract';
import { format } from 'date-fns/format';
import type { Rider } from './client';

export interface Order extends Partial<Omit<PassSelection, 'kind'>> {
  kind?: ProductKind;
  /** Station names; the section's first route is taken. */
  from?: string;
  to?: string;
  productId?: string;
  ownerUserId?: string;
}

/** The railway's date on the server's clock. */
export async function serverToday(rider: Rider) {
  const { headers, body } = await rider.attempt(getNetwork);
  const now = new TZDate(
    Number(headers[SERVER_TIME_HEADER]),
    networkInfo.parse(body).timeZone,
  );
  return format(now, 'yyyy-MM-dd');
}

async function firstRouteId(rider: Rider, from: string, to: string) {
  const idOf = async (q: string) =>
    (await rider.call(searchStations, { query: { q } })).stations[0]!.id;
  const query = { originId: await idOf(from), destId: await idOf(to) };
  return (await rider.call(listRoutes, { query })).routes[0]!.id;
}

/** Unless ordered otherwise: one way, one adult, today. */
export async function selectionFor(
  rider: Rider,
  { from = '高知', to = '奈半利', ...choices }: Order = {},
) {
  return selection.parse({
    kind: 'oneway',
    travellers: 1,
    childCount: 0,
    validFrom: await serverToday(rider),
    routeId: await firstRouteId(rider, from, to),
    ...choices,
  });
}

/** The body of `createTicket`, with a new id and the right price. */
export async function orderBody(rider: Rider, order: Order = {}) {
  const chosen = await selectionFor(rider, order);
  const { priceYen } = await rider.call(createQuote, { body: chosen });
  const { ownerUserId } = order;
  return {
    ...chosen,
    id: randomUUID(),
    ownerUserId,
    expectedPriceYen: priceYen,
  };
}

/** Makes a ticket and leaves it unpaid. */
export const orderTicket = async (rider: Rider, order?: Order) =>
  rider.call(createTicket, { body: await orderBody(rider, order) });

export const payByCard = (
  rider: Rider,
  { id }: { id: string },
  cardToken = 'tok_ok',
) =>
  rider.call(payTicket, {
    params: { id },
    body: { method: 'card', cardToken },
  });

/** Buys and pays by card. */
export async function buyTicket(rider: Rider, order?: Order) {
  const { id } = await orderTicket(rider, order);
  await payByCard(rider, { id });
  return rider.call(getTicket, { params: { id } });
}

export const WORK_PASS = {
  kind: 'commuter',
  termMonths: 3,
  purpose: 'work',
} as const satisfies Order;

export const byId = ({ id }: { id: string }) => ({ params: { id } });

/** The body of `createTicket` for one order of several tickets. */
export async function bodyOfAll(rider: Rider, orders: Order[]) {
  const [first, ...more] = await Promise.all(
    orders.map(order => orderBody(rider, order)),
  );
  return { ...first!, more };
}

/** Buys several tickets with one payment by card. */
export async function buyAll(rider: Rider, orders: Order[]) {
  const body = await bodyOfAll(rider, orders);
  const { order } = await rider.call(createTicket, { body });
  await payByCard(rider, body);
  return Promise.all(
    order.ticketIds.map(id => rider.call(getTicket, { params: { id } })),
  );
}
