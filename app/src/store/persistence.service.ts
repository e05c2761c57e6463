import type { Reducer } from '@reduxjs/toolkit';
import {
  KEY_PREFIX,
  persistReducer,
  type PersistedState,
  type Storage,
} from 'redux-persist';
import * as z from 'zod';
import { reportCrash } from '../core/crash-report.service';
import type { SliceStorage } from '../core/stored-slice.util';

const formatMark = z.object({ version: z.int().positive() });

function parseIfJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return undefined;
  }
}

/** A stored slice in today's format, without its damaged fields. */
export async function readSlice(
  name: string,
  { fields, migrations = [] }: SliceStorage,
  storage: Storage,
) {
  const texts = parseIfJson(await storage.getItem(KEY_PREFIX + name));
  if (!texts) {
    return undefined;
  }
  const onDisk = Object.fromEntries(
    Object.entries(texts).map(([field, text]) => [field, parseIfJson(text)]),
  );
  const version = formatMark.safeParse(onDisk._persist).data?.version ?? 1;
  const current = migrations
    .slice(version - 1)
    .reduce((older, migrate) => migrate(older), onDisk);
  return Object.fromEntries(
    Object.entries(fields)
      .map(([field, schema]) => [field, schema?.safeParse(current[field]).data])
      .filter(([, value]) => value !== undefined),
  ) as PersistedState;
}

/** Each slice has its own key, so a write of one cannot damage another. */
export const persisted = (
  name: string,
  reducer: Reducer,
  kept: SliceStorage,
  storage: Storage,
): Reducer =>
  persistReducer(
    {
      key: name,
      version: 1 + (kept.migrations?.length ?? 0),
      whitelist: Object.keys(kept.fields),
      storage,
      // Any other value starts empty after a slow read, and then overwrites the cache.
      timeout: 0,
      getStoredState: () => readSlice(name, kept, storage),
      writeFailHandler: reportCrash,
    },
    reducer,
  );
