import type { Ticket, TicketStatus } from '@railticket/contract';
import { isPass, statusOn, validityOn } from '@railticket/rules';
import type { OutboxEntry } from '../store/ticket-outbox.slice';

export type RideableState = 'valid' | 'unstamped' | 'stamped';
export type VoidState = 'refunding' | Exclude<TicketStatus, 'active'>;
export type TicketState = RideableState | VoidState | 'upcoming';

type Dated = Pick<
  Ticket,
  'id' | 'selection' | 'status' | 'validFrom' | 'validTo' | 'usedAt'
>;

/** A stamp counts from the moment it is made, whether or not the server has heard of it. */
export function withStamp<Held extends Pick<Ticket, 'id' | 'usedAt'>>(
  ticket: Held,
  waiting: OutboxEntry[],
): Held {
  const entry = waiting.find(({ ticketId }) => ticketId === ticket.id);
  return entry?.kind === 'stamp' && !ticket.usedAt
    ? { ...ticket, usedAt: entry.usedAt }
    : ticket;
}

export const isRefunding = (
  { id }: Pick<Ticket, 'id'>,
  waiting: OutboxEntry[],
) => waiting.some(({ ticketId, kind }) => ticketId === id && kind === 'refund');

/** What a ticket reads today: its status, with what waits in the outbox. */
export function stateOf(
  ticket: Dated,
  waiting: OutboxEntry[],
  today: string,
): TicketState {
  if (ticket.status !== 'refunded' && isRefunding(ticket, waiting)) {
    return 'refunding';
  }
  const status = statusOn({ ...ticket, kind: ticket.selection.kind }, today);
  if (status !== 'active') {
    return status;
  }
  if (validityOn(ticket, today) === 'upcoming') {
    return 'upcoming';
  }
  if (isPass(ticket.selection)) {
    return 'valid';
  }
  return withStamp(ticket, waiting).usedAt ? 'stamped' : 'unstamped';
}

export const isRideable = (state: string): state is RideableState =>
  state === 'valid' || state === 'unstamped' || state === 'stamped';
