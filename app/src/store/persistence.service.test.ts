import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import * as z from 'zod';
import { soundEntries, stored } from '../core/stored-slice.util';
import { persisted } from './persistence.service';

const slice = stored(
  createSlice({
    name: 'notes',
    initialState: { titles: [] as string[], count: 0, editing: false },
    reducers: { edited: state => ({ ...state, editing: true }) },
  }),
  {
    fields: { titles: soundEntries(z.string()), count: z.int() },
    migrations: [({ title, ...rest }) => ({ ...rest, titles: [title] })],
  },
);

async function open() {
  const store = configureStore({
    reducer: persisted(slice.name, slice.reducer, slice.storage, AsyncStorage),
    middleware: defaults => defaults({ serializableCheck: false }),
  });
  await new Promise<void>(resolve => {
    const persistor = persistStore(store, null, () => {
      store.dispatch(slice.actions.edited());
      persistor.flush().then(resolve);
    });
  });
  return store.getState();
}

const leave = (version: number, fields: Record<string, string>) =>
  AsyncStorage.setItem(
    'persist:notes',
    JSON.stringify({ ...fields, _persist: JSON.stringify({ version }) }),
  );

it('migrates an older format once, and stores only the fields that the slice names', async () => {
  await leave(1, { title: '"Kōchi"', count: '2' });
  expect(await open()).toMatchObject({ titles: ['Kōchi'], count: 2 });
  expect(await open()).toMatchObject({ titles: ['Kōchi'], count: 2 });
  const written = JSON.parse((await AsyncStorage.getItem('persist:notes'))!);
  expect(Object.keys(written).sort()).toEqual(['_persist', 'count', 'titles']);
});

it('loses only what is damaged', async () => {
  await leave(2, { titles: '["Kōchi",7,"Nahari"]', count: '{"cut' });
  expect(await open()).toMatchObject({ titles: ['Kōchi', 'Nahari'], count: 0 });
});
