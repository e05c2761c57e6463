import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { queryClient } from '../src/config/query-client';
import { selectZone } from '../src/core/clock.slice';
import { writeSecret } from '../src/core/keychain.service';
import { select } from '../src/core/store-access.service';
import { selectPendingPurchase } from '../src/modules/payment/store/pending-purchase.slice';
import { selectCachedTickets } from '../src/modules/ticket/store/ticket-cache.slice';
import { i18n } from '../src/shared/texts/i18n';
import first from './fixtures/device-cache-1.json';
import second from './fixtures/device-cache-2.json';
import { launchApp } from './harness';
import { restoredStore } from './restored-store';

// From before the app's code loaded, or the app would notice that the clock has lost time.
const elapsedMs = () => Math.round(process.uptime() * 1000);

// What each release left on a device. Never edit a fixture: a new format gets a migration.
describe.each([
  // Its faces name no first day for their colours, so they start on the ticket's own.
  { release: 1, written: first, colour: '青', orderSizes: [1, 1, 1, 1] },
  { release: 2, written: second, colour: '赤', orderSizes: [1, 1, 2, 2] },
])(
  'the cache of release $release',
  ({ release, written, colour, orderSizes }) => {
    beforeEach(async () => {
      jest
        .spyOn(Date, 'now')
        .mockImplementation(() => written.deviceMs + elapsedMs());
      queryClient.clear();
      await AsyncStorage.clear();
      await AsyncStorage.multiSet(Object.entries(written.storage));
      for (const [name, value] of Object.entries(written.keychain)) {
        await writeSecret(name, value);
      }
    });

    it('restores every field of every slice', async () => {
      const { store } = await restoredStore();
      const { 'persist:pendingPurchase': purchase, ...others } =
        written.storage;
      expect(purchase).toContain(select(selectPendingPurchase)!.ticketIds[0]);
      // Release 1's purchase changes shape, and purchase-machine.test.ts takes it to its end.
      const sameShape = release === 1 ? others : written.storage;
      for (const [key, slice] of Object.entries(sameShape)) {
        const { _persist, ...fields } = JSON.parse(slice) as Record<
          string,
          string
        >;
        for (const [field, value] of Object.entries(fields)) {
          // A migration may add to a value, and must lose nothing of it.
          expect(store.getState()).toMatchObject({
            [key.replace('persist:', '')]: { [field]: JSON.parse(value) },
          });
        }
      }
      const tickets = select(selectCachedTickets);
      expect(tickets.map(({ order }) => order.ticketIds.length).sort()).toEqual(
        orderSizes,
      );
      for (const { order, version } of tickets) {
        const prices = tickets
          .filter(({ id }) => order.ticketIds.includes(id))
          .map(({ priceYen }) => priceYen);
        expect(order.totalYen).toBe(prices.reduce((sum, yen) => sum + yen));
        expect(version === 0).toBe(release === 1);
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
        for (const [field, text] of Object.entries(texts)) {
          const ofAnotherType = text.startsWith('"') ? '7' : '"text"';
          for (const damage of ['{"cut', ofAnotherType]) {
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
      expect(screen.getByTestId('ticket-colour')).toHaveTextContent(
        new RegExp(colour),
      );
      expect(
        face().queryByText(i18n.t('ticket.face.clockUnverified')),
      ).toBeNull();

      // The ticket being refunded has no tab, nor has one for a child or a later day.
      expect(screen.getAllByRole('tab')).toHaveLength(2);
      fireEvent.press(screen.getByRole('tab', { name: /Sakaide/ }));
      await screen.findByText('使用中');
      expect(face().getByText('坂出')).toBeOnTheScreen();
    });
  },
);

it('keeps the railway’s time zone when only the stored network survives', async () => {
  await AsyncStorage.clear();
  await AsyncStorage.setItem(
    'persist:network',
    second.storage['persist:network'],
  );
  await restoredStore();
  expect(select(selectZone)).toMatchObject([{ minutes: 540 }]);
});
