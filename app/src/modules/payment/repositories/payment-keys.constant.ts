import { ON_SALE } from '../../../core/core-keys.constant';

export const paymentKeys = {
  cards: ['cards'],
  // The tariff, and what a replaced pass returns, depend on the day of purchase.
  quote: (today: string, request: object) => [ON_SALE, 'quote', today, request],
  orderQuotes: (today: string, checkout: object) => [
    ON_SALE,
    'quote',
    today,
    'order',
    checkout,
  ],
};
