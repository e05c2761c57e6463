import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Language } from '@railticket/contract';
import { focusManager } from '@tanstack/react-query';
import { act, cleanupAsync } from '@testing-library/react-native';
import { findBestLanguageTag } from 'react-native-localize';
import type { Rider } from '../../../server/test/support/client';
import { queryClient } from '../../src/config/query-client';
import { startSession } from '../../src/core/session.service';
import { saveStore } from '../../src/core/store-access.service';
import { i18n } from '../../src/shared/texts/i18n';
import { launchApp, relaunchApp, wipePhone } from '../harness';
import { restoredStore } from '../restored-store';
import { lost, tapWire } from '../wire';
import { eventually } from './screen.steps';

export const { t } = i18n;

let connected = true;

/** Calls that match, such as `GET /links`, never reach the server. */
export const loseCalls = (calls: RegExp) =>
  tapWire((call, deliver) => (calls.test(call) ? lost() : deliver()));
export const deliverCalls = () => tapWire((_, deliver) => deliver());

afterEach(() => {
  connected = true;
  deliverCalls();
});

/** Opens the app on a phone that holds only the rider's session, or nothing. */
export async function openApp(language: Language, rider?: Rider) {
  await cleanupAsync();
  await restoredStore();
  await wipePhone();
  if (rider) {
    await startSession(rider.token, rider.user);
    await saveStore();
  }
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValue({ languageTag: language, isRTL: false });
  launchApp();
}

/** Waits until no read is under way. */
export const settle = () =>
  eventually(() => expect(queryClient.isFetching()).toBe(0));

function reportNetwork() {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  act(() => listener({ isConnected: connected } as NetInfoState));
}

/** `whileClosed` may change what the phone has stored. */
export async function reopenApp(whileClosed?: () => Promise<unknown>) {
  await saveStore();
  await whileClosed?.();
  relaunchApp();
  reportNetwork();
}

/** Airplane mode. */
export function goOffline() {
  connected = false;
  tapWire(lost);
  reportNetwork();
}

export function goOnline() {
  connected = true;
  deliverCalls();
  reportNetwork();
}

export function comeToFront(whileAway?: () => void) {
  act(() => focusManager.setFocused(false));
  whileAway?.();
  act(() => focusManager.setFocused(true));
}

export async function storedText() {
  await saveStore();
  const keys = await AsyncStorage.getAllKeys();
  return (await Promise.all(keys.map(key => AsyncStorage.getItem(key)))).join();
}
