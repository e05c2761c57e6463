export type SectionEnd = 'origin' | 'dest';

/** The choices of a purchase are in its draft. */
export type PurchaseRoutes = {
  BuySection: undefined;
  StationPicker: { end: SectionEnd; otherEndId?: string };
  BuyProduct: undefined;
  DiscountSearch: undefined;
  DiscountTrip: undefined;
};
