import type { Device } from '@railticket/contract';
import uuid from 'react-native-uuid';
import { deviceName } from '../../../core/device-name.service';
import { readSecretOrNull, replaceSecret } from '../../../core/session.service';
import {
  dispatch,
  saveStore,
  select,
} from '../../../core/store-access.service';
import { installNamed, selectInstallId } from '../store/sign-in.slice';

const DEVICE = 'device';

async function keychainHalf() {
  const known = await readSecretOrNull(DEVICE);
  if (known) {
    return known;
  }
  await replaceSecret(DEVICE, uuid.v4());
  // Read back, or a keychain that never answers would make each sign-in a new phone, and use up the moves.
  return (await readSecretOrNull(DEVICE)) ?? 'unreadable';
}

async function storeHalf() {
  if (!select(selectInstallId)) {
    dispatch(installNamed(uuid.v4()));
    await saveStore();
  }
  return select(selectInstallId);
}

/**
 * How the server knows this phone again. The store's half goes with a reinstall, as unsent
 * stamps do, and the keychain's half is in no backup, so neither leaves "the same phone".
 */
export const thisDevice = async (): Promise<Device> => ({
  id: `${await storeHalf()} ${await keychainHalf()}`,
  name: deviceName(),
});
