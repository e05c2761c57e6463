import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';
import { retry } from '../core/wait.util';

/**
 * AsyncStorage for redux-persist, which would take a failed read for an empty
 * cache and overwrite it, and which hides failed writes.
 */
export function createDeviceStorage() {
  const unwritten = new Map<string, string>();
  let mutedKey: string | undefined;

  async function setItem(key: string, value: string) {
    if (key === mutedKey) {
      unwritten.delete(key);
      return;
    }
    unwritten.set(key, value);
    await AsyncStorage.setItem(key, value);
    if (unwritten.get(key) === value) {
      unwritten.delete(key);
    }
  }

  const storage: Storage = {
    getItem: (key: string) => retry(() => AsyncStorage.getItem(key)),
    setItem,
    removeItem: (key: string) => AsyncStorage.removeItem(key),
  };

  async function finishWrites() {
    await Promise.all(
      [...unwritten].map(([key, value]) => setItem(key, value)),
    );
  }

  /** For a change that came from the disk. */
  function withoutWriting(key: string, change: () => void) {
    mutedKey = key;
    try {
      change();
    } finally {
      mutedKey = undefined;
    }
  }

  return { storage, finishWrites, withoutWriting };
}
