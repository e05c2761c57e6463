import {
  createInvite,
  deleteMe,
  getMe,
  signOutSession,
  updateMe,
} from '@railticket/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buyTicket } from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import { endSession, startSession } from '../src/core/session.service';
import {
  selectPhone,
  selectUser,
  userConfirmed,
} from '../src/core/session.slice';
import { dispatch, saveStore, select } from '../src/core/store-access.service';
import {
  deleteAccount,
  refreshAccount,
} from '../src/modules/auth/repositories/account.repository';
import { answerInvite } from '../src/modules/link/repositories/link.repository';
import { i18n } from '../src/shared/texts/i18n';
import { launchApp, relaunchApp, withStandIn } from './harness';
import { entries, getGenericPassword } from './native/keychain';
import { askForCode, enterCode } from './steps/account.steps';
import { storedText } from './steps/phone.steps';
import {
  allByRole,
  button,
  byRole,
  eventually,
  expectEnabled,
  field,
  fill,
  press,
  textOf,
} from './steps/screen.steps';

const server = withStandIn();
const { t } = i18n;

const readEntry = getGenericPassword.getMockImplementation()!;
afterEach(() => getGenericPassword.mockImplementation(readEntry));

/** With a session that names no device, as the first release's did. */
async function launchAs(rider: Rider) {
  launchApp();
  await screen.findByLabelText(t('auth.email'));
  await act(() => startSession(rider.token, rider.user));
  await waitFor(() => expect(select(selectPhone)).not.toBeNull());
}

it('keeps the code step through a restart, says when a new code is needed, and survives a lost reply', async () => {
  const { email } = (await server.signUp()).user;
  launchApp();
  const first = await askForCode(server, email);
  await saveStore();
  relaunchApp();

  for (let tries = 1; tries <= 5; tries++) {
    await enterCode(`${(Number(first) + tries) % 1e6}`.padStart(6, '0'));
    await screen.findByText(
      t(tries < 5 ? 'fields.codeInvalid' : 'fields.codeSpent'),
    );
    await fill(t('auth.code'), '');
    await screen.findByText(t('fields.codeLength'));
  }
  await press(t('auth.resend'));
  await screen.findByText(t('auth.codeResent'));

  await server.addFault({ path: '/auth/verify', mode: 'dropReply' });
  await enterCode(await server.mailedCode(email));
  await screen.findByText(t('errors.unreachable'));
  await press(t('auth.signIn'));
  await screen.findByText(t('home.buyTicket'));
});

it('offers "Sign in again" when the session\'s keychain entry always throws, and is then the same phone', async () => {
  const rider = await server.signUp();
  await buyTicket(rider);
  await launchAs(rider);
  await waitFor(async () =>
    expect((await rider.call(getMe)).phone.introduced).toBe(true),
  );
  // Forgets the token in memory, as a restart does.
  await act(endSession);
  getGenericPassword.mockImplementation(async ({ service }) => {
    if (service === 'railticket.session') {
      throw new Error('Decryption failed');
    }
    return readEntry({ service });
  });
  act(() => dispatch(userConfirmed(rider.user)));

  await press(t('auth.signInAgain'));
  await enterCode(await askForCode(server, rider.user.email));
  await waitFor(() =>
    expect(select(selectPhone)).toMatchObject({
      id: rider.phoneId,
      displays: true,
    }),
  );
  await screen.findByRole('button', { name: t('ticket.show') });
});

it('gets back to the ticket after the keychain has lost the key to all its entries', async () => {
  const rider = await server.signUp();
  await buyTicket(rider);
  await launchAs(rider);
  await screen.findByRole('button', { name: t('ticket.show') });
  await waitFor(() => expect(entries.has('railticket.device')).toBe(true));
  const damaged = new Map(entries);
  await act(endSession);
  await waitFor(() => expect(entries.size).toBe(1));
  damaged.forEach((entry, service) => entries.set(service, entry));
  getGenericPassword.mockImplementation(async ({ service }) => {
    if (entries.has(service) && entries.get(service) === damaged.get(service)) {
      throw new Error('Decryption failed');
    }
    return readEntry({ service });
  });
  act(() => dispatch(userConfirmed(rider.user)));

  await press(t('auth.signInAgain'));
  await enterCode(await askForCode(server, rider.user.email));
  await press(t('auth.display.move'));
  await press(t('ticket.show'));
  await screen.findByTestId('ticket-face');
});

it.each(['signedOut', 'deleted'] as const)(
  'drops the account and says why when it hears: %s',
  async reason => {
    const rider = await server.signUp();
    const ticket = await buyTicket(rider);
    const other = await server.signIn(rider.user.email);
    await launchAs(rider);
    await waitFor(async () =>
      expect(await storedText()).toContain(ticket.number),
    );

    await (reason === 'deleted'
      ? other.call(deleteMe)
      : other.call(signOutSession, { params: { id: rider.phoneId! } }));
    await act(refreshAccount);
    await screen.findByText(t(`auth.revoked.${reason}`));
    expect(await storedText()).not.toMatch(
      new RegExp(`${ticket.number}|${rider.user.nameKanji}`),
    );
  },
);

it('does not call the account deleted when its session has merely expired', async () => {
  const rider = await server.signUp();
  await launchAs(rider);
  await server.setClock(Date.now() + 401 * 86_400_000);
  await expect(deleteAccount()).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  await screen.findAllByText(t('auth.expired'));
  expect(select(selectUser)?.id).toBe(rider.user.id);
});

it('reports an accepted invite and a deleted account although their replies were lost', async () => {
  const [rider, friend] = [await server.signUp(), await server.signUp()];
  const { code } = await friend.call(createInvite);
  await launchAs(rider);
  await server.addFault({ path: '/links/accept', mode: 'dropReply' });
  await expect(answerInvite(code, true)).resolves.toBeUndefined();
  await expect(answerInvite('222222', true)).rejects.toMatchObject({
    code: 'inviteInvalid',
  });

  await server.addFault({ path: '/me', mode: 'dropReply' });
  await deleteAccount();
  await screen.findByText(t('auth.revoked.deleted'));
});

it('saves a profile without undoing what another phone changed meanwhile', async () => {
  const rider = await server.signUp();
  await launchAs(rider);
  fireEvent.press(
    await screen.findByRole('tab', { name: t('common.tabs.Settings') }),
  );
  fireEvent.press(await screen.findByTestId('profile'));
  await fill(t('auth.name'), '佐藤 花子');
  await rider.call(updateMe, { body: { birthDate: '1986-01-02' } });
  await press(t('common.save'));
  await waitFor(() =>
    expect(select(selectUser)).toMatchObject({
      nameKanji: '佐藤 花子',
      birthDate: '1986-01-02',
    }),
  );
});

it('says so on the forms when the server fails or has stopped, and keeps what was typed', async () => {
  const email = 'hanako@example.com';
  const expectAlert = (text: string) =>
    eventually(() => expect(textOf(byRole('alert'))).toMatch(text));
  async function fillProfile(name: string, birthDate: string) {
    await fill(t('auth.name'), name);
    await fill(t('auth.birthDate'), birthDate);
    await press(t('auth.start'));
  }
  launchApp();
  await server.addFault({ path: '/auth/code', mode: 'fail' });
  await fill(t('auth.email'), email);
  await press(t('auth.sendCode'));
  await expectAlert(t('errors.internal'));
  expect(field(t('auth.email'))).toHaveDisplayValue(email);

  await enterCode(await askForCode(server, email));
  await screen.findByText(t('auth.profileTitle'));
  await fillProfile('山田 花子', '1990/2/30');
  await eventually(() =>
    expect(allByRole('alert').map(textOf).at(-1)).toBe(t('fields.dateInvalid')),
  );
  await server.kill();
  await fillProfile('Anna Berg', '19900401');
  await expectAlert(t('errors.unreachable'));
  expect(field(t('auth.name'))).toHaveDisplayValue('Anna Berg');
  await expectEnabled(() => button(t('auth.start')));
});
