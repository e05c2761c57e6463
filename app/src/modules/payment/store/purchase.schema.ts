import {
  payTicket,
  quote,
  refusal,
  selection,
  uuid,
} from '@railticket/contract';
import * as z from 'zod';

const oneOrMore = <Item extends z.ZodType>(item: Item) => z.tuple([item], item);

/** Why the app is closing an order: the rider asked, or the server refused it. */
const closing = z.discriminatedUnion('reason', [
  z.object({ reason: z.literal('cancelled') }),
  z.object({ reason: z.literal('refused'), refusal }),
]);
export type Closing = z.infer<typeof closing>;

/** On disk before anything is sent, and until its result is known. */
export const purchase = z.object({
  /** One for each selection. The first also names the order. */
  ticketIds: oneOrMore(uuid),
  checkout: z.object({
    selections: oneOrMore(selection),
    ownerUserId: uuid.optional(),
    replacesTicketId: uuid.optional(),
  }),
  /** What the rider agreed to, for each selection. */
  quotes: oneOrMore(quote),
  payment: payTicket.body,
  closing: closing.optional(),
});
export type Purchase = z.infer<typeof purchase>;

const ending = z.discriminatedUnion('reason', [
  ...closing.options,
  z.object({
    reason: z.literal('paid'),
    riderName: z.string(),
    /** A pass that continues one of the rider's. */
    renews: z.boolean(),
  }),
  /** `lapsed`: nobody paid in time. `returned`: the charge came too late, and went back. */
  z.object({ reason: z.enum(['declined', 'lapsed', 'returned']) }),
]);
export type Ending = z.infer<typeof ending>;

/** How the last purchase ended. It is kept until the rider has been told. */
export const outcome = z.object({ purchase, ending, told: z.boolean() });
export type Outcome = z.infer<typeof outcome>;

const firstFormat = z.looseObject({
  ticketId: z.unknown(),
  checkout: z.looseObject({ selection: z.unknown() }),
  quote: z.unknown(),
});

/** Format 1 held one ticket, which becomes an order of one under the same id. */
export function toOrderOfOne(older: Record<string, unknown>) {
  const single = firstFormat.safeParse(older.purchase).data;
  return single
    ? {
        purchase: {
          ...single,
          ticketIds: [single.ticketId],
          checkout: {
            ...single.checkout,
            selections: [single.checkout.selection],
          },
          quotes: [single.quote],
        },
      }
    : older;
}
