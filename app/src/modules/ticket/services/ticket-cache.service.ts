import type { Ticket } from '@railticket/contract';
import { selectUser } from '../../../core/session.slice';
import {
  dispatch,
  saveStore,
  select,
} from '../../../core/store-access.service';
import {
  cacheChanged,
  selectCachedIds,
  selectCachedTickets,
} from '../store/ticket-cache.slice';
import { oneAtATime } from '../utils/one-at-a-time.util';
import { keyIdsOf, removeKey, storeKeysOf } from './verifying-key.service';

// Replies overtake each other, so each is ranked by a moment at which it was surely true.
let lastMoment = 0;
let listMoment = 0;
const ticketMoments = new Map<string, number>();

/** Take it before a read is sent, or after a change is answered. */
export const nextMoment = () => ++lastMoment;

const inTurn = oneAtATime();

/** Answers with the tickets that are new to the device. */
function store(tickets: Ticket[], moment: number, isWholeList: boolean) {
  const userId = select(selectUser)?.id;
  const isNews = (id: string) =>
    moment > Math.max(listMoment, ticketMoments.get(id) ?? 0);

  return inTurn(async () => {
    await storeKeysOf(tickets);
    if (select(selectUser)?.id !== userId) {
      return [];
    }
    const knownIds = select(selectCachedIds);
    const kept = tickets.filter(({ id }) => isNews(id));
    const droppedIds = isWholeList ? knownIds.filter(isNews) : [];
    if (isWholeList) {
      listMoment = Math.max(listMoment, moment);
    } else {
      kept.forEach(({ id }) => ticketMoments.set(id, moment));
    }
    dispatch(cacheChanged({ kept, droppedIds }));
    await saveStore();
    return kept.filter(({ id }) => !knownIds.includes(id));
  });
}

/** Resolves once the ticket's key, and then the ticket, are on disk. */
export async function storeTicket(ticket: Ticket, moment = nextMoment()) {
  await store([ticket], moment, false);
}

/** Makes the cache the server's list of active tickets, but for what has changed since `moment`. */
export const storeActiveTickets = (tickets: Ticket[], moment: number) =>
  store(tickets, moment, true);

/** For a ticket just bought. Never fails: its screen, or the next sync, fetches it again. */
export const keepTicket = (ticket: Ticket) =>
  storeTicket(ticket).catch(() => {});

/** For an order just paid. Never fails: its screen, or the next sync, fetches it again. */
export const keepTickets = (tickets: Ticket[]) =>
  store(tickets, nextMoment(), false).catch(() => {});

/** Removes those of these keys that no ticket on disk needs any more. */
export const releaseKeys = (keyIds: string[]) =>
  inTurn(async () => {
    await saveStore();
    const needed = keyIdsOf(select(selectCachedTickets));
    await Promise.all(keyIds.filter(id => !needed.includes(id)).map(removeKey));
  });
