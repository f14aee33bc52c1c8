import type { BaseServices } from '../../application/base-services';
import { createSerialExecutor } from '../../application/serial-executor';
import type { ScreenWakeLock } from '../../platform/keep-awake/screen-wake-lock';
import type { DrivingSession } from './driving-session';

/** A browser drops the wake lock of a hidden page, so each return to the foreground acquires it. */
export function keepScreenAwakeWhileDriving(
  wakeLock: ScreenWakeLock,
  session: DrivingSession,
  device: BaseServices['device'],
): void {
  const runSerially = createSerialExecutor();
  let isHeld = false;

  function synchronizeWakeLock(): void {
    void runSerially('change the screen wake lock', async () => {
      const isNeeded =
        session.store.getState().startedAt !== null && device.getState().isForeground;
      if (isNeeded === isHeld) return;
      await (isNeeded ? wakeLock.acquire() : wakeLock.release());
      isHeld = isNeeded;
    });
  }

  session.store.subscribe(synchronizeWakeLock);
  device.subscribe(synchronizeWakeLock);
  synchronizeWakeLock();
}
