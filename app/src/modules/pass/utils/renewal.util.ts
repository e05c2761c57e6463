import type { PassSelection, RefusalCode, Renewal } from '@railticket/contract';
import { schoolLevelOf } from '@railticket/rules';
import type { PassWishes } from '../../draft/store/draft.slice';

/** Any other refusal is about the section or its route. */
const KEEPS_ROUTE: RefusalCode[] = [
  'passLimitExceeded',
  'holderNotChild',
  'holderIsChild',
  'schoolLevelMismatch',
  'passOverlaps',
  'noPrice',
];

export const needsNewRoute = ({ refusal }: Renewal) =>
  refusal !== undefined && !KEEPS_ROUTE.includes(refusal.code);

export const isOnSale = ({ quote, refusal }: Renewal) =>
  quote !== undefined || refusal !== undefined;

/** The price of the next pass, where nothing is left to choose. */
export const readyQuote = ({ quote, asksSchoolLevel }: Renewal) =>
  asksSchoolLevel ? undefined : quote;

/** The choices of a pass, as the start of those for the one that follows or replaces it. */
export function wishesOf(selection: PassSelection): PassWishes {
  const level = schoolLevelOf(selection);
  return {
    kind: selection.kind,
    termMonths: selection.termMonths,
    use: level ? 'school' : 'work',
    level,
    enrolledAt: level,
    holderSettled: true,
  };
}
