import type { Page } from '@playwright/test';
import { getMyStations, setMyStations } from '@railticket/contract';
import {
  expect,
  expectAccessible,
  expectTextFits,
  goOffline,
  test,
} from './support';

const STATIONS = {
  marugame: { ja: '丸亀', en: 'Marugame' },
  takamatsu: { ja: '高松', en: 'Takamatsu' },
  kojima: { ja: '児島', en: 'Kojima' },
  nahari: { ja: '奈半利', en: 'Nahari' },
  sakaide: { ja: '坂出', en: 'Sakaide' },
};
const TIME = /^\d\d:\d\d$/;
/** A Tuesday, 08:03 on the railway's clock. */
const MORNING = '2030-04-01T23:03:00Z';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });
const cardNames = (page: Page) =>
  page
    .getByRole('group')
    .evaluateAll(cards => cards.map(card => card.ariaLabel));

test('acceptance 12: the sixth station is refused with "maximum 5"', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await openApp(rider);
  await page.getByRole('tab', { name: t('common.tabs.MyStation') }).click();
  await expect(page.getByText(t('station.emptyTitle'))).toBeVisible();

  const five = Object.entries(STATIONS);
  for (const [id, names] of five) {
    await button(page, t('station.add')).click();
    await page.getByRole('textbox').fill(names[language]);
    await page.getByTestId(`station-${id}`).click();
    await expect(
      page.getByRole('group', { name: names[language] }),
    ).toBeVisible();
  }
  await button(page, t('station.add')).click();

  await expect(page.getByRole('alert')).toContainText(
    language === 'en' ? 'maximum 5' : '最大5駅',
  );
  await expect(page.getByRole('alert')).toBeInViewport();
  expect(await cardNames(page)).toEqual(
    five.map(([, names]) => names[language]),
  );
  expect((await rider.call(getMyStations)).stationIds).toEqual(
    five.map(([id]) => id),
  );
  await expectAccessible(page);
  await expectTextFits(page);
});

test('stations are reordered and removed, and a failed save changes nothing @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await rider.call(setMyStations, {
    body: { stationIds: ['marugame', 'takamatsu', 'nahari'] },
  });
  const saved = async () => (await rider.call(getMyStations)).stationIds;
  await openApp(rider);
  await page.getByRole('tab', { name: t('common.tabs.MyStation') }).click();
  await button(page, t('station.edit')).click();
  await expectAccessible(page);
  await expectTextFits(page);

  await server.guest.send('POST', '/_test/faults', {
    path: '/my-stations',
    mode: 'slow',
    delayMs: 500,
  });
  await button(page, 'Move Nahari up').click();
  await button(page, 'Move Nahari up').click();
  await button(page, 'Remove Marugame').click();
  await expect.poll(saved).toEqual(['nahari', 'takamatsu']);

  await server.guest.send('POST', '/_test/faults', {
    path: '/my-stations',
    mode: 'fail',
  });
  await button(page, 'Remove Nahari').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, t('station.done')).click();
  await expect.poll(() => cardNames(page)).toEqual(['Nahari', 'Takamatsu']);
});

test('a station shows its trains, and its saved timetable offline', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  await server.setClock(MORNING);
  const rider = await server.signUp();
  await rider.call(setMyStations, { body: { stationIds: ['marugame'] } });
  const name = STATIONS.marugame[language];
  const card = page.getByRole('group', { name });
  const unavailable = shown(page, t('station.liveUnavailable'));
  const openTab = () =>
    page.getByRole('tab', { name: t('common.tabs.MyStation') }).click();

  await openApp(rider);
  await expect(page.getByRole('button', { name }).getByText(TIME)).toHaveCount(
    2,
  );
  await openTab();
  await expect(card.getByText(TIME)).toHaveCount(4);
  await expect(card.getByText(t('station.sample'))).toBeVisible();
  await expect(
    card.getByRole('img', { name: language === 'en' ? 'Local for' : '普通' }),
  ).toBeVisible();
  await expect(unavailable).toHaveCount(0);
  const times = await card.getByText(TIME).allTextContents();

  await goOffline(page);
  await page.reload();
  await openTab();
  await expect(card.getByText(t('station.liveUnavailable'))).toBeVisible();
  await expect(card.getByText(TIME)).toHaveText(times);
  await expect(card.getByRole('img')).toHaveCount(0);

  await button(page, t('station.timetableOf', { station: name })).click();
  await expect(
    page.getByRole('radio', { name: t('station.today') }),
  ).toBeChecked();
  await expect(shown(page, TIME).first()).toHaveText(/^08:/);
  await expectAccessible(page);
  await expectTextFits(page);
  await button(page, t('station.earlier')).click();
  await expect(shown(page, /^06:\d\d$/).first()).toBeVisible();

  await page.context().setOffline(false);
  await expect(unavailable).toHaveCount(0);
});

test('failing positions leave the timetable, with a note @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await rider.call(setMyStations, { body: { stationIds: ['marugame'] } });
  await server.guest.send('POST', '/_test/faults', {
    path: '/stations/marugame/positions',
    mode: 'fail',
    times: 10,
  });
  await openApp(rider);
  const card = page.getByRole('button', { name: 'Marugame' });
  await expect(card.getByText(/live positions unavailable/i)).toBeVisible();
  await expect(card.getByText(t('station.sample'))).toBeVisible();
  await expect(card.getByText(TIME)).toHaveCount(2);
});
