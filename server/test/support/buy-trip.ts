import { randomUUID } from 'node:crypto';
import {
  createTicket,
  listTripOptions,
  type Trip,
  type TripOption,
} from '@railticket/contract';
import { selectionFor } from './buy-ticket';
import type { Rider } from './client';

export interface TripWish extends Partial<Trip> {
  /** Station names; the section's first route is taken. */
  from: string;
  to: string;
  ownerUserId?: string;
}

/** Unless wished otherwise: one way, one adult, today, no express. */
export async function tripBody(rider: Rider, { from, to, ...wish }: TripWish) {
  const ride = await selectionFor(rider, { from, to });
  const { validFrom, travellers, childCount } = ride;
  const routeId = ride.kind === 'discount' ? '' : ride.routeId;
  return {
    routeId,
    validFrom,
    travellers,
    childCount,
    express: false,
    ...wish,
  };
}

export const optionsFor = async (rider: Rider, wish: TripWish) =>
  rider.call(listTripOptions, { body: await tripBody(rider, wish) });

/** Makes an option's tickets as one order, and leaves it unpaid. */
export function orderOption(rider: Rider, { selections }: TripOption) {
  const [first, ...more] = selections.map(one => ({
    ...one,
    id: randomUUID(),
  }));
  return rider.call(createTicket, { body: { ...first!, more } });
}
