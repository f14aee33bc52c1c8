import type { KeyValueStorage } from './key-value-storage';

/** Persistent strings that several instances of the app, such as browser tabs, can change at once. */
export interface AtomicStorage {
  /** No other update runs between the read and the write. Rejects if either fails. */
  updateItem(key: string, updateValue: (value: string | null) => string): Promise<void>;
}

/** For a phone, which runs one instance. The caller must await an update before it starts the next. */
export function createSingleInstanceStorage(storage: KeyValueStorage): AtomicStorage {
  return {
    async updateItem(key, updateValue) {
      const value = await storage.getItem(key);
      const newValue = updateValue(value);
      if (newValue !== value) await storage.setItem(key, newValue);
    },
  };
}
