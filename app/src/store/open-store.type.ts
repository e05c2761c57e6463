import type { Store } from '@reduxjs/toolkit';
import type { Persistor } from 'redux-persist';
import type { createDeviceStorage } from './device-storage.service';

export interface OpenStore {
  store: Store;
  persistor: Persistor;
  device: ReturnType<typeof createDeviceStorage>;
}
