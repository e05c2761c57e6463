import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { getMyStations, setMyStations } from '@railticket/contract';
import {
  noonFeed,
  realtimeBytes,
  zipFeed,
} from '../server/test/support/gtfs-feed';
import { openTab } from './steps/account.steps';
import { button, press } from './steps/locators';
import {
  doubleTap,
  expect,
  expectPresentable,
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
  await expectPresentable(page);

  const five = Object.entries(STATIONS);
  for (const [id, names] of five) {
    await press(page, t('station.add'));
    await page.getByRole('textbox').fill(names[language]);
    if (id === 'kojima') {
      await expect(page.getByTestId(`station-${id}`)).toBeVisible();
      await expectPresentable(page);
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
  await expectPresentable(page);
});

test("edits keep another phone's change, and a double tap or a failed save removes nothing more @en", async ({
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
  await server.addFault({ path: '/my-stations/boards', mode: 'fail' });
  await openApp(rider);
  await expect(shown(page, t('common.loadFailed'))).toBeVisible();
  await press(page, t('common.retry'));
  await expect(page.getByRole('button', { name: 'Marugame' })).toBeVisible();
  await openTab(page, t, 'MyStation');
  await expect(page.getByRole('img').first()).toBeVisible();
  await press(page, t('station.edit'));
  await rider.call(setMyStations, {
    body: { stationIds: [...(await saved()), 'kojima'] },
  });
  await expectPresentable(page);

  await server.addFault({
    path: '/my-stations',
    mode: 'slow',
    delayMs: 500,
  });
  await press(page, 'Move Nahari up');
  await press(page, 'Move Nahari up');
  await doubleTap(button(page, 'Remove Marugame'));
  await expect.poll(saved).toEqual(['nahari', 'takamatsu', 'kojima']);

  await server.addFault({
    path: '/my-stations',
    mode: 'fail',
    times: 100,
  });
  await press(page, 'Remove Nahari');
  await expect(page.getByRole('alert')).toBeVisible();
  await press(page, t('station.done'));
  await expect
    .poll(() => cardNames(page))
    .toEqual(['Nahari', 'Takamatsu', 'Kojima']);
});

test('a station shows its trains, and its saved timetable offline @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  await server.setClock(MORNING);
  const rider = await server.signUp();
  await rider.call(setMyStations, { body: { stationIds: ['marugame'] } });
  const name = STATIONS.marugame.en;
  const card = page.getByRole('group', { name });
  const unavailable = shown(page, t('station.liveUnavailable'));

  await openApp(rider);
  await expect(page.getByRole('button', { name }).getByText(TIME)).toHaveCount(
    2,
  );
  await openTab(page, t, 'MyStation');
  await expect(card.getByText(TIME)).toHaveCount(4);
  await expect(card.getByText(t('station.sample'))).toBeVisible();
  await expect(card.getByRole('img', { name: 'Local for' })).toBeVisible();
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
  await expectPresentable(page);
  await press(page, t('station.earlier'));
  await expect(shown(page, /^06:\d\d$/).first()).toBeVisible();

  await page.context().setOffline(false);
  await expect(unavailable).toHaveCount(0);
});

test.describe("with a railway's own feed", () => {
  const folder = join(tmpdir(), `station-feed-${process.pid}`);
  const [gtfs, updates] = [join(folder, 'gtfs.zip'), join(folder, 'trips.pb')];
  test.use({
    settings: { gtfs, gtfsTripUpdates: updates },
  });
  test.beforeAll(() => {
    const feed = noonFeed([
      '23:55,23:55,takamatsu',
      '24:07,24:07,k1',
      '24:12,24:12,kinashi',
    ]);
    feed['trips.txt'] += '鬼無行き';
    mkdirSync(folder, { recursive: true });
    writeFileSync(gtfs, zipFeed(feed));
  });
  test.afterAll(() => rmSync(folder, { recursive: true }));

  test('the last train is listed across midnight, until the calendar ends @ja', async ({
    page,
    t,
    server,
    openApp,
  }) => {
    await server.setClock('2030-04-02T23:45:00+09:00');
    const rider = await server.signUp();
    await rider.call(setMyStations, {
      body: { stationIds: ['takamatsu', 'kozai'] },
    });
    const card = (name: string) => page.getByRole('button', { name });
    await openApp(rider);
    await expect(card('香西')).toContainText(t('station.liveUnavailable'));
    await card('香西').click();
    await expect(shown(page, t('station.nextDay'))).toBeVisible();
    await expect(shown(page, TIME)).toHaveText(['00:07']);
    await expect(shown(page, /^鬼無行き$/)).toHaveCount(2);

    const fivePastMidnight = Date.parse('2030-04-03T00:05:00+09:00');
    const tripUpdate = { trip: { tripId: 'noon' }, delay: 900 };
    writeFileSync(updates, realtimeBytes(fivePastMidnight, [{ tripUpdate }]));
    await server.setClock(fivePastMidnight);
    await page.reload();
    await expect(card('高松')).toContainText(
      t('station.late', { minutes: 15 }),
    );
    await card('高松').click();
    await expect(shown(page, TIME)).toHaveText(['23:55', '23:55']);

    await server.setClock('2030-05-02T12:00:00+09:00');
    await page.reload();
    await card('高松').getByText(t('station.noCurrent')).click();
    await expect(shown(page, t('station.noCurrentHint'))).toBeVisible();
  });
});
