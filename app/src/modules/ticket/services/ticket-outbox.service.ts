import { refundTicket, stampTicket } from '@railticket/contract';
import { queryClient } from '../../../config/query-client';
import { ApiError, hasCode, wasRefused } from '../../../core/api-error.util';
import { send } from '../../../core/api.service';
import { readClock } from '../../../core/clock.service';
import { selectUser } from '../../../core/session.slice';
import {
  dispatch,
  dispatchDurably,
  select,
} from '../../../core/store-access.service';
import { selectCachedTickets } from '../store/ticket-cache.slice';
import {
  entryQueued,
  entryRemoved,
  selectWaiting,
  type OutboxEntry,
} from '../store/ticket-outbox.slice';
import { oneAtATime } from '../utils/one-at-a-time.util';
import { storeTicket } from './ticket-cache.service';

const inTurn = oneAtATime();
// A queue of its own, so that a stamp never waits for the network.
const onDisk = oneAtATime();

const ownTicket = (ticketId: string) => ({
  ticketId,
  ownerUserId: select(selectUser)!.id,
});

const record = (entry: OutboxEntry) =>
  onDisk(async () => {
    const { ticketId } = entry;
    if (select(selectWaiting).some(other => other.ticketId === ticketId)) {
      throw new ApiError('conflict');
    }
    await dispatchDurably(entryQueued(entry), entryRemoved(ticketId));
  });

const recordedEntries = () => onDisk(async () => select(selectWaiting));

/** The cache takes the outcome before the entry goes, so no restart finds neither. */
async function deliver(entry: OutboxEntry) {
  const params = { id: entry.ticketId };
  if (entry.kind === 'stamp') {
    const body = { usedAt: entry.usedAt };
    await storeTicket(await send(stampTicket, { params, body }));
  } else {
    const body = { expectedReturnedYen: entry.expectedReturnedYen };
    await send(refundTicket, { params, body });
    const ticket = select(selectCachedTickets).find(
      ({ id }) => id === entry.ticketId,
    );
    if (ticket) {
      await storeTicket({ ...ticket, status: 'refunded', signed: undefined });
    }
    // Lists, receipts and renewals all change.
    queryClient.invalidateQueries();
  }
  dispatch(entryRemoved(entry.ticketId));
}

/** These two refusals say nothing of the ticket, nor of what an earlier try did. */
const isAnswer = (error: unknown) =>
  wasRefused(error) && !hasCode(error, 'unauthenticated', 'tooManyRequests');

/** Answers with the refusals. */
async function deliverAll(kind: OutboxEntry['kind']) {
  const refusals: unknown[] = [];
  for (const entry of await recordedEntries()) {
    try {
      if (entry.kind === kind) {
        await deliver(entry);
      }
    } catch (error) {
      if (!isAnswer(error)) {
        throw error;
      }
      dispatch(entryRemoved(entry.ticketId));
      refusals.push(error);
    }
  }
  return refusals;
}

/**
 * Sends the waiting stamps, then the refunds. Fails while any stays unanswered;
 * else answers with the errors of the refunds that were refused.
 */
export const sendWaiting = () =>
  inTurn(async () => {
    await deliverAll('stamp');
    return deliverAll('refund');
  });

/** Needs no network: the stamp is on disk when this resolves, and is sent later. */
export async function stamp(ticketId: string) {
  const usedAt = new Date(readClock().nowMs).toISOString();
  await record({ kind: 'stamp', ...ownTicket(ticketId), usedAt });
}

/** After an error that is no refusal, the refund stays in the outbox. */
export const refund = (ticketId: string, expectedReturnedYen: number) =>
  inTurn(async () => {
    await deliverAll('stamp');
    const entry: OutboxEntry = {
      kind: 'refund',
      ...ownTicket(ticketId),
      expectedReturnedYen,
    };
    await record(entry);
    try {
      await deliver(entry);
    } catch (error) {
      if (wasRefused(error)) {
        dispatch(entryRemoved(ticketId));
      }
      throw error;
    }
  });
