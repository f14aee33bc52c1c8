import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createAppStateMonitor } from '../platform/app-state/app-state-monitor';
import { createBatteryMonitor } from '../platform/battery/battery-monitor';
import { createScreenWakeLock } from '../platform/keep-awake/screen-wake-lock';
import { createNetworkMonitor } from '../platform/network/network-monitor';
import type { PortableAdapters } from './adapters';

export function createPortableAdapters(): PortableAdapters {
  return {
    clock: Date,
    deviceLanguage: getLocales()[0].languageCode === 'zh' ? 'zh-TW' : 'en',
    storage: AsyncStorage,
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    network: createNetworkMonitor(),
    appState: createAppStateMonitor(),
    battery: createBatteryMonitor(),
    screenWakeLock: createScreenWakeLock(),
  };
}
