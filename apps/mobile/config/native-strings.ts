/** Text that the system shows, and that therefore cannot follow the app's language setting. */
export const ENGLISH_STRINGS = {
  appName: 'Traffic Alert',
  foregroundLocation: 'Your location is used to show and announce incidents on the road ahead.',
  backgroundLocation:
    'Choose “Always” to keep hearing alerts while your navigation app is open or the screen is locked. Location is used in the background only between Start and Stop.',
  camera: 'The camera adds a photo to an incident that you report.',
  // The app never opens the library, but App Store Connect requires a string for any linked API.
  photoLibrary: 'A photo that you choose is attached to an incident that you report.',
};

const CHINESE_STRINGS: typeof ENGLISH_STRINGS = {
  appName: '路況警示',
  foregroundLocation: '需要你的位置，才能顯示並播報前方路況。',
  backgroundLocation:
    '請選擇「永遠允許」，切換到導航 App 或鎖定螢幕時才能持續提醒。只有在開始行車到結束行車之間，才會在背景使用位置。',
  camera: '需要使用相機，為你回報的路況附上照片。',
  photoLibrary: '你選擇的照片會附在你回報的路況中。',
};

function toLocale(strings: typeof ENGLISH_STRINGS): Record<'ios' | 'android', object> {
  return {
    ios: {
      CFBundleDisplayName: strings.appName,
      NSLocationWhenInUseUsageDescription: strings.foregroundLocation,
      NSLocationAlwaysAndWhenInUseUsageDescription: strings.backgroundLocation,
      NSCameraUsageDescription: strings.camera,
      NSPhotoLibraryUsageDescription: strings.photoLibrary,
    },
    android: { app_name: strings.appName },
  };
}

export const NATIVE_LOCALES = {
  en: toLocale(ENGLISH_STRINGS),
  'zh-Hant': toLocale(CHINESE_STRINGS),
};
