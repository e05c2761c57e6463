export const paymentKeys = {
  cards: ['cards'],
  // The tariff, and what a replaced pass returns, depend on the day of purchase.
  quote: (today: string, request: object) => ['quote', today, request],
  orderQuotes: (today: string, checkout: object) => [
    'quote',
    today,
    'order',
    checkout,
  ],
};
