import { createSelector } from '@reduxjs/toolkit';
import { selectUser } from '../../../core/session.slice';
import { isRefunding, withStamp } from '../utils/ticket-state.util';
import { selectCachedTickets, selectRefusedIds } from './ticket-cache.slice';
import { selectWaiting } from './ticket-outbox.slice';

/**
 * The rider's own active tickets, newest first, without those that are being refunded
 * or failed their check. One that ended since the last sync is still here: ask `validityOn`.
 */
export const selectOwnTickets = createSelector(
  [selectCachedTickets, selectWaiting, selectRefusedIds, selectUser],
  (tickets, waiting, refusedIds, user) =>
    tickets
      .filter(
        ({ id, status, ownerUserId }) =>
          status === 'active' &&
          ownerUserId === user?.id &&
          !refusedIds.includes(id) &&
          !isRefunding({ id }, waiting),
      )
      .map(ticket => withStamp(ticket, waiting)),
);
