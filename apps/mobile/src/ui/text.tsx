import { use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getManualFontScale } from './font-scale';
import { FontScaleLimit } from './font-scale-limit';
import { DIGITS_FONT_FAMILY, useTheme, type ColorName } from './theme';

/** As on iOS and Android, large text grows less: a title stops just above body text at 200%. */
const MAX_SCALED_FONT_SIZE = 36;

const TEXT_VARIANTS = {
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  body: { fontSize: 17, lineHeight: 24, fontWeight: '400' },
  bodyStrong: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
} as const;

interface ColoredTextProps extends NativeTextProps {
  color?: ColorName;
}

function ScaledText({
  fontSize,
  lineHeight,
  color = 'text',
  maxFontSizeMultiplier,
  style,
  ...props
}: ColoredTextProps & { fontSize: number; lineHeight: number }): ReactNode {
  const { colors } = useTheme();
  const maxScale = Math.min(
    maxFontSizeMultiplier ?? Math.max(MAX_SCALED_FONT_SIZE / fontSize, 1),
    use(FontScaleLimit),
  );
  const scale = Math.min(getManualFontScale(), maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        { color: colors[color], fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        style,
      ]}
      {...props}
    />
  );
}

export function Text({
  variant = 'body',
  style,
  ...props
}: ColoredTextProps & { variant?: keyof typeof TEXT_VARIANTS }): ReactNode {
  const { fontWeight, ...metrics } = TEXT_VARIANTS[variant];
  return <ScaledText {...metrics} style={[{ fontWeight }, style]} {...props} />;
}

/** A distance, kilometre, speed, count or code, in the sign typeface. */
export function Digits({
  size = 24,
  style,
  ...props
}: ColoredTextProps & { size?: number }): ReactNode {
  return (
    <ScaledText
      fontSize={size}
      lineHeight={Math.round(size * 1.2)}
      style={[{ fontFamily: DIGITS_FONT_FAMILY }, style]}
      {...props}
    />
  );
}
