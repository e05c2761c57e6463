import { formatKm, formatYen } from './format.util';

it('writes yen in thousands, with a real minus sign', () => {
  expect([0, 990, 1410, 1_234_560, -220].map(formatYen)).toEqual([
    '¥0',
    '¥990',
    '¥1,410',
    '¥1,234,560',
    '−¥220',
  ]);
});

it('keeps a distance and its unit on one line', () => {
  expect(formatKm(100)).toBe('100.0\u00a0km');
});
