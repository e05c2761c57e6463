import { createInvite, listLinks, unlink } from '@railticket/contract';
import { MORNING, daysLater } from '../server/test/support/rider-story';
import { openSetting } from './steps/account.steps';
import { button, press, shownById } from './steps/locators';
import { payByCard } from './steps/payment.steps';
import {
  chooseRider,
  chooseRoute,
  chooseSection,
  goNext,
  goToPayment,
} from './steps/purchase.steps';
import {
  cards,
  comeToFront,
  face,
  openMyTickets,
  shownText,
} from './steps/ticket.steps';
import { expect, expectPresentable, test } from './support';

const TARO = { nameKanji: '佐藤 太郎', nameKana: 'サトウ タロウ' };

test.beforeEach(({ server }) => server.setClock(MORNING));

test('acceptance 7: A and B link by code, A buys for B, and only B can show the ticket', async ({
  t,
  language,
  server,
  openApp,
}) => {
  const payer = await server.signUp();
  const a = await openApp(payer);
  const b = await openApp(await server.signUp(TARO), { newDevice: true });

  await openSetting(a, t, t('link.title'));
  await press(a, t('link.invite'));
  const code = await shownById(a, 'invite-code').innerText();

  await openSetting(b, t, t('link.title'));
  await b.getByLabel(t('link.code')).fill(` ${code.toLowerCase()} `);
  await press(b, t('link.lookUp'));
  await expect(b.getByRole('dialog')).toContainText(
    `山田 花子ヤマダ ハナコ${payer.user.email}`,
  );
  await expectPresentable(b);
  await press(b, t('link.accept'));
  await expect(shownText(a, TARO.nameKanji)).toBeVisible();
  await expect(shownById(a, 'invite-code')).toHaveCount(0);
  await press(a, t('link.invite'));
  await expect(shownById(a, 'invite-code')).toBeVisible();
  await expectPresentable(a);

  await a.reload();
  await press(a, t('home.buyTicket'));
  await chooseSection(a, t, language, '高知', '奈半利');
  await chooseRoute(a, 0);
  await goNext(a, t);
  await expect(shownById(a, 'product-oneway')).toBeChecked();
  await goNext(a, t);
  await chooseRider(a, TARO.nameKanji);
  await goToPayment(a, t);
  await payByCard(a, t);
  await expect(
    shownText(a, t('payment.sentTo', { name: TARO.nameKanji })),
  ).toBeVisible();

  await press(b, t('common.back'));
  await comeToFront(b);
  await expect(b.getByText(t('ticket.received'))).toBeVisible();
  await openMyTickets(b, t);
  await press(b, t('ticket.show'));
  await expect(face(b)).toContainText('奈半利');

  await press(a, t('payment.finish'));
  await openMyTickets(a, t);
  await expect(cards(a)).toContainText(TARO.nameKanji);
  await expect(a.getByRole('button', { name: t('ticket.show') })).toHaveCount(
    0,
  );
  await press(a, t('ticket.receipt.title'));
  await expect(shownText(a, '¥1,410').first()).toBeVisible();
});

test('an invite can be shared, withdrawn and declined, and ends after 24 hours @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const [rider, other] = [await server.signUp(), await server.signUp(TARO)];
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(rider);
  await openSetting(page, t, t('link.title'));
  const ownCode = shownById(page, 'invite-code');
  async function enter(code: string) {
    await page.getByLabel(t('link.code')).fill(code);
    await press(page, t('link.lookUp'));
  }

  await press(page, t('link.invite'));
  await press(page, t('link.share'));
  await expect(shownText(page, t('link.copied'))).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    t('link.shareMessage', {
      code: await ownCode.innerText(),
      time: '08:10',
      date: 'Tue 2 Apr',
    }),
  );
  // Withdrawn on another device first, which is no failure.
  const [invite] = (await rider.call(listLinks)).links;
  await page.route(`**/links/${invite!.id}`, async route => {
    await rider.call(unlink, { params: { id: invite!.id } });
    await route.continue();
  });
  await press(page, t('link.withdraw'));
  await expect(ownCode).toHaveCount(0);

  await enter('ABC');
  await expect(page.getByRole('alert')).toHaveText(t('fields.codeLength'));
  // As when a keyboard opens over the lower part of the screen.
  await page.setViewportSize({ width: 390, height: 360 });
  await expect(page.getByLabel(t('link.code'))).toBeInViewport({ ratio: 1 });
  await expect(button(page, t('link.lookUp'))).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 390, height: 844 });
  await enter((await other.call(createInvite)).code);
  await press(page, t('link.decline'));
  await expect(shownText(page, t('link.declined'))).toBeVisible();
  expect((await other.call(listLinks)).links).toEqual([]);

  await press(page, t('link.invite'));
  await expect(ownCode).toBeVisible();
  await enter((await other.call(createInvite)).code);
  await expect(page.getByRole('dialog')).toContainText(TARO.nameKanji);
  await server.setClock(daysLater(1.01));
  await press(page, t('link.accept'));
  await expect(shownText(page, t('fields.inviteInvalid'))).toBeVisible();
  await expect(ownCode).toHaveCount(0);
});
