import { SECOND_MS } from '@traffic/core/time/clock';
import { createStore, type StoreApi } from 'zustand';
import type { BaseServices } from '../../application/base-services';
import type { BatteryMonitor } from '../../platform/battery/battery-monitor';

const LOW_BATTERY_LEVEL = 0.2;
/** Android sends level events only at thresholds of its own, so the level is polled. */
const POLL_INTERVAL_MS = 10 * SECOND_MS;

export function watchBattery(
  battery: BatteryMonitor,
  { ticks, device }: Pick<BaseServices, 'ticks' | 'device'>,
): StoreApi<{ needsCharger: boolean }> {
  const store = createStore(() => ({ needsCharger: false }));
  let nextPollAt = 0;

  async function pollBattery(): Promise<void> {
    const status = await battery.getStatus().catch(() => null);
    store.setState({
      needsCharger: status !== null && status.level < LOW_BATTERY_LEVEL && !status.isCharging,
    });
  }

  ticks.subscribe((nowMs) => {
    if (nowMs < nextPollAt || !device.getState().isForeground) return;
    nextPollAt = nowMs + POLL_INTERVAL_MS;
    void pollBattery();
  });
  return store;
}
