import type { PassSelection } from '@railticket/contract';
import { addDays, asksForStudentId, schoolNotesOf } from '@railticket/rules';
import { expect, it } from 'vitest';
import { createWorld } from '../simulation/world';
import { selectionFor } from '../support/buy-ticket';
import { serverForSuite } from '../support/server';
import { createBook, type Book } from './book';
import { createHabits } from './habits';
import { createPhone, type Phone } from './phone';

/** Its history holds every kind of event. Another seed's may lack one. */
const USUAL_SEED = 1;
const SEED = Number(process.env.PASS_YEARS_SEED ?? USUAL_SEED);
const [FIRST_DAY, LAST_DAY] = ['2031-02-01', '2034-10-31'];
/** Leaves elementary school in March 2031, and junior high in March 2034. */
const PUPIL_BORN = '2018-06-01';

const server = serverForSuite('sqlite');

function checkMorning(phone: Phone, book: Book, today: string) {
  const shown = phone.comeToFront(today);
  const valid = book.covering(phone.userId, today).map(({ id }) => id);
  expect(valid.length > 0 ? valid : [undefined]).toContain(shown?.id);

  const cards = phone.cards(today);
  expect(cards.map(({ pass }) => pass.id)).toEqual(
    expect.arrayContaining(valid),
  );
  for (const { pass, last } of cards) {
    if (pass.validTo >= today) {
      expect(last.validTo).toBe(book.paidUntil(pass, phone.userId));
    }
  }

  if (shown) {
    const born = phone.rider.user.birthDate!;
    const told = schoolNotesOf(shown.selection as PassSelection, born);
    expect(asksForStudentId(shown.selection, born, today)).toBe(
      told.studentIdFrom !== undefined && told.studentIdFrom <= today,
    );
  }
}

it(`keeps a commuter's and a pupil's passes right on every day of three years (seed ${SEED})`, async () => {
  const morningOf = (day: string) => server.setClock(`${day}T00:00:30+09:00`);
  await morningOf(FIRST_DAY);
  const world = createWorld(SEED, 0);
  const book = createBook();
  const parent = createPhone(await server.signUp(), book);
  const pupil = createPhone(
    await server.signUp({ birthDate: PUPIL_BORN }),
    book,
  );
  const phones = [parent, pupil];
  await server.link(parent.rider, pupil.rider);

  const routeIds: string[] = [];
  for (const to of ['坂出', '丸亀', '志度']) {
    const selection = await selectionFor(parent.rider, { from: '高松', to });
    routeIds.push((selection as PassSelection).routeId);
  }
  const errandsOf = [
    { holder: parent, buyers: [parent], atSchool: false, routeIds },
    { holder: pupil, buyers: phones, atSchool: true, routeIds },
  ].map(life => createHabits(world, life));

  for (let today = FIRST_DAY; today <= LAST_DAY; today = addDays(today, 1)) {
    // On most days the phones never reach the server, and go by what they hold.
    const errands = errandsOf.flatMap(errandOf => errandOf(today) ?? []);
    const online = errands.length > 0 || world.chance(0.1);
    for (const errand of online ? [() => morningOf(today), ...errands] : []) {
      await errand();
    }
    for (const phone of phones) {
      if (online) {
        await phone.sync();
      }
      try {
        checkMorning(phone, book, today);
      } catch (cause) {
        throw new Error(`Wrong on ${today}`, { cause });
      }
    }
    if (online) {
      expect(book.paidTwice()).toEqual([]);
    }
  }

  if (SEED !== USUAL_SEED) {
    return;
  }
  expect([...world.counts.keys()]).toEqual(
    expect.arrayContaining([
      'renewed early',
      'renewed late',
      'cancelled',
      'changed',
      'refunded',
      'gap left',
      'gap closed',
      'both paid at once',
      'suggested junior',
      'suggested high',
    ]),
  );
}, 120_000);
