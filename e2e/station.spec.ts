import type { Page } from '@playwright/test';
import {
  getMyStations,
  listDepartures,
  setMyStations,
} from '@railticket/contract';
import { openTab } from './steps/account.steps';
import { press } from './steps/locators';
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
  await openTab(page, t, 'MyStation');
  await expect(page.getByText(t('station.emptyTitle'))).toBeVisible();
  await expectTextFits(page);

  const five = Object.entries(STATIONS);
  for (const [id, names] of five) {
    await press(page, t('station.add'));
    await page.getByRole('textbox').fill(names[language]);
    if (id === 'kojima') {
      await expect(page.getByTestId(`station-${id}`)).toBeVisible();
      await expectAccessible(page);
      await expectTextFits(page);
    }
    await page.getByTestId(`station-${id}`).click();
    await expect(
      page.getByRole('group', { name: names[language] }),
    ).toBeVisible();
  }
  await press(page, t('station.add'));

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
  await openTab(page, t, 'MyStation');
  await press(page, t('station.edit'));
  await expectAccessible(page);
  await expectTextFits(page);

  await server.addFault({
    path: '/my-stations',
    mode: 'slow',
    delayMs: 500,
  });
  await press(page, 'Move Nahari up');
  await press(page, 'Move Nahari up');
  await press(page, 'Remove Marugame');
  await expect.poll(saved).toEqual(['nahari', 'takamatsu']);

  await server.addFault({
    path: '/my-stations',
    mode: 'fail',
  });
  await press(page, 'Remove Nahari');
  await expect(page.getByRole('alert')).toBeVisible();
  await press(page, t('station.done'));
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

  await openApp(rider);
  await expect(page.getByRole('button', { name }).getByText(TIME)).toHaveCount(
    2,
  );
  await openTab(page, t, 'MyStation');
  await expect(card.getByText(TIME)).toHaveCount(4);
  await expect(card.getByText(t('station.sample'))).toBeVisible();
  await expect(
    card.getByRole('img', { name: language === 'en' ? 'Local for' : '普通' }),
  ).toBeVisible();
  await expect(unavailable).toHaveCount(0);
  const times = await card.getByText(TIME).allTextContents();

  await goOffline(page);
  await page.reload();
  await openTab(page, t, 'MyStation');
  await expect(card.getByText(t('station.liveUnavailable'))).toBeVisible();
  await expect(card.getByText(TIME)).toHaveText(times);
  await expect(card.getByRole('img')).toHaveCount(0);

  await press(page, t('station.timetableOf', { station: name }));
  await expect(
    page.getByRole('radio', { name: t('station.today') }),
  ).toBeChecked();
  await expect(shown(page, TIME).first()).toHaveText(/^08:/);
  await expectAccessible(page);
  await expectTextFits(page);
  await press(page, t('station.earlier'));
  await expect(shown(page, /^06:\d\d$/).first()).toBeVisible();

  await page.context().setOffline(false);
  await expect(unavailable).toHaveCount(0);
});

test('failing positions leave the timetable, and a station without one says so @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await rider.call(setMyStations, {
    body: { stationIds: ['marugame', 'nahari'] },
  });
  await page.route('**/nahari/departures?*', route =>
    route.fulfill({
      status: 404,
      json: { error: { code: 'notFound', message: '' } },
    }),
  );
  await server.addFault({
    path: '/stations/marugame/positions',
    mode: 'fail',
    times: 10,
  });
  await openApp(rider);
  const card = page.getByRole('button', { name: 'Marugame' });
  await expect(card.getByText(/live positions unavailable/i)).toBeVisible();
  await expect(card.getByText(t('station.sample'))).toBeVisible();
  await expect(card.getByText(TIME)).toHaveCount(2);

  await shown(page, t('station.unpublished')).click();
  await expect(page.getByRole('heading', { name: 'Timetable' })).toBeVisible();
  await expect(shown(page, t('station.unpublished'))).toBeVisible();
});

test('a late train that was due before midnight stays until it leaves @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const fivePastMidnight = Date.parse('2030-04-02T00:05:00+09:00');
  await server.setClock(fivePastMidnight);
  const rider = await server.signUp();
  await rider.call(setMyStations, { body: { stationIds: ['marugame'] } });
  const { departures } = await rider.call(listDepartures, {
    params: { id: 'marugame' },
    query: { date: '2030-04-01' },
  });
  const { tripId, departsAt, time } = departures.at(-1)!;
  const delayMin = (fivePastMidnight - Date.parse(departsAt)) / 60_000 + 1;
  const changes = [{ tripId, departsAt, delayMin, cancelled: false }];
  await page.route('**/positions', route =>
    route.fulfill({
      json: { live: true, sample: true, positions: [], changes },
    }),
  );

  await openApp(rider);
  const card = page.getByRole('button', { name: '丸亀' });
  await expect(card.getByText(TIME).first()).toHaveText(time);
  await expect(card).toContainText(t('station.late', { minutes: delayMin }));
  await expect(card).not.toContainText(t('station.tomorrow'));
});

test('Home says when the stations cannot be loaded, and tries again @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await rider.call(setMyStations, { body: { stationIds: ['marugame'] } });
  await server.addFault({ path: setMyStations.path, mode: 'fail' });
  await openApp(rider);
  await expect(shown(page, t('common.loadFailed'))).toBeVisible();
  await press(page, t('common.retry'));
  await expect(page.getByRole('button', { name: 'Marugame' })).toBeVisible();
});
