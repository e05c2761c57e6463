import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { listTickets, payTicket } from '@railticket/contract';
import { SAMPLE_NETWORK_DIR } from '../server/src/core/paths';
import { orderTicket } from '../server/test/support/buy-ticket';
import { chooseLevel, option, passCards, term } from './steps/pass.steps';
import { payByCard, payBySavedCard } from './steps/payment.steps';
import { goNext, press, runningPrice, shownById } from './steps/purchase.steps';
import {
  MORNING,
  comeToFront,
  daysLater,
  face,
  shownText,
} from './steps/ticket.steps';
import {
  buyTicket,
  expect,
  expectAccessible,
  expectTextFits,
  goOffline,
  serveApp,
  test,
} from './support';

const PASS = {
  from: '高松',
  to: '坂出',
  kind: 'commuter',
  termMonths: 3,
  purpose: 'work',
} as const;

test('Renew appears once the next pass is on sale, and takes two taps with a saved card', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await server.setClock(MORNING);
  const rider = await server.signUp();
  const { id } = await orderTicket(rider, PASS);
  await rider.call(payTicket, {
    params: { id },
    body: { method: 'card', cardToken: 'tok_ok', saveCard: true },
  });
  await server.setClock(daysLater(60));
  await openApp(rider);
  const renew = page.getByRole('button', {
    name: t('pass.renewal.renew'),
    exact: true,
  });
  await expect(passCards(page)).toContainText(
    t('pass.daysLeft', { count: 30 }),
  );
  await page.waitForLoadState('networkidle');
  await expect(renew).toHaveCount(0);

  await server.setClock(daysLater(61));
  await comeToFront(page);
  await expect(renew).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);
  await renew.click();
  await payBySavedCard(page, t);

  await expect(face(page)).toContainText('2030年9月30日');
  const { tickets } = await rider.call(listTickets, { query: {} });
  expect(tickets[0]).toMatchObject({
    status: 'active',
    validFrom: '2030-07-01',
    priceYen: 46_840,
  });
  await press(page, t('common.close'));
  await expect(passCards(page)).toHaveCount(1);
  await expect(passCards(page)).toContainText(/30 Sep 2030|2030年9月30日/);
  await expect(renew).toHaveCount(0);
});

test('the days left show offline, and Renew stays for 30 days after the end @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await server.setClock(MORNING);
  const rider = await server.signUp();
  await buyTicket(rider, { ...PASS, termMonths: 1 });
  await server.setClock(daysLater(29));
  await openApp(rider);
  const renew = page.getByRole('button', {
    name: t('pass.renewal.renew'),
    exact: true,
  });
  await expect(passCards(page)).toContainText(t('pass.lastDay'));
  await goOffline(page);
  await page.reload();
  await expect(passCards(page)).toContainText(t('pass.lastDay'));
  await expect(renew).toBeDisabled();

  await server.setClock(daysLater(59));
  await page.context().setOffline(false);
  await expect(passCards(page)).toContainText(t('pass.ended'));
  await renew.click();
  await expect(page.getByText('Thu 30 May – Sat 29 Jun')).toBeVisible();

  await server.setClock(daysLater(60));
  await page.reload();
  await expect(shownText(page, t('ticket.home.empty'))).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(passCards(page)).toHaveCount(0);
});

test('when the renewals cannot be loaded, Renew opens a screen that tries again @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await server.setClock(MORNING);
  const rider = await server.signUp();
  await buyTicket(rider, PASS);
  await server.setClock(daysLater(80));
  await page.route('**/renewals', route => route.abort());
  await openApp(rider);
  await press(page, t('pass.renewal.renew'));
  await expect(shownText(page, t('common.loadFailed'))).toBeVisible();
  await page.unroute('**/renewals');
  await press(page, t('common.retry'));

  await expect(runningPrice(page)).toHaveText('¥46,840');
  await expectAccessible(page);
  await expectTextFits(page);
  await press(page, t('pass.renewal.change'));
  await term(page, 6).click();
  await goNext(page, t);
  await expect(page.getByText('7月1日(月)〜12月31日(火)')).toBeVisible();
});

test('a new school year asks the level again, and a child who has left primary school needs an adult pass @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await server.setClock('2030-03-01T00:00:00Z');
  const parent = await server.signUp({ birthDate: '2005-01-01' });
  const child = await server.signUp({
    nameKanji: '山田 さくら',
    birthDate: '2017-05-05',
  });
  await server.link(parent, child);
  await buyTicket(parent, { ...PASS, termMonths: 1, purpose: 'university' });
  await buyTicket(parent, {
    ...PASS,
    termMonths: 1,
    purpose: 'junior',
    childCount: 1,
    ownerUserId: child.user.id,
  });
  await server.setClock('2030-03-25T00:00:00Z');
  await openApp(parent);
  const [own, childs] = [passCards(page).first(), passCards(page).last()];
  const chosenLevel = page
    .getByRole('radiogroup', { name: t('pass.level') })
    .getByRole('radio', { checked: true });
  const renew = { name: t('pass.renewal.renew'), exact: true };

  await expect(own).toContainText(t('pass.renewal.newSchoolYear'));
  await own.getByRole('button', renew).click();
  await expect(option(page, t('pass.uses.school'))).toBeChecked();
  await expect(chosenLevel).toHaveCount(0);
  await press(page, t('common.back'));

  await expect(childs).toContainText(
    t('pass.forRider', { name: '山田 さくら' }),
  );
  await expect(childs).toContainText(t('pass.renewal.noLongerChild'));
  await expect(
    childs.getByRole('button', { name: t('pass.show') }),
  ).toHaveCount(0);
  await childs.getByRole('button', renew).click();
  await expect(option(page, t('common.adult'))).toBeChecked();
  await expect(chosenLevel).toHaveCount(0);
  await chooseLevel(page, t, 'junior');
  await goNext(page, t);
  await payByCard(page, t);

  await expect(
    shownText(page, t('payment.sentTo', { name: '山田 さくら' })),
  ).toBeVisible();
  const { tickets } = await child.call(listTickets, { query: {} });
  expect(tickets[0]).toMatchObject({
    validFrom: '2030-04-01',
    childCount: 0,
    priceYen: 6080,
  });
});

test('after the pack changes, Renew says what no longer holds and opens the choices @en', async ({
  page,
  t,
  server: replaced,
  openApp,
}, testInfo) => {
  await replaced.kill();
  const pack = testInfo.outputPath('pack');
  await cp(SAMPLE_NETWORK_DIR, pack, { recursive: true });
  const serve = () =>
    serveApp([
      '--database',
      testInfo.outputPath('passes.db'),
      '--port',
      new URL(replaced.url).port,
      '--network',
      pack,
    ]);
  let server = await serve();
  try {
    await server.setClock(MORNING);
    const rider = await server.signUp();
    await buyTicket(rider, PASS);
    await buyTicket(rider, {
      ...PASS,
      from: '松山',
      to: '宇和島',
      kind: 'commuterPlus',
    });
    await server.kill();

    const settings = JSON.parse(
      await readFile(join(pack, 'network.json'), 'utf8'),
    );
    settings.passLimitKm.commuter = 20;
    await writeFile(join(pack, 'network.json'), JSON.stringify(settings));
    await writeFile(
      join(pack, 'barred_routes.csv'),
      'via_station_ids,note\nuchiko,closed\n',
    );
    server = await serve();
    await server.setClock(daysLater(80));
    await openApp(rider);
    const renew = { name: t('pass.renewal.renew'), exact: true };

    const tooLong = passCards(page).filter({ hasText: 'Sakaide' });
    await expect(tooLong).toContainText(
      'This route is 21.3 km, over the 20 km limit',
    );
    await tooLong.getByRole('button', renew).click();
    await page
      .getByRole('button', { name: t('pass.kinds.commuterPlus') })
      .click();
    await expect(runningPrice(page)).toHaveText('¥42,150');
    await press(page, t('common.back'));

    const barred = passCards(page).filter({ hasText: 'Uwajima' });
    await expect(barred).toContainText(t('errors.routeNotAllowed'));
    await barred.getByRole('button', renew).click();
    await goNext(page, t);
    await expect(shownById(page, 'pass-route')).toContainText('103.2 km');
    await expect(term(page, 3)).toBeChecked();
    await expect(term(page, 3)).toContainText('30 Sep 2030');
  } finally {
    await server.kill('SIGKILL');
  }
});
