import { appended } from '../short-list.util';
import type { Span } from '../network.type';
import type { Settings } from '../pack.type';

/** One company's distance on a ride, and what it gets of one adult's price. */
export interface CompanyPart {
  company: string;
  tenths: number;
  yen: number;
}

type Measure = (span: Span) => number;

/** `parts` with a span's distance added to its company's. */
export function countSpan(parts: CompanyPart[], span: Span, measure: Measure) {
  const { company } = span.from.line;
  for (const part of parts) {
    if (part.company === company) {
      part.tenths += measure(span);
      return parts;
    }
  }
  return appended(parts, { company, tenths: measure(span), yen: 0 });
}

/** In the order in which the ride meets them, with no yen yet. */
export const companiesOn = (spans: readonly Span[], measure: Measure) =>
  spans.reduce<CompanyPart[]>(
    (parts, span) => countSpan(parts, span, measure),
    [],
  );

const isOperator = ({ company }: CompanyPart) => company === 'main';

/** The operator, then the longest ride, then the key: the same from either end. */
const byClaim = (a: CompanyPart, b: CompanyPart) =>
  Number(isOperator(b)) - Number(isOperator(a)) ||
  b.tenths - a.tenths ||
  (a.company < b.company ? -1 : 1);

/** Gives each part its yen by distance, rounded down. The odd yen go to the first in line. */
export function divideByDistance(parts: CompanyPart[], yen: number) {
  const total = parts.reduce((sum, part) => sum + part.tenths, 0);
  let left = yen;
  let first: CompanyPart | undefined;
  for (const part of parts) {
    part.yen = Math.floor((yen * part.tenths) / (total || 1));
    left -= part.yen;
    first = first && byClaim(first, part) < 0 ? first : part;
  }
  if (first) {
    first.yen += left;
  }
}

/** Divides a price that states the partners' share, which several partners split by distance. */
export function divideStated(
  parts: CompanyPart[],
  { adultYen, partnerYen }: { adultYen: number; partnerYen: number },
  { operators }: Settings,
) {
  const all = [...parts];
  if (!all.some(isOperator)) {
    all.unshift({ company: 'main', tenths: 0, yen: 0 });
  }
  // A share that is stated is paid, also where no partner's track is ridden.
  const firstPartner = Object.keys(operators).find(key => key !== 'main');
  if (partnerYen > 0 && firstPartner && all.every(isOperator)) {
    all.push({ company: firstPartner, tenths: 0, yen: 0 });
  }
  const partners = all.filter(part => !isOperator(part));
  divideByDistance(partners, partnerYen);
  const paid = partners.length > 0 ? partnerYen : 0;
  divideByDistance(all.filter(isOperator), adultYen - paid);
  return all;
}
