import {
  UNCOVERED_OPTION,
  type ForTrip,
  type Named,
  type Ticket,
  type Trip,
  type TripOption,
  type TripOptions,
} from '@railticket/contract';
import { isPass } from '../ticket/status.util';
import { legsOfTrip, type Leg } from './leg.util';

export type Legged = Pick<
  Ticket,
  'id' | 'ownerUserId' | 'selection' | 'item' | 'createdAt' | 'usedAt'
> & { order?: { ticketIds: string[] } };

/** A leg with the tickets bought for it. */
export interface TicketLeg<Held extends Legged> {
  /** Differs between any two legs of one list. */
  key: string;
  /** The day of travel; the first day of a ticket that belongs to no trip. */
  day: string;
  /** Missing for a pass, and for a discount ticket bought by itself. */
  leg?: Leg & { origin: Named; dest: Named };
  /** The fares, then the expresses. */
  tickets: [Held, ...Held[]];
}

/** The trip that a ticket was bought for. A one-way or express ticket bought by itself is its own trip. */
export function tripOfTicket({
  selection,
  item,
}: Pick<Ticket, 'selection' | 'item'>): ForTrip | undefined {
  if (isPass(selection)) {
    return undefined;
  }
  if (selection.forTrip || selection.kind === 'discount' || !item.section) {
    return selection.forTrip;
  }
  const { kind, routeId, validFrom, travellers, childCount } = selection;
  const { origin, dest } = item.section;
  return {
    routeId,
    validFrom,
    travellers,
    childCount,
    express: kind === 'express',
    fare: kind !== 'express',
    leg: 'out',
    origin,
    dest,
  };
}

function legsOfTicket(ticket: Legged) {
  const trip = tripOfTicket(ticket);
  if (!trip) {
    return [];
  }
  const { origin, dest } = trip;
  return legsOfTrip(trip)
    .filter(({ way }) => trip.leg === 'both' || trip.leg === way)
    .map(leg =>
      leg.way === 'out'
        ? { ...leg, origin, dest }
        : { ...leg, origin: dest, dest: origin },
    );
}

const orderOf = ({ id, order }: Legged) => order?.ticketIds[0] ?? id;

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

const inOrderOfPurchase = (a: Legged, b: Legged) =>
  compare(a.createdAt, b.createdAt) ||
  (a.order?.ticketIds.indexOf(a.id) ?? 0) -
    (b.order?.ticketIds.indexOf(b.id) ?? 0);

/** Whether it is for travellers or track that `held` has no ticket of its kind for. */
function addsTo(held: Legged[], ticket: Legged, { travellers }: Leg) {
  const { coversFare, coversExpress, section } = ticket.item;
  const rivals = held.filter(
    ({ item }) =>
      ((coversFare && item.coversFare) ||
        (coversExpress && item.coversExpress)) &&
      (!section ||
        !item.section ||
        section.origin.id === item.section.origin.id ||
        section.dest.id === item.section.dest.id ||
        item.section.bothWays),
  );
  return (
    rivals.reduce(
      (sum, { selection }) => sum + selection.travellers,
      ticket.selection.travellers,
    ) <= travellers
  );
}

/** An express bought later joins its fare. A second fare for the same ride is another journey, with its own stamp. */
function belongsTo(found: TicketLeg<Legged>, ticket: Legged, leg: Leg) {
  const { tickets, leg: its } = found;
  if (
    its?.routeId !== leg.routeId ||
    its.day !== leg.day ||
    tickets[0].ownerUserId !== ticket.ownerUserId
  ) {
    return false;
  }
  return (
    tickets.some(other => orderOf(other) === orderOf(ticket)) ||
    (its.travellers === leg.travellers &&
      its.childCount === leg.childCount &&
      addsTo(tickets, ticket, leg))
  );
}

/** Tickets by leg, in the order of travel. One that was bought for both ways is in both legs. */
export function groupIntoLegs<Held extends Legged>(tickets: readonly Held[]) {
  const found: TicketLeg<Held>[] = [];
  for (const ticket of [...tickets].sort(inOrderOfPurchase)) {
    const legs = legsOfTicket(ticket);
    if (legs.length === 0) {
      const day = ticket.selection.validFrom;
      found.push({ key: ticket.id, day, tickets: [ticket] });
    }
    for (const leg of legs) {
      const open = found.filter(one => belongsTo(one, ticket, leg));
      const joined =
        open.find(one =>
          one.tickets.some(other => orderOf(other) === orderOf(ticket)),
        ) ?? open[0];
      if (joined?.leg) {
        joined.tickets.push(ticket);
        joined.leg.express ||= leg.express;
      } else {
        const key = `${ticket.id} ${leg.way}`;
        found.push({ key, day: leg.day, leg, tickets: [ticket] });
      }
    }
  }
  for (const { tickets: own } of found) {
    own.sort((a, b) => Number(b.item.coversFare) - Number(a.item.coversFare));
  }
  return found.sort((a, b) => compare(a.day, b.day));
}

/** The trip to ask about, to learn what a leg lacks. A two-day ticket may be opened on its second day. */
export const tripOfLeg = (leg: Leg, today: string): Trip => ({
  routeId: leg.routeId,
  validFrom: leg.day > today ? leg.day : today,
  express: true,
  travellers: leg.travellers,
  childCount: leg.childCount,
});

/**
 * What a leg lacks, from the options of its `tripOfLeg`: its fare if any is uncovered,
 * else its express. A stamped ticket covers nothing new, but its own ride is paid for.
 */
export function missingOfLeg(
  tickets: readonly Legged[],
  { options, notOnExpress }: TripOptions,
) {
  // A day pass for local trains leaves a fare to pay only on an express, which this leg is not by.
  if (
    notOnExpress.length > 0 &&
    !tickets.some(one => tripOfTicket(one)?.express)
  ) {
    return undefined;
  }
  const stamped = tickets.filter(({ usedAt }) => usedAt !== null);
  const lacking: TripOption | undefined =
    options.find(({ key }) => key === UNCOVERED_OPTION) ??
    options.find(({ plain }) => plain);
  for (const [kind, covers] of [
    ['oneway', 'coversFare'],
    ['express', 'coversExpress'],
  ] as const) {
    const selections = lacking?.selections.filter(one => one.kind === kind);
    if (selections?.length && !stamped.some(({ item }) => item[covers])) {
      const quotes = lacking!.quotes.filter(
        ({ productId }) => productId === kind,
      );
      const totalYen = quotes.reduce((sum, { priceYen }) => sum + priceYen, 0);
      return { kind, selections, quotes, totalYen };
    }
  }
  return undefined;
}
