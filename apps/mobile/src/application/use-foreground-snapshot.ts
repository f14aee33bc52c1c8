import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Unsubscribe } from '../platform/subscription';
import { useApplication } from './application-provider';

/**
 * `useSyncExternalStore` for a source that changes every second. It unsubscribes in the
 * background, where a driving session runs for hours and rendering would only use the battery.
 */
export function useForegroundSnapshot<Snapshot>(
  source: { subscribe(listener: () => void): Unsubscribe },
  getSnapshot: () => Snapshot,
): Snapshot {
  const isForeground = useStore(useApplication().device, (state) => state.isForeground);
  const subscribe = useCallback(
    (listener: () => void) => (isForeground ? source.subscribe(listener) : () => {}),
    [source, isForeground],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
