import { listTickets } from '@railticket/contract';
import { screen, userEvent } from '@testing-library/react-native';
import { riderAt } from '../../server/test/support/client';
import { lastPrintedCode } from '../../server/test/support/process';
import { sessionToken } from '../src/core/session.service';
import { selectUser } from '../src/core/session.slice';
import { select } from '../src/core/store-access.service';
import { i18n } from '../src/shared/texts/i18n';
import { launchApp, relaunchApp, withStandIn } from './harness';
import { entries } from './native/keychain';

const EMAIL = 'visitor@example.com';

const server = withStandIn();
const { t } = i18n;
const user = userEvent.setup();

const press = async (name: string) =>
  user.press(
    await screen.findByRole('button', { name, disabled: false, busy: false }),
  );
const tap = async (testId: string) =>
  user.press(await screen.findByTestId(testId));
const fill = async (label: string, text: string) =>
  user.paste(await screen.findByLabelText(label), text);

async function askForCode() {
  launchApp();
  await fill(t('auth.email'), EMAIL);
  await press(t('auth.sendCode'));
  await screen.findByLabelText(t('auth.code'));
  return lastPrintedCode(server.printed, EMAIL);
}

async function signUp() {
  await fill(t('auth.code'), await askForCode());
  await press(t('auth.signIn'));
  await fill(t('auth.name'), 'Ada Okafor');
  await fill(t('auth.birthDate'), '19900401');
  await press(t('auth.start'));
}

async function payForKochiToNahari(cardNumber: string) {
  await press(t('home.buyTicket'));
  for (const [end, id] of [
    ['origin', 'kochi'],
    ['dest', 'nahari'],
  ] as const) {
    await tap(`section-${end}`);
    await fill(t('purchase.search.label'), id);
    await tap(`station-${id}`);
  }
  await tap('route');
  await press(t('common.next'));
  await screen.findByTestId('product-oneway');
  await press(t('common.next'));
  await press(t('purchase.recipient.toPayment'));
  await fill(t('payment.cardNumber'), cardNumber);
  await fill(t('payment.expiry'), '12/99');
  await fill(t('payment.cvc'), '123');
  await press(t('payment.pay'));
}

async function ticketsOnServer() {
  const session = { token: (await sessionToken())!, user: select(selectUser)! };
  return (await riderAt(server.url, session).call(listTickets)).tickets;
}

it('signs up, buys onto the partner line, and shows the ticket again with the server gone', async () => {
  await signUp();
  await payForKochiToNahari('4242424242424242');

  await screen.findByTestId('ticket-band');
  expect(screen.getByTestId('ticket-face')).toHaveTextContent(/Nahari/);
  expect(await ticketsOnServer()).toMatchObject([
    { status: 'active', priceYen: 1410 },
  ]);
  expect([...entries.values()].map(entry => entry.password)).toContain(
    await sessionToken(),
  );

  await server.kill();
  relaunchApp();
  await press(t('ticket.show'));
  expect(await screen.findByTestId('ticket-band')).toBeOnTheScreen();
});

it('leaves no active ticket after a declined card', async () => {
  await signUp();
  await payForKochiToNahari('4000000000000002');

  await screen.findByText(t('payment.declinedTitle'));
  expect(await ticketsOnServer()).toMatchObject([{ status: 'cancelled' }]);
});

it('shows a wrong code at its field, and stores no session', async () => {
  const code = await askForCode();
  await fill(t('auth.code'), code === '000000' ? '111111' : '000000');
  await press(t('auth.signIn'));

  await screen.findByText(t('fields.codeInvalid'));
  expect(entries.size).toBe(0);
});
