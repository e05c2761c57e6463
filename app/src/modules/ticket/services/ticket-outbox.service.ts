import { refundTicket, stampTicket } from '@railticket/contract';
import { queryClient } from '../../../config/query-client';
import { ApiError, hasCode, wasRefused } from '../../../core/api-error.util';
import { send } from '../../../core/api.service';
import { readClock } from '../../../core/clock.service';
import { ON_SALE } from '../../../core/core-keys.constant';
import { selectUser } from '../../../core/session.slice';
import {
  dispatch,
  dispatchDurably,
  select,
} from '../../../core/store-access.service';
import { ticketKeys } from '../repositories/ticket-keys.constant';
import { selectTicket } from '../store/ticket-cache.slice';
import {
  entriesQueued,
  entriesRemoved,
  selectWaiting,
  type OutboxEntry,
} from '../store/ticket-outbox.slice';
import { refusalHeard, type LateRefusal } from '../store/ticket-refusal.slice';
import { oneAtATime } from '../utils/one-at-a-time.util';
import { releaseIfOwed } from './display-release.service';
import { storeTickets } from './ticket-cache.service';
import { fetchTicket, resyncTickets } from './ticket-sync.service';

const inTurn = oneAtATime();
// A queue of its own, so that a stamp never waits for the network.
const onDisk = oneAtATime();

const heldTicket = (id: string) => select(state => selectTicket(state, id));

const ownTicket = (ticketId: string) => ({
  ticketId,
  ownerUserId: select(selectUser)!.id,
});

/** All of them reach the disk, or none. */
const record = (entries: OutboxEntry[]) =>
  onDisk(async () => {
    const taken = select(selectWaiting).map(({ ticketId }) => ticketId);
    if (entries.some(({ ticketId }) => taken.includes(ticketId))) {
      throw new ApiError('conflict');
    }
    await dispatchDurably(entriesQueued(entries), entriesRemoved(entries));
  });

/** The reply is not the ticket, and the ticket must end even if it cannot be read again. */
async function storeRefunded(ticketId: string) {
  const ticket = heldTicket(ticketId);
  if (ticket && ticket.status !== 'refunded') {
    const version = ticket.version + 1;
    await storeTickets([
      { ...ticket, status: 'refunded', signed: undefined, version },
    ]);
  }
  queryClient.invalidateQueries({ queryKey: ticketKeys.all });
  // Renewals and offers count the tickets held.
  queryClient.invalidateQueries({ queryKey: [ON_SALE] });
}

/** The store takes the outcome before the entry goes, so no restart finds neither. */
async function sendEntry(entry: OutboxEntry) {
  const params = { id: entry.ticketId };
  if (entry.kind === 'stamp') {
    const body = { usedAt: entry.usedAt };
    await storeTickets([await send(stampTicket, { params, body })]);
  } else {
    const body = { expectedReturnedYen: entry.expectedReturnedYen };
    await send(refundTicket, { params, body });
    await storeRefunded(entry.ticketId);
  }
}

/** These refusals say nothing of the ticket, nor of what an earlier try did. */
const isAnswer = (error: unknown): error is ApiError =>
  wasRefused(error) &&
  !hasCode(error, 'unauthenticated', 'tooManyRequests', 'updateRequired');

async function deliver(entry: OutboxEntry) {
  try {
    await sendEntry(entry);
  } catch (error) {
    if (!isAnswer(error)) {
      throw error;
    }
    const { ticketId, kind } = entry;
    const refusal = { code: error.code, details: error.details };
    const item = heldTicket(ticketId)?.item;
    dispatch(refusalHeard({ ticketId, kind, item, refusal } as LateRefusal));
    // The reason may be that the ticket has ended, and it must not show as valid meanwhile.
    await fetchTicket(ticketId).catch(() => {});
    resyncTickets();
  }
  dispatch(entriesRemoved([entry]));
}

async function deliverAll(kind: OutboxEntry['kind']) {
  const recorded = await onDisk(async () => select(selectWaiting));
  for (const entry of recorded.filter(each => each.kind === kind)) {
    await deliver(entry);
  }
}

/** Sends the waiting stamps, then the refunds. Fails while any stays unanswered. */
export const sendWaiting = () =>
  inTurn(async () => {
    await onDisk(async () => {});
    await releaseIfOwed();
    await deliverAll('stamp');
    await deliverAll('refund');
  });

/** Needs no network: the stamps are on disk when this resolves, and are sent later. */
export function stamp(ticketIds: string[]) {
  const usedAt = new Date(readClock().nowMs).toISOString();
  return record(
    ticketIds.map(id => ({ kind: 'stamp', ...ownTicket(id), usedAt })),
  );
}

export interface AgreedRefund {
  ticketId: string;
  returnedYen: number;
}

/** Each ticket ends refunded, refused with a lasting notice, or waiting in the outbox. */
export const refund = (agreed: AgreedRefund[]) =>
  inTurn(async () => {
    await deliverAll('stamp');
    await record(
      agreed.map(({ ticketId, returnedYen }) => ({
        kind: 'refund',
        ...ownTicket(ticketId),
        expectedReturnedYen: returnedYen,
      })),
    );
    await deliverAll('refund');
  });
