import type { Ticket } from '@railticket/contract';
import { groupIntoLegs, validityOn, type TicketLeg } from '@railticket/rules';

export type HeldLeg = TicketLeg<Ticket>;

const MINUTE_MS = 60_000;
/** Generous enough for a slow train and a change, so that the exit gate still finds the ticket first. */
const RIDE_MINUTES = 60;
const RIDE_MINUTES_PER_KM = 2;

function isRidden({ item, usedAt }: Ticket, nowMs: number) {
  const km = item.section?.operatingKm;
  if (!usedAt || !km) {
    return false;
  }
  const minutes = RIDE_MINUTES + km * RIDE_MINUTES_PER_KM;
  return nowMs > Date.parse(usedAt) + minutes * MINUTE_MS;
}

const lastStampMs = ({ tickets }: HeldLeg) =>
  Math.max(...tickets.map(({ usedAt }) => (usedAt ? Date.parse(usedAt) : 0)));

/**
 * Legs in the order in which the rider needs them: the one being ridden, those to come,
 * and last those whose ride must be over.
 */
export function legsByNeed(tickets: Ticket[], today: string, nowMs: number) {
  const legs = groupIntoLegs(tickets);
  // A ticket for both ways is in two legs, and the first of them may have had its day.
  const isOutlived = (leg: HeldLeg, at: number) =>
    leg.day < today &&
    leg.tickets.every(ticket =>
      legs.slice(at + 1).some(later => later.tickets.includes(ticket)),
    );
  const isOver = (leg: HeldLeg) =>
    leg.tickets.every(ticket => isRidden(ticket, nowMs));
  const stampMs = (leg: HeldLeg) => (leg.day > today ? 0 : lastStampMs(leg));
  return legs
    .filter((leg, at) => !isOutlived(leg, at))
    .sort(
      (a, b) =>
        Number(isOver(a)) - Number(isOver(b)) || stampMs(b) - stampMs(a),
    );
}

/** The leg that a screen was opened for, or else the first that holds the ticket. */
export function legHolding(legs: HeldLeg[], ticketId: string, key?: string) {
  const holding = legs.filter(({ tickets }) =>
    tickets.some(({ id }) => id === ticketId),
  );
  return holding.find(leg => leg.key === key) ?? holding[0];
}

/** The ids of a ticket's whole trip, in the order of travel: its order, and what was bought later for the same legs. */
export function tripIdsOf(ticket: Ticket, known: Ticket[]) {
  const legs = groupIntoLegs(known);
  const withLegMates = (id: string) => [
    id,
    ...legs
      .filter(({ tickets }) => tickets.some(held => held.id === id))
      .flatMap(({ tickets }) => tickets.map(mate => mate.id)),
  ];
  const orderOf = (id: string) =>
    known.find(held => held.id === id)?.order.ticketIds ?? [id];
  const mates = known.filter(({ id }) => withLegMates(ticket.id).includes(id));
  const [first = ticket] = mates.sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  return [
    ...new Set([
      ...[...first.order.ticketIds, ticket.id].flatMap(withLegMates),
      ...orderOf(ticket.id),
    ]),
  ];
}

/** More would slow the ticket down. Choosing the last tab brings in the next. */
const MOST_TABS = 8;

export function tabsAround(tickets: Ticket[], shownId: string) {
  const shownAt = tickets.findIndex(({ id }) => id === shownId);
  const first = Math.max(0, shownAt + 2 - MOST_TABS);
  return tickets.slice(first, first + MOST_TABS);
}

/** Whether another ticket of the leg gives the fare or the express that this one lacks. An express can end a day before its fare. */
export const isPaired = (
  { item }: Ticket,
  leg: readonly Ticket[],
  today: string,
) =>
  leg.some(
    other =>
      validityOn(other, today) !== 'past' &&
      ((!item.coversFare && other.item.coversFare) ||
        (!item.coversExpress && other.item.coversExpress)),
  );
