import type { Ticket, TicketStatus } from '@railticket/contract';
import { isPass, statusOn, validityOn } from '@railticket/rules';
import type { OutboxEntry } from '../store/ticket-outbox.slice';

export type RideableState = 'valid' | 'unstamped' | 'stamped';
export type VoidState =
  'upcoming' | 'refunding' | Exclude<TicketStatus, 'active'>;
export type TicketState = RideableState | VoidState;

type Standing = Pick<
  Ticket,
  'selection' | 'status' | 'validFrom' | 'validTo' | 'usedAt'
>;

/** When the ticket was stamped, whether or not the server has heard of it. */
export const stampOf = (ticket: Standing, waiting: OutboxEntry | undefined) =>
  ticket.usedAt ?? (waiting?.kind === 'stamp' ? waiting.usedAt : null);

/** What a ticket reads today: its status, with what waits in the outbox. */
export function stateOf(
  ticket: Standing,
  waiting: OutboxEntry | undefined,
  today: string,
): TicketState {
  if (ticket.status === 'active' && waiting?.kind === 'refund') {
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
  return stampOf(ticket, waiting) ? 'stamped' : 'unstamped';
}

export const isRideable = (state: TicketState): state is RideableState =>
  state === 'valid' || state === 'unstamped' || state === 'stamped';
