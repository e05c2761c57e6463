import { t } from './phone.steps';
import {
  allById,
  button,
  byId,
  eventually,
  expectText,
  expectTexts,
  fill,
  press,
  pressId,
  tap,
  textOf,
} from './screen.steps';

type End = 'origin' | 'dest';

export const nextButton = () => button(t('common.next'));
export const goNext = () => tap(nextButton);
export const goBack = () => press(t('common.back'));
export const goToPayment = () => press(t('purchase.recipient.toPayment'));
export const expectPrice = (price: string) =>
  expectTexts('running-price', [price]);

export const typeSearch = (text: string) =>
  fill(t('purchase.search.label'), text);

/** On Buy: section. A station's `name` is in the app's language. */
export async function searchStation(end: End, name: string) {
  await pressId(`section-${end}`);
  await typeSearch(name);
}

export async function pickStation(end: End, name: string) {
  await searchStation(end, name);
  await tap(() =>
    allById(/^station-/).find(row => textOf(row).startsWith(name)),
  );
  await expectText(`section-${end}`, name);
}

/** From Home to a filled-in Buy: section. */
export async function startSection(
  entry: 'buyTicket' | 'buyPass',
  from: string,
  to: string,
) {
  await press(t(`home.${entry}`));
  await pickStation('origin', from);
  await pickStation('dest', to);
}

/** `index` counts from the shortest. */
export const chooseRoute = (index: number) =>
  tap(() => allById('route')[index]);

const startBuying =
  (entry: 'buyTicket' | 'buyPass') => async (from: string, to: string) => {
    await startSection(entry, from, to);
    await chooseRoute(0);
    await goNext();
  };
export const startTicket = startBuying('buyTicket');
export const startPass = startBuying('buyPass');

export async function chooseDate(date: string, fieldId = 'date-field') {
  await pressId(fieldId);
  await pressId(`day-${date}`);
}

export async function addTravellers(group: 'adults' | 'children', count = 1) {
  for (let added = 0; added < count; added += 1) {
    await press(t(`purchase.party.${group}.more`));
  }
}

export async function typeCard() {
  await fill(t('payment.cardNumber'), '4242 4242 4242 4242');
  await fill(t('payment.expiry'), '12/99');
  await fill(t('payment.cvc'), '123');
}

export const payButton = () => button(t('payment.pay'));
export const pay = () => tap(payButton);

export async function payByNewCard() {
  await typeCard();
  await pay();
}

/** From a chosen product to its purchase with a new card. */
export async function checkOut() {
  await goNext();
  await goToPayment();
  await payByNewCard();
}

export const expectBought = () => eventually(() => byId('bought'));
