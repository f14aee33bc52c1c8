/** The design tokens of LOOK.md. */
import type { IncidentKind } from '@traffic/core/api/incident';
import { createContext, use } from 'react';

/** Panels look the same in both themes, like the signs that they imitate. */
export const SIGN_COLORS = {
  amber: '#FFB81C',
  /** Text and icons on amber. */
  ink: '#131516',
  panelText: '#F3F4F2',
  panelSecondaryText: '#B9BEC1',
};

const LIGHT_COLORS = {
  ...SIGN_COLORS,
  background: '#F1F2F0',
  surface: '#FFFFFF',
  rule: '#D3D6D3',
  /** The border of a field or a switch, at 3:1 against a surface. */
  outline: '#7C8285',
  text: '#131516',
  secondaryText: '#53595C',
  link: '#7A4B00',
  danger: '#B3211A',
  panel: '#121314',
  panelFrame: '#3A3E41',
  /** The border of a selected option. */
  selectedFrame: '#121314',
  neutralFill: '#DFE1DE',
  warningFill: '#FFE9B3',
  dangerFill: '#FCE1DE',
};
export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  name: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const THEMES: Record<Theme['name'], Theme> = {
  light: { name: 'light', colors: LIGHT_COLORS },
  dark: {
    name: 'dark',
    colors: {
      ...SIGN_COLORS,
      background: '#0C0D0E',
      surface: '#191B1D',
      rule: '#33373A',
      outline: '#777D81',
      text: '#F3F4F2',
      secondaryText: '#A9AFB2',
      link: '#FFB81C',
      danger: '#FF8A80',
      panel: '#000000',
      panelFrame: '#4A4F53',
      selectedFrame: '#FFB81C',
      neutralFill: '#33373A',
      warningFill: '#3D2E08',
      dangerFill: '#451714',
    },
  },
};

export const KIND_COLORS: Record<IncidentKind, { fill: string; glyph: string }> = {
  accident: { fill: '#D7261E', glyph: '#FFFFFF' },
  roadworks: { fill: '#C25400', glyph: '#FFFFFF' },
  congestion: { fill: '#A61E6B', glyph: '#FFFFFF' },
  safety: { fill: '#FFD43B', glyph: SIGN_COLORS.ink },
  speed_enforcement: { fill: '#1C62D6', glyph: '#FFFFFF' },
  temporary: { fill: '#0B7A6B', glyph: '#FFFFFF' },
};

export const SPEED_COLORS = {
  free: '#2E9E5B',
  dense: '#D9B300',
  slow: '#F07318',
  queued: '#D01C2E',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 4, panel: 6 } as const;
export const CONTROL_SIZE = { regular: 44, driving: 64 } as const;
export const MAX_CONTENT_WIDTH = 560;
export const DIGITS_FONT_FAMILY = 'ChakraPetch_600SemiBold';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
