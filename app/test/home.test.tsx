import { signOutSession } from '@railticket/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  WORK_PASS,
  buyAll,
  buyTicket,
} from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import { stamp } from '../src/modules/ticket/services/ticket-outbox.service';
import { i18n } from '../src/shared/texts/i18n';
import { launchApp, withStandIn } from './harness';
import { press } from './steps/screen.steps';
import { onServer, signInHere } from './ticket-phone';

const server = withStandIn();
const { t } = i18n;
const FAR = { from: '高松', to: '松山' };

let rider: Rider;
beforeEach(async () => {
  await server.setClock('2030-04-01T08:00:00+09:00');
  rider = await server.signUp();
});

async function openHome(phone: Rider) {
  launchApp();
  await screen.findByLabelText(t('auth.email'));
  await act(() => signInHere(phone));
}

it('says what a cheaper ticket would save on a trip bought again, and leads to it', async () => {
  await buyTicket(rider, FAR);
  await server.setClock('2030-04-08T08:00:00+09:00');
  await openHome(rider);
  await press(/^Buy again/);
  await screen.findByText('You can save ¥1,560');
  await press(t('purchase.again.compare'));
  fireEvent.press(await screen.findByTestId('option-discount:all-1-local'));
  expect(screen.getByTestId('running-price')).toHaveTextContent('¥2,400');
});

it('asks for no express ticket on a fare whose express the rider holds', async () => {
  await buyAll(rider, [FAR, { ...FAR, kind: 'express' }]);
  await openHome(rider);
  await press(t('ticket.show'));
  const face = await screen.findByTestId('ticket-face');
  expect(face).toHaveTextContent(/特急券とあわせてご提示ください/);
  expect(face).not.toHaveTextContent(/別に必要です/);
});

it('lists the way back first when the rider comes to refund it', async () => {
  await buyAll(rider, [
    FAR,
    { from: '松山', to: '高松', validFrom: '2030-04-06' },
  ]);
  await openHome(rider);
  fireEvent.press(await screen.findByText(/Sat.6.Apr.+Sun.7.Apr/));
  await press(t('ticket.refund.title'));
  const [first, second] = await screen.findAllByRole('checkbox');
  expect(first).toHaveTextContent(/Matsuyama.→.Takamatsu/);
  expect(first).toBeChecked();
  expect(second).not.toBeChecked();
});

it('offers to show a pass only once it has moved to this phone', async () => {
  await buyTicket(rider, WORK_PASS);
  await openHome(await server.signIn(rider.user.email));
  await screen.findByText(t('ticket.state.elsewhere'));
  expect(screen.queryByText(t('pass.show'))).toBeNull();
  await press(/days left/);
  await screen.findByText(t('ticket.detail.number'));
  expect(screen.queryByText(t('pass.show'))).toBeNull();

  await press(t('auth.display.move'));
  await press(t('pass.show'));
  await screen.findByTestId('ticket-band');
});

it('hands in its last stamp after it was signed out from another phone', async () => {
  const { id } = await buyTicket(rider);
  const other = await server.signIn(rider.user.email);
  await openHome(rider);
  await screen.findByTestId('ticket-card');
  await other.call(signOutSession, { params: { id: rider.phoneId! } });
  await act(() => stamp([id]));
  await screen.findByLabelText(t('auth.email'));
  await waitFor(async () =>
    expect((await onServer(other, id)).usedAt).not.toBeNull(),
  );
});
