import type { SavedCard } from '@railticket/contract';

export const cardName = ({ brand, last4 }: SavedCard) =>
  `${brand} •••• ${last4}`;
