import * as z from 'zod';
import { calendarDate, packId } from './common.schema';

export const MAX_TRAVELLERS = 6;
export const PASS_KINDS = ['commuter', 'commuterPlus'] as const;
export const PASS_TERMS = [1, 3, 6] as const;
const SCHOOL_LEVELS = ['university', 'high', 'junior'] as const;
export const PURPOSES = ['work', ...SCHOOL_LEVELS] as const;

export const passKind = z.enum(PASS_KINDS);
export type PassKind = z.infer<typeof passKind>;
export const productKind = z.enum([
  'oneway',
  'express',
  ...PASS_KINDS,
  'discount',
]);
export type ProductKind = z.infer<typeof productKind>;
export const termMonths = z.literal(PASS_TERMS);
export type TermMonths = z.infer<typeof termMonths>;
export const purpose = z.enum(PURPOSES);
export type Purpose = z.infer<typeof purpose>;

export const routeId = z.string().min(1).max(1000);

const dayAndParty = z.object({
  validFrom: calendarDate,
  /** Includes the children. */
  travellers: z.int().min(1).max(MAX_TRAVELLERS),
  childCount: z.int().min(0).max(MAX_TRAVELLERS),
});

/** Where, when and who. Each way is a leg. */
export const trip = dayAndParty.extend({
  routeId,
  /** The day of the way back, by the same route. */
  returnOn: calendarDate.optional(),
  express: z.boolean(),
  /** False asks for the express tickets alone. */
  fare: z.boolean().optional(),
});
export type Trip = z.infer<typeof trip>;

const endName = z.string().max(200);
const tripEnd = z.object({ name: endName, nameEn: endName });

/** The trip that a ticket was bought for. It groups tickets, and never changes a price or a right to ride. */
const forTrip = trip.extend({
  leg: z.enum(['out', 'back', 'both']),
  /** The `key` of the trip option that was taken. */
  option: z.string().max(500).optional(),
  /** Of the way out, since a ticket may be for a part of it or for a whole area. */
  origin: tripEnd,
  dest: tripEnd,
});
export type ForTrip = z.infer<typeof forTrip>;

const everySelection = { ...dayAndParty.shape, forTrip: forTrip.optional() };

export const childrenFitParty = z.refine<{
  travellers: number;
  childCount: number;
}>(party => party.childCount <= party.travellers, {
  path: ['childCount'],
  message: 'childCount is more than travellers',
});

/** What a rider chose, with the `extra` fields that a call sends beside it. */
export const selectionWith = <Extra extends z.ZodRawShape>(extra: Extra) =>
  z
    .discriminatedUnion('kind', [
      z
        .object({
          ...everySelection,
          kind: z.enum(['oneway', 'express']),
          routeId,
        })
        .extend(extra),
      z
        .object({
          ...everySelection,
          kind: passKind,
          routeId,
          termMonths,
          purpose,
        })
        .extend(extra),
      z
        .object({
          ...everySelection,
          kind: z.literal('discount'),
          productId: packId,
        })
        .extend(extra),
    ])
    .check(childrenFitParty as z.core.$ZodCheck<unknown>);

export const selection = selectionWith({});
export type Selection = z.infer<typeof selection>;
export type PassSelection = Extract<Selection, { kind: PassKind }>;
export type Party = Pick<Selection, 'travellers' | 'childCount'>;
