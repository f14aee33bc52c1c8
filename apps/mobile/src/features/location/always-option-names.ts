import { Platform } from 'react-native';

/** What the system's own settings call the background location permission. */
export const ALWAYS_OPTION_NAMES = Platform.select({
  android: { en: 'Allow all the time', 'zh-TW': '一律允許' },
  default: { en: 'Always', 'zh-TW': '永遠' },
});
