import type { LucideProps } from 'lucide-react-native';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from './theme';

/** The default export of `lucide-react-native/icons/NAME`. The package root bundles every icon. */
export type IconGlyph = ComponentType<LucideProps>;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ glyph: Glyph, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={2.1} />
    </View>
  );
}
