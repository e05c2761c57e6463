import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type Storage,
} from 'redux-persist';
import { reportCrash } from '../core/crash-report.service';
import { retry } from '../core/wait.util';

/** The format of the device cache. Raise it, and add a migration, when a slice's shape changes. */
export const CACHE_VERSION = 1;

/** By slice name, then by the version that the step leads to. */
const migrations: Record<string, MigrationManifest> = {};

/** Each slice has its own key, so a damaged one costs the others nothing. */
export function persisted<State>(
  name: string,
  reducer: Reducer<State>,
  storage: Storage,
) {
  const migrate = createMigrate(migrations[name] ?? {});
  return persistReducer(
    {
      key: name,
      version: CACHE_VERSION,
      storage,
      // Any other value starts empty after a slow read, and then overwrites the cache.
      timeout: 0,
      migrate: (state, version) => retry(() => migrate(state, version)),
      writeFailHandler: reportCrash,
    },
    reducer,
  );
}
