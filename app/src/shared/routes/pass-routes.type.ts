import type { PassKind, Purpose, TermMonths } from '@railticket/contract';

export type Traveller = 'adult' | 'child';
export type Level = Exclude<Purpose, 'work'> | 'elementary';

/** What the rider has chosen of a pass so far. What they have not, the screen decides. */
export type PassWishes = {
  kind?: PassKind;
  termMonths: TermMonths;
  use: 'work' | 'school';
  traveller?: Traveller;
  level?: Level;
  /** The level at which the rider confirmed the enrolment. */
  enrolledAt?: Level;
};

export type PassRoutes = {
  PassChoice: {
    routeId: string;
    validFrom: string;
    kind?: PassKind;
    /** Its holder is settled, so it goes on to Payment. */
    renewal?: { pass: PassWishes; ownerUserId?: string };
  };
  Renewal: { ticketId: string };
  Links: undefined;
  DeleteAccount: undefined;
};
