/** React Native for Web writes font sizes in pixels, which ignore the browser's text size setting. */
const DEFAULT_FONT_SIZE_PX = 16;

// Read once: getComputedStyle forces a style recalculation.
const BROWSER_FONT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;

export function useFontScale(): number {
  return BROWSER_FONT_SCALE;
}

export function getManualFontScale(): number {
  return BROWSER_FONT_SCALE;
}
