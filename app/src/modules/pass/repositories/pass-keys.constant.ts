export interface PassWish {
  validFrom: string;
  ownerUserId?: string;
  replacesTicketId?: string;
}

const allRenewals = ['renewals'] as const;

export const passKeys = {
  offers: (routeId: string | undefined, wish: PassWish) =>
    ['passOffers', routeId, wish] as const,
  allRenewals,
  renewals: (today: string, passIds: string[]) =>
    [...allRenewals, today, passIds] as const,
};
