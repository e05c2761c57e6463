import { instant, stationLabel, uuid, yen } from '@railticket/contract';
import * as z from 'zod';
import {
  soundEntries,
  unparsedById,
  type SliceStorage,
} from '../core/stored-slice.util';

const ownTicket = z.object({ ticketId: uuid, ownerUserId: uuid });
const outboxEntry = z.discriminatedUnion('kind', [
  ownTicket.extend({ kind: z.literal('stamp'), usedAt: instant }),
  ownTicket.extend({ kind: z.literal('refund'), expectedReturnedYen: yen }),
]);

/** For the slices that do not name their own yet. */
export const storedFields: Record<string, SliceStorage['fields']> = {
  session: {
    // Tickets need only the id, and the next refresh mends the rest.
    user: z.looseObject({ id: uuid }).nullable(),
    expired: z.boolean(),
  },
  ticketCache: { tickets: unparsedById },
  ticketOutbox: { waiting: soundEntries(outboxEntry) },
  recentStations: { ids: soundEntries(z.string()) },
  stationCache: {
    stations: z.array(stationLabel).nullable(),
    days: unparsedById,
  },
};
