export const paymentKeys = {
  cards: ['cards'],
  quote: (request: object) => ['quote', request],
  orderQuotes: (checkout: object) => ['quote', 'order', checkout],
};
