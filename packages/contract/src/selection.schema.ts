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

const trip = z.object({
  validFrom: calendarDate,
  /** Includes the children. */
  travellers: z.int().min(1).max(MAX_TRAVELLERS),
  childCount: z.int().min(0).max(MAX_TRAVELLERS),
});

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
        .object({ ...trip.shape, kind: z.enum(['oneway', 'express']), routeId })
        .extend(extra),
      z
        .object({ ...trip.shape, kind: passKind, routeId, termMonths, purpose })
        .extend(extra),
      z
        .object({
          ...trip.shape,
          kind: z.literal('discount'),
          productId: packId,
        })
        .extend(extra),
    ])
    .check(childrenFitParty as z.core.$ZodCheck<unknown>);

export const selection = selectionWith({});
export type Selection = z.infer<typeof selection>;
export type PassSelection = Extract<Selection, { kind: PassKind }>;
