import * as z from 'zod';

// A cell arrives as trimmed text. Each message goes on from the column's name and the cell.

/** Reads a cell with `read`, which gives undefined for what it cannot accept. */
export const cell = <Value>(
  message: string,
  read: (text: string) => Value | undefined,
) =>
  z.transform((text: string, { issues }) => {
    const value = text === '' ? undefined : read(text);
    if (value === undefined) {
      issues.push({ code: 'custom', message, input: text });
      return z.NEVER;
    }
    return value;
  });

export const orEmpty = <Value>(schema: z.ZodType<Value, string>) =>
  z.transform((text: string) => text || null).pipe(schema.nullable());

const plain = (text: string) => text.normalize('NFKC').toLowerCase();

const THOUSANDS = /^[1-9]\d{0,2}([, ']\d{3})+(\.\d+)?$/;
// No exponents: a spreadsheet that shows 1.07E+05 saves just that, and the last digits are lost.
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** A comma before exactly three digits groups thousands; any other is a decimal mark. */
function numberIn(text: string) {
  const digits = THOUSANDS.test(text)
    ? text.replace(/[, ']/g, '')
    : text.replace(',', '.').replace('−', '-');
  return DECIMAL.test(digits) ? Number(digits) : NaN;
}

const within = (value: number, min: number, max: number) =>
  value >= min && value <= max ? value : undefined;

const wholeWithin = (value: number, min: number, max: number) =>
  Number.isInteger(value) ? within(value, min, max) : undefined;

const MAX_KM = 100_000;
const MAX_YEN = 10_000_000;

/** Undefined for a finer figure, though not for a formula's noise such as 3.4000000000000004. */
export function tenthsOf(km: number) {
  const tenths = Math.round(km * 10);
  return Math.abs(km * 10 - tenths) < 1e-6
    ? within(tenths, 0, MAX_KM * 10)
    : undefined;
}

export const tenths = cell(
  `is not a distance from 0 to ${MAX_KM} km with at most one decimal`,
  text => tenthsOf(numberIn(plain(text).replace(/ ?km$/, ''))),
);

const yenFrom = (min: number) =>
  cell(
    `is not whole yen from ${min} to ${MAX_YEN}, written like 1640 or 1,640`,
    text => {
      const amount = plain(text).replace(/^[¥\\] ?| ?円$/g, '');
      // 2.000 is two yen in one country and two thousand in another.
      return /\.\d{3}$/.test(amount)
        ? undefined
        : wholeWithin(numberIn(amount), min, MAX_YEN);
    },
  );

export const yen = yenFrom(1);
export const shareYen = yenFrom(0);

export const wholeNumber = (min: number, max: number) =>
  cell(`is not a whole number from ${min} to ${max}`, text =>
    wholeWithin(numberIn(plain(text)), min, max),
  );

export const degrees = (max: number) =>
  cell(`is not degrees from -${max} to ${max}`, text =>
    within(numberIn(plain(text).replace(',', '.')), -max, max),
  );

export const oneOf = <const Word extends string>(...words: Word[]) =>
  cell(`is not ${words.join(' or ')}`, text =>
    words.find(word => word.toLowerCase() === plain(text)),
  );

// Japanese keyboards offer several circles and crosses that look alike.
const YES = ['true', 'yes', '1', '○', '◯', '〇'];
const NO = ['false', 'no', '0', '×', '✕', '✖', '☓'];

export const flag = cell('is not true or false, or ○ or ×', text => {
  const word = plain(text);
  return YES.includes(word) || (NO.includes(word) ? false : undefined);
});

const MAX_TEXT_LENGTH = 200;

export const text = cell(
  `is longer than ${MAX_TEXT_LENGTH} characters or has a line break, tab or other control character`,
  typed =>
    typed.length > MAX_TEXT_LENGTH || /\p{Cc}/u.test(typed) ? undefined : typed,
);

export const keyword = text.transform(plain);

export const words = z.transform((typed: string) => typed.match(/\S+/g) ?? []);

export const someWords = cell('is empty', typed => [
  ...new Set(typed.split(/\s+/)),
]);
