import { AppState } from 'react-native';
import type { Unsubscribe } from '../subscription';

export interface AppStateMonitor {
  /** Calls `listener` with the current state, then with each change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export function createAppStateMonitor(): AppStateMonitor {
  return {
    watchForeground(listener) {
      listener(AppState.currentState === 'active');
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
