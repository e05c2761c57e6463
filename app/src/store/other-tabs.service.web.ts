import { KEY_PREFIX, REHYDRATE } from 'redux-persist';
import type { OpenStore } from './open-store.type';
import { readSlice } from './persistence.service';

/** Tabs share one storage, so each takes over what another stores, and never writes an older state over it. */
export function followOtherTabs({ store, persistor, device }: OpenStore) {
  addEventListener('storage', async ({ key }) => {
    if (key === 'keychain:session') {
      // Nothing in this tab's memory may reach the next account.
      persistor.pause();
      location.reload();
    } else if (key?.startsWith(KEY_PREFIX) && key !== 'persist:clock') {
      // The clock is left out: its floor runs from this tab's own last reply.
      const name = key.slice(KEY_PREFIX.length);
      const payload = await readSlice(name, device.storage);
      device.withoutWriting(key, () => {
        store.dispatch({ type: REHYDRATE, key: name, payload });
        persistor.flush();
      });
    }
  });
}
