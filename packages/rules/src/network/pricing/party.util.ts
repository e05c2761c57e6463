import type { Breakdown, Selection } from '@railticket/contract';

export interface QuoteContext {
  today: string;
  /** The owner's. Without it, no age is checked. */
  holderBirthDate?: string;
}

export function partyPrice(
  { travellers, childCount }: Pick<Selection, 'travellers' | 'childCount'>,
  each: Pick<Breakdown, 'parts' | 'pairFare' | 'adultYen' | 'childYen'>,
) {
  const { parts, pairFare, adultYen, childYen } = each;
  const adults = travellers - childCount;
  const breakdown = {
    parts,
    pairFare,
    adults,
    adultYen,
    children: childCount,
    childYen,
  };
  return {
    priceYen: adults * adultYen + childCount * (childYen ?? 0),
    breakdown,
  };
}
