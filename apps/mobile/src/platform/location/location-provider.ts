import type { LocationFix } from '@traffic/core/roads/location-fix';
import type { Unsubscribe } from '../subscription';

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'foreground' | 'always';
  /** False when the user shares only an approximate location. */
  isPrecise: boolean;
  /** False when location is switched off for the whole device. */
  areServicesEnabled: boolean;
}

export interface LocationProvider {
  /** Never shows a prompt. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(scope: 'foreground' | 'always'): Promise<void>;
  /** Delivers location fixes while the app is visible. Requires the foreground permission. */
  watchFixes(onFix: (fix: LocationFix) => void, onError: (error: unknown) => void): Unsubscribe;
  /** Null on a platform with no background location. */
  backgroundUpdates: BackgroundUpdates | null;
}

export interface BackgroundUpdates {
  /** JavaScript timers may stop in the background while no location fix arrives. */
  mayPauseTimers: boolean;
  /**
   * Must run while the entry module loads: the system unregisters a task that is undefined at
   * delivery. An empty `fixes` reports an error, such as a revoked permission.
   */
  defineTask(handleDelivery: (fixes: LocationFix[]) => Promise<void>): void;
  /** `notice` is the text of the notification that Android shows for the foreground service. */
  start(notice: { title: string; body: string }): Promise<void>;
  /** Android only: the foreground service is not running, so a few fixes arrive in an hour. */
  isThrottled?(): boolean;
  /** Safe to call when the task is not running. */
  stop(): Promise<void>;
}

/** The system persists this name with the task's registration. */
export const LOCATION_TASK_NAME = 'driving-session-location';
