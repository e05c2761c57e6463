import type { Reducer } from '@reduxjs/toolkit';
import {
  KEY_PREFIX,
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistedState,
  type Storage,
} from 'redux-persist';
import { reportCrash } from '../core/crash-report.service';
import { retry } from '../core/wait.util';
import { storedFields } from './stored-field.schema';

/** The format of the device cache. Raise it, and add a migration, when a slice's shape changes. */
const CACHE_VERSION = 1;

/** By slice name, then by the version that the step leads to. */
const migrations: Record<string, MigrationManifest> = {};

function parseIfJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return undefined;
  }
}

/** A stored slice in today's format. A damaged value is left out, and costs the others nothing. */
export async function readSlice(name: string, storage: Storage) {
  const texts = parseIfJson(await storage.getItem(KEY_PREFIX + name));
  const stored = Object.fromEntries(
    Object.entries(texts ?? {}).map(([field, text]) => [
      field,
      parseIfJson(text),
    ]),
  );
  const migrate = createMigrate(migrations[name] ?? {});
  const migrated: Record<string, unknown> | undefined = texts
    ? await retry(() => migrate(stored as PersistedState, CACHE_VERSION))
    : undefined;
  return Object.fromEntries(
    Object.entries(storedFields[name]!)
      .map(([field, soundPart]) => [field, soundPart(migrated?.[field])])
      .filter(([, value]) => value !== undefined),
  ) as PersistedState;
}

/** Each slice has its own key, so a write of one cannot damage another. */
export const persisted = <State>(
  name: string,
  reducer: Reducer<State>,
  storage: Storage,
) =>
  persistReducer(
    {
      key: name,
      version: CACHE_VERSION,
      storage,
      // Any other value starts empty after a slow read, and then overwrites the cache.
      timeout: 0,
      getStoredState: () => readSlice(name, storage),
      writeFailHandler: reportCrash,
    },
    reducer,
  );
