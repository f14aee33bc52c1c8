import { BatteryState, getPowerStateAsync } from 'expo-battery';

export interface BatteryMonitor {
  /** `level` is from 0 to 1. Resolves to null on a device that does not report its battery. */
  getStatus(): Promise<{ level: number; isCharging: boolean } | null>;
}

export function createBatteryMonitor(): BatteryMonitor {
  return {
    async getStatus() {
      const { batteryLevel, batteryState } = await getPowerStateAsync();
      if (batteryLevel < 0 || batteryState === BatteryState.UNKNOWN) return null;
      return { level: batteryLevel, isCharging: batteryState !== BatteryState.UNPLUGGED };
    },
  };
}
