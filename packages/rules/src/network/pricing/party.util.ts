import type { Breakdown, Selection } from '@railticket/contract';

export interface QuoteContext {
  today: string;
  /** The owner's. Without it, no age is checked. */
  holderBirthDate?: string;
}

export function partyPrice(
  { travellers, childCount }: Pick<Selection, 'travellers' | 'childCount'>,
  each: Pick<Breakdown, 'parts' | 'adultYen' | 'childYen'>,
) {
  const { parts, adultYen, childYen } = each;
  const adults = travellers - childCount;
  const breakdown = { parts, adults, adultYen, children: childCount, childYen };
  return {
    priceYen: adults * adultYen + childCount * (childYen ?? 0),
    breakdown,
  };
}
