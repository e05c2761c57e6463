export type PurchaseRoutes = {
  BuySection: { forPass?: boolean } | undefined;
  BuyProduct: { routeId: string; validFrom: string };
  DiscountSearch: undefined;
};
