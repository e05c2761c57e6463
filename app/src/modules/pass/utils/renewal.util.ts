import type { PassSelection, RefusalCode, Renewal } from '@railticket/contract';
import type { PassWishes } from '../../../shared/routes/pass-routes.type';
import { levelOf } from './pass-choice.util';

/** Any other refusal is about the section or its route. */
const KEEPS_ROUTE: RefusalCode[] = [
  'passLimitExceeded',
  'holderNotChild',
  'schoolLevelMismatch',
  'noPrice',
];

export const needsNewRoute = ({ refusal }: Renewal) =>
  refusal !== undefined && !KEEPS_ROUTE.includes(refusal.code);

export const isOnSale = ({ quote, refusal }: Renewal) =>
  quote !== undefined || refusal !== undefined;

/** Nothing is left to choose, so only the payment remains. */
export const isUnchanged = ({ quote, asksSchoolLevel }: Renewal) =>
  quote !== undefined && !asksSchoolLevel;

/** The choices of a pass that still hold for the next one. */
export function wishesOf(
  { kind, termMonths, purpose, childCount }: PassSelection,
  { refusal, asksSchoolLevel }: Renewal,
): PassWishes {
  const grownUp = refusal?.code === 'holderNotChild';
  const traveller = childCount > 0 && !grownUp ? 'child' : 'adult';
  const level =
    asksSchoolLevel || grownUp ? undefined : levelOf(purpose, traveller);
  const use = purpose === 'work' ? 'work' : 'school';
  return { kind, termMonths, use, traveller, level, enrolledAt: level };
}
