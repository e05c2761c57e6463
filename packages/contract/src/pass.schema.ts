import * as z from 'zod';
import type { Call } from './call.util';
import { calendarDate, uuid, yen } from './common.schema';
import { route } from './network.schema';
import { passFacts, replacedPass, schoolLevel } from './pass-facts.schema';
import { refusal } from './refusal.schema';
import { quote } from './sales.schema';
import {
  passKind,
  purpose,
  routeId,
  selection,
  termMonths,
} from './selection.schema';
import { ticket } from './ticket.schema';

const traveller = z.enum(['adult', 'child']);
export type Traveller = z.infer<typeof traveller>;

const passOption = passFacts.extend({
  purpose,
  termMonths,
  priceYen: yen,
  validTo: calendarDate,
  /** Against the same months as 1-month passes. */
  savingYen: z.int(),
  /** The fewest round trips that cost as much; null where there is no one-way fare. */
  roundTripsToPayOff: z.int().nullable(),
});
export type PassOption = z.infer<typeof passOption>;

const passOffer = z.object({
  kind: passKind,
  /** Every purpose and term open to the traveller; empty when refused. */
  options: z.array(passOption),
  refusal: refusal.optional(),
  /** Over the limit: the section's shortest allowed route, if that is within it. */
  shorterRoute: route.optional(),
});
export type PassOffer = z.infer<typeof passOffer>;

export const getPassOffers = {
  method: 'GET',
  path: '/pass-offers',
  summary: 'Price every pass on a route, for a holder or a kind of traveller',
  query: z
    .object({
      routeId,
      validFrom: calendarDate,
      /** The caller or a linked account. Their age then decides `traveller`. */
      ownerUserId: uuid.optional(),
      traveller: traveller.optional(),
      replacesTicketId: uuid.optional(),
    })
    .refine(query => query.ownerUserId ?? query.traveller, {
      path: ['traveller'],
      message: 'traveller or ownerUserId is needed',
    }),
  reply: z.object({
    route,
    traveller,
    offers: z.array(passOffer),
    replaces: replacedPass.optional(),
  }),
} as const satisfies Call;

const renewal = z.object({
  /** The pass that is ending, or has ended. */
  pass: ticket,
  /** The first day on which the next pass is on sale. */
  opensOn: calendarDate,
  /** The same choices, from the day after `pass` ends, or today if that is later. */
  selection,
  /** Today's price, once on sale; or why the choices no longer hold. */
  quote: quote.optional(),
  refusal: refusal.optional(),
  /** A school pass whose successor starts in a new school year. */
  asksSchoolLevel: z.boolean(),
  /** With `asksSchoolLevel`: the next level once its usual years begin, else the same. */
  suggestedLevel: schoolLevel.optional(),
  /** The next pass, at the holder's age and the suggested level, costs more when bought from the day `on`. */
  priceRise: z
    .object({ on: calendarDate, fromYen: yen, toYen: yen })
    .optional(),
  /**
   * The days missing before the holder's next pass. `selection` has a term that fits in
   * them; where none does, `refusal` is `passOverlaps`.
   */
  gap: z
    .object({
      firstDate: calendarDate,
      lastDate: calendarDate,
      nextTicketId: uuid,
    })
    .optional(),
});
export type Renewal = z.infer<typeof renewal>;

export const listRenewals = {
  method: 'GET',
  path: '/renewals',
  summary:
    'List the passes that none continues, until 30 days after they end, that the caller owns, or paid for and is still linked to',
  reply: z.object({ renewals: z.array(renewal) }),
} as const satisfies Call;
