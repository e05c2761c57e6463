/** Not `toLocaleString`, whose first call loads locale data and slows every command. */
export const yenText = (yen: number) =>
  `¥${String(yen).replace(/\B(?=(\d{3})+$)/g, ',')}`;
