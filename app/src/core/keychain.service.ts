import * as Keychain from 'react-native-keychain';

const entry = (name: string) => ({ service: `railticket.${name}` });

export async function readSecret(name: string): Promise<string | null> {
  const found = await Keychain.getGenericPassword(entry(name));
  return found ? found.password : null;
}

export async function writeSecret(name: string, value: string): Promise<void> {
  const written = await Keychain.setGenericPassword(name, value, {
    ...entry(name),
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!written) {
    throw new Error('The keychain refused an entry');
  }
}

export async function removeSecret(name: string): Promise<void> {
  await Keychain.resetGenericPassword(entry(name));
}
