import { wrapText } from './wrap-text.util';

const upTo = (most: number) => (line: string) =>
  [...line.replace(/\p{M}/gu, '')].length <= most;

it.each([
  ['Kōchi to Tosa-Yamada', 12, ['Kōchi to', 'Tosa-Yamada']],
  ['Wolfeschlegelstein', 8, ['Wolfesch', 'legelste', 'in']],
  ['髙﨑𠮷𠮷子', 3, ['髙﨑𠮷', '𠮷子']],
  ['山葛\u{e0100}城', 2, ['山葛\u{e0100}', '城']],
])('wraps %s', (text, most, lines) => {
  expect(wrapText(text, upTo(most))).toEqual(lines);
});
