import { useWindowDimensions } from 'react-native';

/** Returns the user's text size as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Returns the factor that styles must apply themselves. iOS and Android scale text natively. */
export function getManualFontScale(): number {
  return 1;
}
