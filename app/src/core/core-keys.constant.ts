/** Every key of what can be bought, and at what price, starts with this. One invalidation then reaches them in all modules. */
export const ON_SALE = 'onSale';

export const coreKeys = {
  network: ['network'],
  allStations: ['network', 'stations'],
  stationSearch: (query: object) => [ON_SALE, 'stations', query],
  pushPermission: ['pushPermission'],
} as const;
