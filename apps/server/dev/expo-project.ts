import path from 'node:path';

/** The Expo project of the app's development entry point. */
export const DEV_PROJECT_DIRECTORY = path.join(import.meta.dirname, '../../mobile/dev');

/** Keeps the Expo CLI from contacting an outside host or opening a window. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export const OWN_BASE_MAP_ENVIRONMENT = {
  EXPO_PUBLIC_MAP_STYLE_LIGHT: '/v1/base-map/style.json?theme=light',
  EXPO_PUBLIC_MAP_STYLE_DARK: '/v1/base-map/style.json?theme=dark',
};
