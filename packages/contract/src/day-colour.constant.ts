/** The colours of the day. Signed tickets name them by index, so only append. */
export const DAY_COLOURS = [
  { id: 'red', name: '赤', nameEn: 'Red' },
  { id: 'orange', name: 'オレンジ', nameEn: 'Orange' },
  { id: 'yellow', name: '黄', nameEn: 'Yellow' },
  { id: 'green', name: '緑', nameEn: 'Green' },
  { id: 'sky', name: '水色', nameEn: 'Sky blue' },
  { id: 'blue', name: '青', nameEn: 'Blue' },
  { id: 'purple', name: '紫', nameEn: 'Purple' },
  { id: 'pink', name: 'ピンク', nameEn: 'Pink' },
] as const;

export type DayColour = (typeof DAY_COLOURS)[number];
