import type { Ticket } from '@railticket/contract';
import { selectPhone, selectUser } from '../../../core/session.slice';
import { dispatch, select } from '../../../core/store-access.service';
import { wait } from '../../../core/wait.util';
import {
  copyJudged,
  selectCachedTickets,
  selectTicket,
} from '../store/ticket-cache.slice';
import { verifyFace } from './ticket-face.service';

const isHeld = (ticket: Ticket) =>
  select(state => selectTicket(state, ticket.id)) === ticket;

/** The face of a stored copy, or null. A copy that fails stops counting as a ticket on every screen. */
export async function checkCopy(ticket: Ticket) {
  const face = ticket.signed ? await verifyFace(ticket.signed, ticket) : null;
  if (isHeld(ticket)) {
    dispatch(copyJudged({ id: ticket.id, genuine: face !== null }));
  }
  return face;
}

/** Checks the copies that came from the disk, one between two frames. One that a sync has replaced needs none. */
export async function checkStoredCopies() {
  const userId = select(selectUser)?.id;
  const displays = select(selectPhone)?.displays;
  const copies = select(selectCachedTickets).filter(
    ({ ownerUserId, signed }) => ownerUserId === userId && (signed || displays),
  );
  for (const ticket of copies) {
    await wait(0);
    if (isHeld(ticket)) {
      await checkCopy(ticket);
    }
  }
  return copies.length;
}
