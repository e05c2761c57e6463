import { en } from './en';
import { ja } from './ja';

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[prefix + key, text]]
      : flatten(text, `${prefix}${key}.`),
  );

const placeholdersByKey = (texts: object) =>
  Object.fromEntries(
    flatten(texts)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );

it('has every text in both languages, with the same placeholders', () => {
  expect(placeholdersByKey(ja)).toEqual(placeholdersByKey(en));
});

it.each([
  ['連絡線', /他社線/],
  ['one-way ticket', /fare ticket/i],
])('has no second name for %s', (_, other) => {
  const texts = [...flatten(ja), ...flatten(en)];
  expect(texts.filter(([, text]) => other.test(text))).toEqual([]);
});
