import { isPassTicket } from '@railticket/rules';
import { createSelector } from '@reduxjs/toolkit';
import { selectUser } from '../../../core/session.slice';
import { selectOwnTickets } from '../../ticket/store/own-tickets.selector';
import { selectCachedTickets } from '../../ticket/store/ticket-cache.slice';

/** The rider's own passes on this device, and those that they paid for others. */
export const selectActivePasses = createSelector(
  [selectOwnTickets, selectCachedTickets, selectUser],
  (own, cached, user) =>
    [
      ...own,
      ...cached.filter(
        ({ status, ownerUserId }) =>
          status === 'active' && ownerUserId !== user?.id,
      ),
    ].filter(isPassTicket),
);
