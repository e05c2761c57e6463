const withCommas = (digits: string) => digits.replace(/\B(?=(\d{3})+$)/g, ',');

export const formatYen = (yen: number) =>
  `${yen < 0 ? '−' : ''}¥${withCommas(String(Math.abs(yen)))}`;

export const formatKm = (km: number) => `${km.toFixed(1)} km`;
