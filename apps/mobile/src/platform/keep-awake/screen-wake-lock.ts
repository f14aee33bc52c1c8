import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const WAKE_LOCK_TAG = 'driving-session';

export interface ScreenWakeLock {
  acquire(): Promise<void>;
  release(): Promise<void>;
}

export function createScreenWakeLock(): ScreenWakeLock {
  return {
    acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG),
    release: () => deactivateKeepAwake(WAKE_LOCK_TAG),
  };
}
