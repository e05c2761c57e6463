import { printableText } from './printable-text.util';

const font = new Set([...'Nguyễn ukasz葛\ufa19'].map(c => c.codePointAt(0)));

it.each([
  ['Nguyễn'.normalize('NFD'), 'Nguyễn', true],
  ['葛\u{e0100}\ufa19', '葛\u{e0100}\ufa19', true],
  ['Łukasz 김😀', '[U+0141]ukasz [U+AE40][U+1F600]', false],
])('prints %s', (text, printed, whole) => {
  expect(printableText(text, code => font.has(code))).toEqual({
    printed,
    whole,
  });
});
