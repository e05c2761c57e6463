import type {
  PassKind,
  ProductKind,
  Refusal,
  Ticket,
  TicketStatus,
} from '@railticket/contract';

export type Period = Pick<Ticket, 'validFrom' | 'validTo'>;
type Validity = 'upcoming' | 'valid' | 'past';
type Standing = Period & Pick<Ticket, 'kind' | 'status'>;

/** How long a ticket may await its payment. */
export const PAYMENT_WINDOW_MS = 15 * 60_000;

export function isPass(kind: ProductKind): kind is PassKind;
export function isPass<Item extends { kind: ProductKind }>(
  item: Item,
): item is Item & { kind: PassKind };
export function isPass(subject: ProductKind | { kind: ProductKind }) {
  const kind = typeof subject === 'string' ? subject : subject.kind;
  return kind === 'commuter' || kind === 'commuterPlus';
}

export function validityOn(period: Period, today: string): Validity {
  if (today < period.validFrom) {
    return 'upcoming';
  }
  return today > period.validTo ? 'past' : 'valid';
}

/** What an active ticket becomes once its last day has ended. */
const endedStatus = (kind: ProductKind) =>
  kind === 'oneway' ? 'used' : 'expired';

export const statusOn = (ticket: Standing, today: string): TicketStatus =>
  ticket.status === 'active' && validityOn(ticket, today) === 'past'
    ? endedStatus(ticket.kind)
    : ticket.status;

/** A charge that does not end in 'active' is owed back in full. */
export function statusAfterPayment(
  ticket: Standing,
  outcome: 'succeeded' | 'failed' | 'timedOut',
  today: string,
): TicketStatus {
  if (ticket.status !== 'pendingPayment') {
    return ticket.status;
  }
  return outcome === 'succeeded' && validityOn(ticket, today) !== 'past'
    ? 'active'
    : 'cancelled';
}

/** `day` is the day of the stamp: one made offline may arrive after the ticket has ended. */
export function stampRefusal(
  ticket: Standing,
  day: string,
): Refusal | undefined {
  const wasActive =
    ticket.status === 'active' || ticket.status === endedStatus(ticket.kind);
  return wasActive && !isPass(ticket) && validityOn(ticket, day) === 'valid'
    ? undefined
    : { code: 'notUsable' };
}

export function refundRefusal(
  ticket: Standing & { usedAt: string | number | null },
  today: string,
): Refusal | undefined {
  if (statusOn(ticket, today) !== 'active') {
    return { code: 'notRefundable' };
  }
  return ticket.usedAt === null ? undefined : { code: 'ticketInUse' };
}

const CONFIRMATION_LASTS_MS = 72 * 3_600_000;

/** Such a ticket still shows, but with the day of its last confirmation prominent for staff. */
export const isLongUnconfirmed = (confirmedAt: string, nowMs: number) =>
  nowMs - Date.parse(confirmedAt) > CONFIRMATION_LASTS_MS;
