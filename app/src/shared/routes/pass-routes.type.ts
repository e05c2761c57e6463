import type { PassKind, Purpose, TermMonths } from '@railticket/contract';

export type PassRoutes = {
  PassChoice: {
    routeId: string;
    validFrom: string;
    kind?: PassKind;
    termMonths?: TermMonths;
    /** `school` leaves the level for the rider to choose. */
    purpose?: Purpose | 'school';
    /** Without it, the rider's own date of birth decides. */
    child?: boolean;
    /** Where the holder is settled already, as in a renewal. */
    ownerUserId?: string;
  };
  Renewal: { ticketId: string };
  Links: undefined;
  DeleteAccount: undefined;
};
