import type { Ticket } from '@railticket/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import { selectShownElsewhere, selectUser } from '../../../core/session.slice';
import {
  dispatch,
  saveStore,
  select,
} from '../../../core/store-access.service';
import { refreshAccount } from '../../auth/repositories/account.repository';
import {
  activeListed,
  selectCachedTickets,
  ticketsHeard,
  type ActiveList,
} from '../store/ticket-cache.slice';
import { oneAtATime } from '../utils/one-at-a-time.util';
import { keyIdsOf, removeKey, storeKeysOf } from './verifying-key.service';

const inTurn = oneAtATime();

/** Only the display phone gets signed tickets, so a ticket can bring the news of a move. */
function noticeMove(tickets: Ticket[], userId: string | undefined) {
  const displays = !select(selectShownElsewhere);
  const disagrees = ({ status, ownerUserId, signed }: Ticket) =>
    status === 'active' &&
    ownerUserId === userId &&
    (signed !== undefined) !== displays;
  if (tickets.some(disagrees)) {
    // The next sync finds the same disagreement, and asks again.
    refreshAccount().catch(() => {});
  }
}

/** Resolves once the tickets' keys, and then the tickets, are on disk. */
function store(tickets: Ticket[], change: UnknownAction) {
  const userId = select(selectUser)?.id;
  return inTurn(async () => {
    await storeKeysOf(tickets);
    if (select(selectUser)?.id === userId) {
      dispatch(change);
      await saveStore();
      noticeMove(tickets, userId);
    }
  });
}

export const storeTickets = (tickets: Ticket[]) =>
  store(tickets, ticketsHeard(tickets));

export const storeActiveList = (list: ActiveList) =>
  store(list.tickets, activeListed(list));

/** For an order just paid. Never fails: its screen, or the next sync, fetches it again. */
export const keepTickets = (tickets: Ticket[]) =>
  storeTickets(tickets).catch(() => {});

/** Removes those of these keys that no ticket on disk needs any more. */
export const releaseKeys = (keyIds: string[]) =>
  inTurn(async () => {
    await saveStore();
    const needed = keyIdsOf(select(selectCachedTickets));
    await Promise.all(keyIds.filter(id => !needed.includes(id)).map(removeKey));
  });
