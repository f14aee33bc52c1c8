import type { Unsubscribe } from '../platform/subscription';

export interface EventSource<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface EventChannel<Value> extends EventSource<Value> {
  emit(value: Value): void;
}

/** For events. State that has a current value belongs in a store. */
export function createEventChannel<Value>(): EventChannel<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value) {
      listeners.forEach((listener) => listener(value));
    },
  };
}
