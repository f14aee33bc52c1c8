import { createStore, update } from 'idb-keyval';
import type { AtomicStorage } from './atomic-storage';

/** IndexedDB has transactions across tabs; localStorage has none. */
export function createIndexedDbAtomicStorage(): AtomicStorage {
  const store = createStore('shared-state', 'values');
  return {
    updateItem: (key, updateValue) =>
      update<string>(key, (value) => updateValue(value ?? null), store),
  };
}
