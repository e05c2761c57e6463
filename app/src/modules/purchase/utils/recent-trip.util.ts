import {
  calendarDate,
  named,
  selection,
  type ForTrip,
  type Party,
  type Ticket,
} from '@railticket/contract';
import {
  addDays,
  daysBetween,
  isPass,
  reversedRouteId,
  tripOfTicket,
  validityOn,
} from '@railticket/rules';
import * as z from 'zod';

/** More than are shown, so that a trip which drops from view for a while keeps its direction. */
const MAX_TRIPS = 10;
const MAX_TICKETS = 24;

export const recentTrip = z.object({
  key: z.string(),
  ownerUserId: z.string(),
  riderName: z.string(),
  /** Of its first purchase, which settles the way out for good. A discount ticket bought by itself has no `forTrip`. */
  selection,
  product: named,
  areas: z.array(named),
  ends: z.object({ origin: named, dest: named }).nullable(),
  via: z.array(named),
  firstAt: z.string(),
  /** The latest first. */
  tickets: z.array(
    z.object({
      id: z.string(),
      createdAt: z.string(),
      routeId: z.string().optional(),
      day: calendarDate,
      option: z.string().optional(),
      leg: z.string().optional(),
    }),
  ),
});
export type RecentTrip = z.infer<typeof recentTrip>;

export const daysAway = ({ validFrom, returnOn }: ForTrip) =>
  returnOn === undefined ? undefined : daysBetween(validFrom, returnOn);

function keyOf(
  ownerUserId: string,
  { travellers, childCount }: Party,
  what: unknown,
) {
  return JSON.stringify([ownerUserId, travellers, childCount, what]);
}

/** The same for a one-way trip and its way back, which one card offers together. */
function keyOfTrip(ownerUserId: string, trip: ForTrip) {
  const ways = [trip.routeId, reversedRouteId(trip.routeId)];
  return keyOf(ownerUserId, trip, [
    trip.returnOn ? trip.routeId : ways.sort()[0],
    daysAway(trip),
    trip.express,
    trip.fare !== false,
  ]);
}

const nameOf = ({ name, nameEn }: z.infer<typeof named>) => ({ name, nameEn });

function recordOf(ticket: Ticket): RecentTrip {
  const { id, createdAt, item, ownerUserId } = ticket;
  const trip = tripOfTicket(ticket);
  const ends = trip ?? item.section;
  const ways = trip ? [trip.routeId, reversedRouteId(trip.routeId)] : [];
  const isWhole = ways.includes(ticket.routeId ?? '');
  const names = ends && {
    origin: nameOf(ends.origin),
    dest: nameOf(ends.dest),
  };
  return {
    key: trip
      ? keyOfTrip(ownerUserId, trip)
      : keyOf(ownerUserId, ticket, ticket.productId),
    ownerUserId,
    riderName: ticket.holder?.nameKanji ?? '',
    selection: { ...ticket.selection, forTrip: trip && { ...trip, ...names } },
    product: nameOf(item),
    areas: item.areas.map(nameOf),
    ends: names,
    via: isWhole ? (item.section?.via.map(nameOf) ?? []) : [],
    firstAt: createdAt,
    tickets: [
      {
        id,
        createdAt,
        routeId: trip?.routeId,
        day: trip?.validFrom ?? ticket.validFrom,
        option: trip?.option,
        leg: trip?.leg,
      },
    ],
  };
}

const latestFirst = (a?: { createdAt: string }, b?: { createdAt: string }) =>
  Date.parse(b?.createdAt ?? '') - Date.parse(a?.createdAt ?? '');

const lists = ({ tickets }: RecentTrip, id: string) =>
  tickets.some(ticket => ticket.id === id);

function withTicket(trips: RecentTrip[], ticket: Ticket) {
  const kept = ['active', 'used', 'expired'].includes(ticket.status);
  // Passes renew instead.
  if (isPass(ticket) || kept === trips.some(trip => lists(trip, ticket.id))) {
    return trips;
  }
  if (!kept) {
    return trips
      .map(trip => ({
        ...trip,
        tickets: trip.tickets.filter(({ id }) => id !== ticket.id),
      }))
      .filter(({ tickets }) => tickets.length > 0);
  }
  const added = recordOf(ticket);
  const known = trips.find(({ key }) => key === added.key);
  const merged = known && {
    ...(added.firstAt < known.firstAt ? added : known),
    tickets: [...known.tickets, ...added.tickets]
      .sort(latestFirst)
      .slice(0, MAX_TICKETS),
  };
  return [merged ?? added, ...trips.filter(trip => trip !== known)]
    .sort((a, b) => latestFirst(a.tickets[0], b.tickets[0]))
    .slice(0, MAX_TRIPS);
}

/** The trips that were paid for and kept, the latest first. */
export const withTickets = (trips: RecentTrip[], tickets: readonly Ticket[]) =>
  tickets.reduce(withTicket, trips);

/** A round trip counts as one way when its latest purchase has only the way out left. */
function asKept(recent: RecentTrip): RecentTrip {
  const { ownerUserId, selection: first, tickets } = recent;
  const latest = tickets.filter(one => one.createdAt === tickets[0]?.createdAt);
  if (!first.forTrip?.returnOn || latest.some(({ leg }) => leg !== 'out')) {
    return recent;
  }
  const forTrip = { ...first.forTrip, returnOn: undefined };
  return {
    ...recent,
    key: keyOfTrip(ownerUserId, forTrip),
    selection: { ...first, forTrip },
  };
}

/** What Buy again offers: each trip once, without a way back that was refunded. */
export const tripsToOffer = (trips: RecentTrip[]) =>
  trips
    .map(asKept)
    .filter(
      (trip, at, all) => all.findIndex(({ key }) => key === trip.key) === at,
    );

/** Whether a discount ticket that was bought by itself still serves on a day. A stamp spends a bundle only. */
export const holdsProductOn = (
  tickets: readonly Ticket[],
  recent: RecentTrip,
  day: string,
) =>
  tickets.some(
    ticket =>
      lists(recent, ticket.id) &&
      validityOn(ticket, day) === 'valid' &&
      !(ticket.usedAt && ticket.item.section),
  );

/** The way back cannot come before the next day booked for the way out. */
export const returnDayOf = (
  { selection: { forTrip }, tickets }: RecentTrip,
  today: string,
) =>
  tickets
    .filter(({ routeId, day }) => routeId === forTrip?.routeId && day >= today)
    .map(({ day }) => day)
    .sort()[0] ?? today;

/** The whole trip again from today, as long as before; or the way back of a one-way trip. */
export function tripToRepeat(recent: RecentTrip, back: boolean, today: string) {
  const { forTrip } = recent.selection;
  if (!forTrip) {
    return undefined;
  }
  const { routeId, express, fare, travellers, childCount } = forTrip;
  const away = daysAway(forTrip);
  return {
    routeId: back ? reversedRouteId(routeId) : routeId,
    validFrom: back ? returnDayOf(recent, today) : today,
    returnOn: away === undefined ? undefined : addDays(today, away),
    travellers,
    childCount,
    express,
    fare: fare === false ? fare : undefined,
  };
}
