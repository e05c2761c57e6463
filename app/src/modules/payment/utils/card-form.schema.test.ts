import { noteServerTime } from '../../../core/clock.service';
import { openStore } from '../../../store/store';
import { cardForm } from './card-form.schema';

const GOOD = { number: '4242424242424242', expiry: '0430', cvc: '123' };
const faultOf = (typed: object) =>
  cardForm.safeParse({ ...GOOD, ...typed }).error?.issues[0]?.message;

beforeAll(() => {
  openStore();
  noteServerTime(Date.parse('2030-04-15T03:00:00Z'), Date.now());
});

it.each([
  { number: '4242 4242 4242 4242' },
  { number: '４２４２　４２４２ー４２４２－４２４２' },
  { expiry: '4/30' },
  { expiry: '430' },
  { expiry: '04 / 2030' },
  { expiry: '０４／３０' },
  { cvc: ' １２３ ' },
])('reads %j like the clean form', typed => {
  expect(cardForm.parse({ ...GOOD, ...typed })).toEqual({
    number: '4242424242424242',
    expiryMonth: 4,
    expiryYear: 2030,
    cvc: '123',
  });
});

it.each([
  ['1230', 12],
  ['131', 1],
  ['1/2031', 1],
  ['122031', 12],
])('reads the month of %s as %i', (expiry, month) => {
  expect(cardForm.parse({ ...GOOD, expiry }).expiryMonth).toBe(month);
});

it.each([
  [{ number: '4242424242424241' }, 'cardNumberInvalid'],
  [{ number: '42' }, 'cardNumberInvalid'],
  [{ number: ' ' }, 'required'],
  [{ expiry: '13/30' }, 'expiryInvalid'],
  [{ expiry: '03/30' }, 'cardExpired'],
  [{ cvc: '12' }, 'cvcInvalid'],
])('refuses %j as %s', (typed, fault) => {
  expect(faultOf(typed)).toBe(fault);
});
