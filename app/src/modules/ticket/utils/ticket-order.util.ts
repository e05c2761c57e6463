import type { Ticket } from '@railticket/contract';

export const bySoonestStart = (a: Ticket, b: Ticket) =>
  Date.parse(a.validFrom) - Date.parse(b.validFrom);
