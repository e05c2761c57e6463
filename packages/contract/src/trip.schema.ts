import * as z from 'zod';
import type { Call } from './call.util';
import { named, uuid, yen } from './common.schema';
import { quote } from './sales.schema';
import { childrenFitParty, selectionWith, trip } from './selection.schema';

/** The `key` of the plain tickets for the whole trip. */
export const PLAIN_OPTION = 'plain';
/** The `key` of the plain tickets for what the rider's own tickets leave uncovered. */
export const UNCOVERED_OPTION = 'uncovered';

const tripSelection = selectionWith({
  expectedPriceYen: yen,
  ownerUserId: uuid.optional(),
});
export type TripSelection = z.infer<typeof tripSelection>;

const tripOption = z.object({
  /** Names the same kind of option when the day, the party or the rider changes. */
  key: z.string(),
  plain: z.boolean(),
  totalYen: yen,
  /** In the order of travel. With an `id` each, they are an order. None when all is covered. */
  selections: z.array(tripSelection),
  /** One for each selection. */
  quotes: z.array(quote),
});
export type TripOption = z.infer<typeof tripOption>;

/** What one of the rider's own tickets does for one leg. Every option but the plain one counts on it. */
const heldCover = named.extend({
  ticketId: z.string(),
  leg: z.enum(['out', 'back']),
  covers: z.enum(['fare', 'express', 'both']),
  stretches: z.array(z.object({ from: named, to: named })),
  travellers: z.int(),
});
export type HeldCover = z.infer<typeof heldCover>;

const tripOptions = z.object({
  /** Cheapest first. */
  options: z.array(tripOption),
  held: z.array(heldCover),
  /** The rider's unlimited tickets that would cover more of the trip if it were not by express. */
  notOnExpress: z.array(named),
  /** Whether the owner rides at a child's fare on the first day. */
  ownerIsChild: z.boolean(),
});
export type TripOptions = z.infer<typeof tripOptions>;

export const listTripOptions = {
  method: 'POST',
  path: '/trip-options',
  summary: 'List the ways to buy a whole trip, cheapest first',
  body: trip
    .extend({ ownerUserId: uuid.optional() })
    .check(childrenFitParty)
    .refine(({ fare, express }) => fare !== false || express, {
      path: ['fare'],
      message: 'a trip needs the fare, the express or both',
    }),
  reply: tripOptions,
} as const satisfies Call;
