import {
  instant,
  language,
  payTicket,
  quote,
  selection,
  stationLabel,
  uuid,
  yen,
  zoneOffsets,
} from '@railticket/contract';
import * as z from 'zod';

const fits = (schema: z.ZodType) => (value: unknown) =>
  schema.safeParse(value).success;

const whole = (schema: z.ZodType) => (value: unknown) =>
  fits(schema)(value) ? value : undefined;

const each = (schema: z.ZodType) => (value: unknown) =>
  Array.isArray(value) ? value.filter(fits(schema)) : undefined;

/** Its slice parses an entry when it is read, which keeps that out of the start. */
const byId = whole(z.record(z.string(), z.unknown()));

const ownTicket = z.object({ ticketId: uuid, ownerUserId: uuid });
const outboxEntry = z.discriminatedUnion('kind', [
  ownTicket.extend({ kind: z.literal('stamp'), usedAt: instant }),
  ownTicket.extend({ kind: z.literal('refund'), expectedReturnedYen: yen }),
]);

const purchase = z.object({
  ticketId: uuid,
  checkout: z.object({ selection }),
  quote,
  payment: payTicket.body,
});

/** By slice and field: what is sound of a stored value, or undefined. */
export const storedFields: Record<
  string,
  Record<string, (value: unknown) => unknown>
> = {
  clock: {
    offsetMs: whole(z.number()),
    lastServerMs: whole(z.number()),
    zone: whole(zoneOffsets),
  },
  preferences: {
    language: whole(language.nullable()),
    notifications: whole(z.boolean()),
  },
  session: {
    // Tickets need only the id, and the next refresh mends the rest.
    user: whole(z.object({ id: uuid }).nullable()),
    expired: whole(z.boolean()),
  },
  ticketCache: { tickets: byId },
  ticketOutbox: { waiting: each(outboxEntry) },
  pendingPurchase: { purchase: whole(purchase.nullable()) },
  recentStations: { ids: each(z.string()) },
  stationCache: {
    stations: whole(z.array(stationLabel).nullable()),
    days: byId,
  },
};
