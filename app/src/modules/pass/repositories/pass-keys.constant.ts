import { ON_SALE } from '../../../core/core-keys.constant';

export interface PassWish {
  validFrom: string;
  ownerUserId?: string;
  replacesTicketId?: string;
}

export const passKeys = {
  offers: (routeId: string | undefined, wish: PassWish) =>
    [ON_SALE, 'passOffers', routeId, wish] as const,
  renewals: (today: string, passIds: string[]) =>
    [ON_SALE, 'renewals', today, passIds] as const,
};
