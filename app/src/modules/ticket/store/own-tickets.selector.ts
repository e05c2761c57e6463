import { createSelector } from '@reduxjs/toolkit';
import { selectUser } from '../../../core/session.slice';
import { selectCachedTickets } from './ticket-cache.slice';
import { selectWaiting } from './ticket-outbox.slice';

/**
 * The rider's own active tickets, newest first, without those being refunded.
 * One that ended since the last sync is still here: ask `validityOn`.
 */
export const selectOwnTickets = createSelector(
  [selectCachedTickets, selectWaiting, selectUser],
  (tickets, waiting, user) =>
    tickets.filter(
      ({ id, status, ownerUserId }) =>
        status === 'active' &&
        ownerUserId === user?.id &&
        !waiting.some(
          entry => entry.ticketId === id && entry.kind === 'refund',
        ),
    ),
);
