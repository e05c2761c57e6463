import type { PassKind, SchoolLevel, TermMonths } from '@railticket/contract';

/** What the rider has chosen of a pass so far. What they have not, the screen decides. */
export type PassWishes = {
  kind?: PassKind;
  termMonths?: TermMonths;
  use?: 'work' | 'school';
  level?: SchoolLevel;
  /** The level at which the rider confirmed the enrolment. */
  enrolledAt?: SchoolLevel;
  /** Where the rider came from the tickets: a start or a route chosen for the pass alone. */
  apart?: { validFrom?: string; routeId?: string };
  /** A renewal or a change: the holder is settled, so Payment follows the choices. */
  holderSettled?: boolean;
  /** The pass that is being changed. */
  replacesTicketId?: string;
};

export type PassRoutes = {
  PassChoice: undefined;
  Renewal: { ticketId: string };
  Links: undefined;
  DeleteAccount: undefined;
};
