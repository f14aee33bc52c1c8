import { AppState, type AppStateStatus } from 'react-native';
import type { Unsubscribe } from '../subscription';

export interface AppStateMonitor {
  /** Calls `listener` with the current state, then with each change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export function createAppStateMonitor(): AppStateMonitor {
  return {
    watchForeground(listener) {
      // iOS is `inactive` under a permission prompt or Control Centre, with the app still visible.
      const reportState = (state: AppStateStatus) =>
        listener(state === 'active' || state === 'inactive');
      reportState(AppState.currentState as AppStateStatus);
      const subscription = AppState.addEventListener('change', reportState);
      return () => subscription.remove();
    },
  };
}
