import { expect, type Page } from '@playwright/test';
import type { Language } from '@railticket/contract';
import { SAMPLE_NETWORK_DIR } from '../../server/src/core/paths';
import { loadNetwork } from '../../server/src/modules/network/pack/load-network.service';
import type { Translate } from '../support';
import { press, shownById, tap } from './locators';

const { stations } = loadNetwork(SAMPLE_NETWORK_DIR).at(Date.now());

/** A station of the sample network by its Japanese name, with the name that the app shows. */
function stationCalled(name: string, language: Language) {
  const station = stations.find(each => each.name === name);
  if (!station) {
    throw new Error(`The sample network has no station ${name}`);
  }
  return { id: station.id, shown: language === 'ja' ? name : station.nameEn };
}

/** On Buy: section. Opens one end's search, types the station's name and gives its row. */
export async function findStation(
  page: Page,
  t: Translate,
  language: Language,
  end: 'origin' | 'dest',
  name: string,
) {
  const { id, shown } = stationCalled(name, language);
  await tap(shownById(page, `section-${end}`));
  await page
    .getByRole('textbox', { name: t('purchase.search.label') })
    .fill(shown);
  return shownById(page, `station-${id}`);
}

export async function chooseSection(
  page: Page,
  t: Translate,
  language: Language,
  from: string,
  to: string,
) {
  await tap(await findStation(page, t, language, 'origin', from));
  await tap(await findStation(page, t, language, 'dest', to));
  await expect(shownById(page, 'section-dest')).toContainText(
    stationCalled(to, language).shown,
  );
}

/** `index` counts from the shortest. */
export const chooseRoute = (page: Page, index: number) =>
  shownById(page, 'route').nth(index).click();

export async function chooseDate(page: Page, date: string) {
  await shownById(page, 'date-field').click();
  await page.getByTestId(`day-${date}`).click();
}

/** On Buy: product. */
export async function chooseReturn(page: Page, date: string) {
  await shownById(page, 'return-field').click();
  await page.getByTestId(`day-${date}`).click();
}

export const goNext = (page: Page, t: Translate) =>
  press(page, t('common.next'));

export const chooseRider = (page: Page, name: string) =>
  page
    .getByRole('radio')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();

/** On Recipient. */
export const goToPayment = (page: Page, t: Translate) =>
  press(page, t('purchase.recipient.toPayment'));

/** From Home, through one of its Buy buttons and Buy: section. `route` counts from the shortest. */
export const startBuying =
  (entry: 'home.buyTicket' | 'home.buyPass') =>
  async (
    page: Page,
    t: Translate,
    language: Language,
    from: string,
    to: string,
    route = 0,
  ) => {
    await press(page, t(entry));
    await chooseSection(page, t, language, from, to);
    await chooseRoute(page, route);
    await goNext(page, t);
  };

export const startTicket = startBuying('home.buyTicket');

/** From Home to Payment, for a one-way ticket. */
export async function startPurchase(...trip: Parameters<typeof startTicket>) {
  const [page, t] = trip;
  await startTicket(...trip);
  await expect(shownById(page, 'product-oneway')).toBeChecked();
  await goNext(page, t);
  await goToPayment(page, t);
}

/** On Buy: product, or a discount ticket's travellers. */
export async function addTravellers(
  page: Page,
  t: Translate,
  more: { adults?: number; children?: number },
) {
  for (const [group, count] of Object.entries(more)) {
    for (let added = 0; added < count; added += 1) {
      await press(page, t(`purchase.party.${group}.more`));
    }
  }
}

export const runningPrice = (page: Page) => shownById(page, 'running-price');
