import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../platform/storage/key-value-storage';
import { logFailure } from './log-failure';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves when the latest state is stored, and rejects if that write failed. */
  waitUntilSaved(): Promise<void>;
}

interface PersistedStoreOptions<Schema extends z.ZodObject> {
  storage: KeyValueStorage;
  key: string;
  version: number;
  schema: Schema;
  initialState: z.infer<Schema>;
  /** Converts a state stored under another `version`. The result is validated. */
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
}

/**
 * Resolves after hydration, so that no write can overwrite the stored state. Each top-level field
 * is validated separately: an invalid or missing field takes its initial value, and the rest stay.
 */
export async function createPersistedStore<Schema extends z.ZodObject>({
  storage,
  key,
  version,
  schema,
  initialState,
  migrate = (storedState) => storedState,
}: PersistedStoreOptions<Schema>): Promise<PersistedStore<z.infer<Schema>>> {
  let latestWrite = Promise.resolve();
  const store = createStore<z.infer<Schema>>()(
    persist<z.infer<Schema>, [], [], unknown>(() => initialState, {
      name: key,
      version,
      migrate,
      skipHydration: true,
      merge: (storedState) => ({ ...initialState, ...pickValidFields(schema, storedState) }),
      storage: createJSONStorage(() => ({
        getItem: (name) => storage.getItem(name),
        removeItem: (name) => storage.removeItem(name),
        setItem(name, value) {
          latestWrite = storage.setItem(name, value);
          return latestWrite.catch(logFailure(`store "${name}"`));
        },
      })),
    }),
  );
  await store.persist.rehydrate();
  return { ...store, waitUntilSaved: () => latestWrite };
}

function pickValidFields(schema: z.ZodObject, storedState: unknown): Record<string, unknown> {
  if (typeof storedState !== 'object' || storedState === null) return {};
  const validEntries = Object.entries<z.ZodType>(schema.shape).flatMap(([name, fieldSchema]) => {
    const result = fieldSchema.safeParse(Reflect.get(storedState, name));
    return result.success ? [[name, result.data] as const] : [];
  });
  return Object.fromEntries(validEntries);
}
