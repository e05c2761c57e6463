import type { Ticket } from '@railticket/contract';
import { isPass, passToShow, validityOn } from '@railticket/rules';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useState } from 'react';
import { useOwnTickets } from './own-tickets.hook';

/** The pass that has taken the place of the one on screen, after midnight, a change of pass or a refund. */
export function useFollowedPass(opened: Ticket | undefined) {
  const today = useToday();
  const [openedOn] = useState(today);
  const own = useOwnTickets();
  if (!opened || !isPass(opened)) {
    return undefined;
  }
  // A pass that has yet to start was opened on purpose, but the next morning needs today's.
  const isLookedAt =
    opened.status === 'active' &&
    validityOn(opened, today) === 'upcoming' &&
    today === openedOn;
  const holds =
    opened.status === 'active' && validityOn(opened, today) === 'valid';
  return holds || isLookedAt ? undefined : passToShow(opened, own, today);
}
