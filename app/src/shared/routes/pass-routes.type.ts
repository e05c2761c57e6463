import type { PassKind, Purpose, TermMonths } from '@railticket/contract';

export type PassRoutes = {
  PassChoice: {
    routeId: string;
    validFrom: string;
    kind?: PassKind;
    termMonths?: TermMonths;
    purpose?: Purpose;
    ownerUserId?: string;
  };
  Renewal: { ticketId: string };
  Links: undefined;
};
