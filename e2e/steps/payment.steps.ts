export const TEST_CARDS = {
  ok: '4242 4242 4242 4242',
  decline: '4000 0000 0000 0002',
  lostReply: '4000 0000 0000 0119',
  approval: '4000 0000 0000 3220',
};

export const payButton = (page, t) =>
  page.getByRole('button', { name: t('payment.pay'), exact: true });

export async function typeCard(page, t, number = TEST_CARDS.ok) {
  await page.getByLabel(t('payment.cardNumber')).fill(number);
  await page.getByLabel(t('payment.expiry'), { exact: true }).fill('12/99');
  await page.getByLabel(t('payment.cvc')).fill('123');
}

/** For a rider with no saved card, whose Payment screen opens on the card form. */
export async function payByCard(page, t, number = TEST_CARDS.ok) {
  await typeCard(page, t, number);
  await payButton(page, t).click();
}

export const payBySavedCard = (page, t) => payButton(page, t).click();
