import { within } from '@testing-library/react-native';
import { buyTicket } from '../../server/test/support/buy-ticket';
import { ledgerAt } from '../../server/test/support/provider';
import {
  PASS,
  buySavingCard,
  daysLater,
  riderInApril,
  ticketsOf,
} from '../../server/test/support/rider-story';
import { withStandIn } from './harness';
import { makeRestartable } from './steps/pack.steps';
import {
  goOffline,
  goOnline,
  openApp,
  reopenApp,
  settle,
  t,
} from './steps/phone.steps';
import {
  expectPrice,
  goBack,
  goNext,
  pay,
  payByNewCard,
} from './steps/purchase.steps';
import {
  allById,
  button,
  buttons,
  byId,
  byRole,
  eventually,
  expectChecked,
  expectDisabled,
  expectNone,
  expectShown,
  expectText,
  expectTexts,
  expectUnchecked,
  press,
  tap,
  textOf,
  type Element,
} from './steps/screen.steps';
import { cardWith } from './steps/ticket.steps';

const server = withStandIn();

const renewButton = (card?: Element) => button(t('pass.renewal.renew'), card);

const expectCard = (card: () => Element, text: string) =>
  eventually(() => expect(textOf(card())).toContain(text.replace(/\s/g, ' ')));

it('shows the days left offline, and lets an expired pass restart tomorrow or be hidden', async () => {
  const rider = await riderInApril(server);
  await buyTicket(rider, { ...PASS, termMonths: 1 });
  await server.setClock(daysLater(29));
  await openApp('en', rider);
  await expectText('pass-card', t('pass.lastDay'));
  goOffline();
  await reopenApp();
  await expectText('pass-card', t('pass.lastDay'));
  await expectDisabled(renewButton);

  await server.setClock(daysLater(59));
  goOnline();
  await expectText('pass-card', t('pass.ended'));
  await expectText('pass-card', 'Thu 30 May – Sat 29 Jun');
  await press(t('pass.renewal.tomorrow'));
  await expectText('order', 'Fri 31 May – Sun 30 Jun');

  await goBack();
  await press(t('pass.renewal.dismiss'));
  await expectTexts('pass-card', []);
  await reopenApp();
  await expectShown(t('ticket.home.empty'));
  await settle();
  await expectTexts('pass-card', []);
});

it('asks the level again in a new school year, and suggests junior high school after elementary', async () => {
  await server.setClock('2030-03-01T00:00:00Z');
  const name = '山田 さくら';
  const parent = await server.signUp({ birthDate: '2005-01-01' });
  const child = await server.signUp({
    nameKanji: name,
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
  await openApp('ja', parent);
  const own = () => allById('pass-card')[0]!;
  const childs = () => allById('pass-card').at(-1)!;
  const expectLevel = (level: string) =>
    eventually(() =>
      expect(
        within(byRole('radiogroup', t('pass.level')))
          .queryAllByRole('radio', { checked: true })
          .map(textOf),
      ).toEqual([level]),
    );

  await expectCard(own, t('pass.renewal.newSchoolYear'));
  await tap(() => renewButton(own()));
  await expectChecked(() => byRole('radio', t('pass.uses.school')));
  await expectLevel(t('pass.levels.university'));
  await expectUnchecked(() => byRole('checkbox'));
  await goBack();

  await expectCard(childs, t('pass.forRider', { name }));
  await expectCard(
    childs,
    t('pass.renewal.nextLevel', { level: t('pass.levels.junior') }),
  );
  await expectNone(() => buttons(t('pass.show'), childs()));
  await tap(() => renewButton(childs()));
  await expectLevel(t('pass.levels.junior'));
  await tap(() => byRole('checkbox'));
  await goNext();
  await payByNewCard();

  await press(t('payment.finish'));
  await expectCard(childs, t('pass.daysLeft', { count: 6 }));
  await expectCard(childs, t('pass.renewed', { date: '2030年4月30日' }));
  expect((await ticketsOf(child))[0]).toMatchObject({
    validFrom: '2030-04-01',
    childCount: 0,
    priceYen: 6080,
  });
});

it('does not charge a parent who renews just after the child', async () => {
  const parent = await riderInApril(server);
  const child = await server.signUp();
  await server.link(parent, child);
  await buySavingCard(parent, { ...PASS, ownerUserId: child.user.id });
  await server.setClock(daysLater(80));
  await openApp('ja', parent);
  await eventually(() => button(t('pass.renewal.change')));
  await tap(renewButton);
  await eventually(() => byId('order'));

  await buyTicket(child, { ...PASS, validFrom: '2030-07-01' });
  await pay();
  await expectShown(new RegExp(t('errors.passOverlaps')));
  expect(await ticketsOf(parent)).toHaveLength(1);
  expect(await ledgerAt(`${server.url}/test-provider`)).toHaveLength(2);
});

it('says what no longer holds after the pack changes, and opens the choices', async () => {
  const restartWith = await makeRestartable(server);
  const rider = await riderInApril(server);
  await buyTicket(rider, PASS);
  await buyTicket(rider, {
    ...PASS,
    from: '松山',
    to: '宇和島',
    kind: 'commuterPlus',
  });
  await restartWith({
    'network.json': text => {
      const settings = JSON.parse(text);
      settings.passLimitKm.commuter = 20;
      // The renewals below start after the last day that tickets are on sale for.
      return JSON.stringify({
        ...settings,
        advanceDays: 5,
        passAdvanceDays: 14,
      });
    },
    'barred_routes.csv': rows => `${rows}uchiko,closed\n`,
  });
  await server.setClock(daysLater(80));
  await openApp('en', rider);

  const tooLong = () => cardWith('pass-card', 'Sakaide');
  await expectCard(tooLong, 'This route is 21.3 km, over the 20 km limit');
  await tap(() => renewButton(tooLong()));
  await press(new RegExp(t('pass.kinds.commuterPlus'), 'i'));
  await expectPrice('¥42,150');
  await goBack();

  const barred = () => cardWith('pass-card', 'Uwajima');
  await expectCard(barred, t('errors.routeNotAllowed'));
  await tap(() => renewButton(barred()));
  await goNext();
  await expectText('route-heading', '103.2 km');
  await expectChecked(() => byId('term-3'));
  await expectText('term-3', '30 Sep 2030');
});
