import { act, screen } from '@testing-library/react-native';
import { buyTicket } from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import { chargesAt } from '../../server/test/support/provider';
import { startSession } from '../src/core/session.service';
import { i18n } from '../src/shared/texts/i18n';
import { launchApp, withStandIn } from './harness';
import { goNext, pay, pickStation, typeCard } from './steps/purchase.steps';
import { expectShown, press } from './steps/screen.steps';

const server = withStandIn();
const { t } = i18n;
/** ¥16,470. */
const PASS = {
  from: '高松',
  to: '坂出',
  kind: 'commuter',
  termMonths: 1,
  purpose: 'work',
} as const;

let rider: Rider;
beforeEach(async () => {
  await server.setClock('2030-04-01T19:00:00+09:00');
  rider = await server.signUp();
  await buyTicket(rider, PASS);
});

async function openPassDetails({ token, user }: Rider, card = /days left/) {
  launchApp();
  await screen.findByLabelText(t('auth.email'));
  await act(() => startSession(token, user));
  await press(card);
}

async function openChoices() {
  await openPassDetails(rider);
  await press(new RegExp(t('pass.change.action')));
  await press(t('common.next'));
  await screen.findByText('¥0');
}

it('offers to change the next pass in place of the one in use', async () => {
  await buyTicket(rider, { ...PASS, validFrom: '2030-05-01' });
  await openChoices();
  await press(t('pass.change.laterInstead'));
  await screen.findByText('¥16,250');
  expect(screen.getByTestId('date-field')).toHaveTextContent(/Wed.1.May/);
});

it('offers to keep a pass that would return nothing', async () => {
  await openChoices();
  await press(t('pass.change.keepOld'));
  await screen.findByText(t('pass.overlap.title'));
  expect(screen.queryByTestId('change-sum')).toBeNull();
});

it('asks again when midnight has lowered what the old pass returns', async () => {
  rider = await server.signUp();
  const old = await buyTicket(rider, {
    ...PASS,
    termMonths: 3,
    validFrom: '2030-04-02',
  });
  await openPassDetails(rider, /Takamatsu/);
  await press(new RegExp(t('pass.change.action')));
  await pickStation('dest', 'Marugame');
  await goNext();
  await expectShown('¥46,620');
  await goNext();
  await typeCard();
  await server.setClock('2030-04-02T00:01:00+09:00');
  await pay();
  await expectShown(t('payment.priceChangedTitle'));
  await typeCard();
  await pay();
  await expectShown(t('ticket.display.bought'));
  expect(await chargesAt(`${server.url}/test-provider`, old)).toEqual([
    [46_840, 30_150],
  ]);
});

it('says on a second phone that the change cannot be made there', async () => {
  await openPassDetails(await server.signIn(rider.user.email));
  expect(await screen.findByText(t('errors.notDisplayPhone'))).toBeDisabled();
});
