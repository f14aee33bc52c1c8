/** Text that can scroll follows the user's text size up to 200%. Fixed layouts set a lower limit. */
import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from './font-scale';
import { useHeightClass } from './use-height-class';

export const MAX_FONT_SCALE = 2;
export const MAX_INLINE_FONT_SCALE = 1.3;
const SHORT_WINDOW_NOTICE_FONT_SCALE = 1.4;
/** The window that the alert panel and the driving controls need at a font scale of 1. */
const DRIVING_LAYOUT_SIZE = { width: 300, height: 375 };

export const FontScaleLimit = createContext(MAX_FONT_SCALE);

export function useLimitedFontScale(): number {
  return Math.min(useFontScale(), use(FontScaleLimit));
}

/** True when a row is too narrow for two texts side by side. */
export function useIsLargeText(): boolean {
  return useLimitedFontScale() > MAX_INLINE_FONT_SCALE;
}

/** For signs and controls that a driver must see without scrolling. */
export function DrivingFontScaleLimit({
  layoutSize = DRIVING_LAYOUT_SIZE,
  children,
}: {
  layoutSize?: typeof DRIVING_LAYOUT_SIZE;
  children: ReactNode;
}): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / layoutSize.width, height / layoutSize.height, MAX_FONT_SCALE);
  return <FontScaleLimit value={Math.max(scale, 1)}>{children}</FontScaleLimit>;
}

/** For text whose added lines would cover the map, or push a field under the keyboard. */
export function NoticeFontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  const scale = useHeightClass() === 'tall' ? MAX_FONT_SCALE : SHORT_WINDOW_NOTICE_FONT_SCALE;
  return <FontScaleLimit value={scale}>{children}</FontScaleLimit>;
}
