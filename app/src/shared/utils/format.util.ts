const withCommas = (digits: string) => digits.replace(/\B(?=(\d{3})+$)/g, ',');

export const formatYen = (yen: number) =>
  `${yen < 0 ? '−' : ''}¥${withCommas(String(Math.abs(yen)))}`;

/** With a space that never wraps. */
export const formatKm = (km: number) => `${km.toFixed(1)}\u00a0km`;
