import { KEY_PREFIX, REHYDRATE } from 'redux-persist';
import type { OpenStore } from './open-store.type';
import { readSlice } from './persistence.service';
import { slices } from './slices.constant';

/** Tabs share one storage, so each takes over what another stores, and never writes an older state over it. */
export function followOtherTabs({ store, persistor, device }: OpenStore) {
  addEventListener('storage', async ({ key }) => {
    const { name = '', storage } =
      slices.find(slice => key === KEY_PREFIX + slice.name) ?? {};
    if (key === 'keychain:session') {
      // Nothing in this tab's memory may reach the next account.
      persistor.pause();
      location.reload();
    } else if (key && storage && name !== 'clock') {
      // The clock is left out: its floor runs from this tab's own last reply.
      const payload = await readSlice(name, storage, device.storage);
      device.withoutWriting(key, () => {
        store.dispatch({ type: REHYDRATE, key: name, payload });
        persistor.flush();
      });
    }
  });
}
