import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  cleanup,
  configure,
  render,
  screen,
} from '@testing-library/react-native';
import { App } from '../src/app.component';
import { queryClient } from '../src/config/query-client';
import { endSession } from '../src/core/session.service';
import { saveStore } from '../src/core/store-access.service';
import { entries } from './native/keychain';
import { startStandIn, type StandIn } from './stand-in';

// A first run compiles each screen as it opens.
configure({ asyncUtilTimeout: 90_000 });

export async function wipePhone() {
  await endSession();
  // Else a write that is still queued would reach the next phone.
  await saveStore();
  await AsyncStorage.clear();
  entries.clear();
}

/** Gives each test of the file a stand-in server and a phone with a new install. */
export function withStandIn() {
  const standIn = {} as StandIn;
  beforeEach(async () => {
    // Real replies and timers update the app at any moment, which no act() can wrap.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    Object.assign(standIn, await startStandIn());
  });
  afterEach(async () => {
    cleanup();
    await standIn.kill();
    await wipePhone();
  });
  return standIn;
}

export const launchApp = () => render(<App />);

/** Keeps only what is in the phone's storage and keychain. */
export function relaunchApp() {
  screen.unmount();
  queryClient.clear();
  launchApp();
}
