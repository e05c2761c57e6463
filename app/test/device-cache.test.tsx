import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { writeSecret } from '../src/core/keychain.service';
import { select } from '../src/core/store-access.service';
import { selectPendingPurchase } from '../src/modules/payment/store/pending-purchase.slice';
import { selectCachedTickets } from '../src/modules/ticket/store/ticket-cache.slice';
import { i18n } from '../src/shared/texts/i18n';
import written from './fixtures/device-cache-1.json';
import { launchApp } from './harness';
import { restoredStore } from './restored-store';

// What release 1.0 left on a device. Never edit the fixture: a new format gets a migration.
beforeEach(async () => {
  const startedAt = performance.now();
  jest
    .spyOn(Date, 'now')
    .mockImplementation(
      () => written.deviceMs + Math.round(performance.now() - startedAt),
    );
  await AsyncStorage.multiSet(Object.entries(written.storage));
  for (const [name, value] of Object.entries(written.keychain)) {
    await writeSecret(name, value);
  }
});

it('restores every field of every slice', async () => {
  const { store } = await restoredStore();
  // The purchase under way changes shape, and purchase-machine.test.ts takes it to its end.
  const { 'persist:pendingPurchase': purchase, ...others } = written.storage;
  expect(purchase).toContain(select(selectPendingPurchase)!.ticketIds[0]);
  for (const [key, slice] of Object.entries(others)) {
    const { _persist, ...fields } = JSON.parse(slice) as Record<string, string>;
    for (const [field, value] of Object.entries(fields)) {
      // A migration may add to a value, and must lose nothing of it.
      expect(store.getState()).toMatchObject({
        [key.replace('persist:', '')]: { [field]: JSON.parse(value) },
      });
    }
  }
  expect(select(selectCachedTickets)).toHaveLength(4);
  for (const { id, priceYen, version, order } of select(selectCachedTickets)) {
    expect(version).toBe(0);
    expect(order).toEqual({ ticketIds: [id], totalYen: priceYen });
  }
});

it('gives a damaged value its default, and keeps the values beside it', async () => {
  async function restore(entries: [string, string][]) {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(entries);
    const { store, persistor } = await restoredStore();
    await persistor.flush();
    return store.getState() as object as Record<
      string,
      Record<string, unknown>
    >;
  }
  const empty = await restore([]);
  const sound = await restore(Object.entries(written.storage));
  for (const [key, slice] of Object.entries(written.storage)) {
    const name = key.replace('persist:', '');
    const texts = JSON.parse(slice) as Record<string, string>;
    for (const field of Object.keys(texts)) {
      for (const damage of ['{"cut', '"text"']) {
        const state = await restore([
          [key, JSON.stringify({ ...texts, [field]: damage })],
        ]);
        expect(state[name]).toEqual({
          ...sound[name],
          [field]: empty[name]![field],
        });
      }
    }
  }
});

it('opens on the pass with no server, with its stamp and its refund still waiting', async () => {
  launchApp();
  await screen.findByTestId('ticket-band');
  const face = () => within(screen.getByTestId('ticket-face'));
  expect(face().getByText('髙﨑 𠮷子 様')).toBeOnTheScreen();
  // The face names no first day for its colours, so they start on the pass's own.
  expect(screen.getByTestId('ticket-colour')).toHaveTextContent(/青/);
  expect(face().queryByText(i18n.t('ticket.face.clockUnverified'))).toBeNull();

  // The ticket being refunded, and the one bought for a child, cannot be shown.
  expect(screen.getAllByRole('tab')).toHaveLength(2);
  fireEvent.press(screen.getByRole('tab', { name: /Sakaide/ }));
  await screen.findByText('使用中');
  expect(face().getByText('坂出')).toBeOnTheScreen();
});
