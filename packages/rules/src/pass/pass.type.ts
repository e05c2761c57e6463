import type { Ticket } from '@railticket/contract';
import type { Period } from '../ticket/status.util';

/** Enough of a ticket, or of one about to be bought, to set it beside a holder's others. */
export type HeldPeriod = Period & Pick<Ticket, 'ownerUserId' | 'selection'>;
