import { autoDisplayPass } from '@railticket/rules';
import { readToday } from '../../../core/clock.service';
import { selectUser } from '../../../core/session.slice';
import { select } from '../../../core/store-access.service';
import { selectOwnTickets } from '../store/own-tickets.selector';

/** The pass that the app opens on, from the store alone. A phone that shows no tickets opens on Home. */
export const readAutoDisplayPass = () =>
  select(selectUser)?.autoShowPass
    ? autoDisplayPass(
        select(selectOwnTickets).filter(({ signed }) => signed),
        readToday(),
      )
    : undefined;
