import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { buyTicket } from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import { MORNING, PASS, earlyOn } from '../../server/test/support/rider-story';
import { readExamples } from './examples';
import { withStandIn } from './harness';
import {
  comeToFront,
  goOffline,
  goOnline,
  openApp,
  t,
} from './steps/phone.steps';
import {
  chooseDate,
  chooseRoute,
  expectPrice,
  goBack,
  goNext,
  goToPayment,
  nextButton,
  startPass,
  startSection,
  startTicket,
} from './steps/purchase.steps';
import {
  allById,
  buttons,
  byId,
  byRole,
  choose,
  eventually,
  expectChecked,
  expectDisabled,
  expectEnabled,
  expectNone,
  expectShown,
  expectText,
  press,
  pressId,
  tap,
} from './steps/screen.steps';

const server = withStandIn();

let rider: Rider;
beforeEach(async () => {
  await server.setClock(MORNING);
  rider = await server.signUp();
});

it('sets the terms and products side by side, and keeps the choices on going back', async () => {
  await openApp('en', rider);
  await startPass('Takamatsu', 'Sakaide');

  await expectChecked(() => byId('pass-commuterPlus'));
  await expectText('pass-commuterPlus', /¥14,820.*¥1,650 cheaper/);
  await pressId('pass-commuter');
  await chooseDate('2030-04-10');
  await expectText(
    'term-1',
    '¥16,470Until 9 May 2030Pays off in 16 round trips',
  );
  await expectText(
    'term-3',
    '¥46,840Until 9 Jul 2030Pays off in 45 round tripsSaves ¥2,570',
  );
  await expectText(
    'term-6',
    '¥88,940Until 9 Oct 2030Pays off in 84 round tripsSaves ¥9,880',
  );

  await pressId('term-6');
  await choose(t('pass.uses.school'));
  await choose(t('pass.levels.high'));
  await tap(() => byRole('checkbox', t('pass.enrolled')));
  await expectPrice('¥40,660');
  await goNext();
  await goBack();
  await goBack();
  await goNext();
  await expectPrice('¥40,660');
  await expectText('term-6', '9 Oct 2030');
  await expectChecked(() => byRole('checkbox'));
});

it('shows each term’s exact end date', async () => {
  const rows = readExamples<'valid_from' | 'term_months' | 'valid_to'>(
    'pass_end_dates',
  ).sort((a, b) => a.valid_from.localeCompare(b.valid_from));
  await server.setClock(earlyOn(rows[0]!.valid_from));
  await openApp('en', await server.signUp());
  await startPass('Takamatsu', 'Sakaide');
  for (const row of rows) {
    await server.setClock(earlyOn(row.valid_from));
    comeToFront();
    await expectText(
      'date-field',
      format(parseISO(row.valid_from), 'EEE d MMM'),
    );
    await expectText(
      `term-${row.term_months}`,
      `Until ${format(parseISO(row.valid_to), 'd MMM yyyy')}`,
    );
  }
});

it('offers the shorter route when the coast is over the limit, and keeps it chosen', async () => {
  await openApp('ja', rider);
  await startSection('buyPass', '松山', '宇和島');
  await chooseRoute(1);
  await goNext();
  await expectShown(t('pass.overLimitText', { km: '103.2 km', limit: 100 }));

  await press(/96\.9 km.*内子経由.*¥62,510/);
  await expectText('route-heading', '96.9 km');
  await expectChecked(() => byId('pass-commuter'));
  await goNext();
  await goToPayment();
  await expectText('order', /内子経由.*山田 花子/);
  await expectPrice('¥62,510');

  for (let steps = 0; steps < 3; steps += 1) {
    await goBack();
  }
  await expectChecked(() => allById('route')[0]);
});

it('sells no pass over 200 km, and offers tickets', async () => {
  await openApp('en', rider);
  await startPass('Takamatsu', 'Uwajima');
  await expectShown('This route is 291.3 km. No pass covers more than 200 km.');
  await expectNone(() =>
    buttons(new RegExp(t('pass.kinds.commuterPlus'), 'i')),
  );

  await press(t('pass.buyTickets'));
  await expectChecked(() => byId('product-oneway'));
  await expectPrice('¥5,830');
});

it('stops a second pass for the same section and days, which can start after the first', async () => {
  await buyTicket(rider, { ...PASS, from: '坂出', to: '高松', termMonths: 1 });
  await openApp('ja', rider);
  await eventually(() => byId('pass-card'));
  await startPass('高松', '坂出');
  await expectShown(/4月1日\(月\)〜4月30日\(火\)/);
  await expectDisabled(nextButton);
  await press(t('pass.overlap.startAfter', { date: '5月1日(水)' }));
  await expectText('term-1', '5月31日');
  await expectEnabled(nextButton);
});

it('tries a pass’s price again or waits for it, and leaves a ticket’s day alone', async () => {
  await server.addFault({ path: '/pass-offers', mode: 'fail' });
  await openApp('en', rider);
  await startTicket('Takamatsu', 'Sakaide');
  await pressId('product-commuterPlus');
  await press(t('common.retry'));
  await chooseDate('2030-04-10');
  await expectText('term-1', '¥14,820Until 9 May');

  goOffline();
  await expectDisabled(nextButton);
  await chooseDate('2030-04-11');
  await expectShown(t('common.offlineWait'));
  goOnline();
  await expectText('term-1', '¥14,820Until 10 May');

  await goBack();
  await expectText('product-oneway', 'Mon 1 Apr');
});
