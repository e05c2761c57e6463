import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';
import { retry } from '../core/wait.util';

/**
 * AsyncStorage for redux-persist, which would take a failed read for an empty
 * cache and overwrite it, and which hides failed writes.
 */
export function createDeviceStorage() {
  const unwritten = new Map<string, string>();
  const justRead = new Map<string, string | null>();
  let mutedKey: string | undefined;

  async function setItem(key: string, value: string) {
    // redux-persist writes each slice back as soon as it has read it.
    const isUnchanged = justRead.get(key) === value;
    justRead.delete(key);
    if (key === mutedKey || isUnchanged) {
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
    async getItem(key: string) {
      const value = await retry(() => AsyncStorage.getItem(key));
      justRead.set(key, value);
      return value;
    },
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
