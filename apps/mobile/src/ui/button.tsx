import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { CONTROL_SIZE, RADIUS, SPACING, useTheme, type ColorName } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link' | 'panel';

const BUTTON_COLORS: Record<
  ButtonVariant,
  { label: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { label: 'ink', fill: 'amber', border: 'amber' },
  secondary: { label: 'text', fill: 'surface', border: 'outline' },
  danger: { label: 'danger', fill: 'surface', border: 'danger' },
  link: { label: 'link' },
  panel: { label: 'panelText', fill: 'panel', border: 'panelFrame' },
};

interface ControlProps {
  label: string;
  onPress: () => void;
  /** `driving` is for controls used while the vehicle moves. */
  size?: keyof typeof CONTROL_SIZE;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface ButtonProps extends ControlProps {
  variant?: ButtonVariant;
  icon?: IconGlyph;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
}

function useFrameStyle(variant: ButtonVariant): ViewStyle {
  const { colors } = useTheme();
  const { fill, border } = BUTTON_COLORS[variant];
  return {
    backgroundColor: fill ? colors[fill] : 'transparent',
    borderColor: border ? colors[border] : 'transparent',
  };
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const frameStyle = useFrameStyle(variant);
  const color = BUTTON_COLORS[variant].label;
  const isLarge = size === 'driving';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.frame,
        styles.labelled,
        frameStyle,
        { minHeight: CONTROL_SIZE[size], paddingHorizontal: isLarge ? SPACING.xs : SPACING.md },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon glyph={icon} color={color} size={isLarge ? 24 : 20} />}
      <Text variant={isLarge ? 'heading' : 'bodyStrong'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends ControlProps {
  icon: IconGlyph;
  /** Without a variant the button has no frame. */
  variant?: ButtonVariant;
  color?: ColorName;
}

/** A square button whose `label` is only read by screen readers. */
export function IconButton({
  label,
  icon,
  variant,
  color = variant ? BUTTON_COLORS[variant].label : 'text',
  size = 'regular',
  isDisabled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const frameStyle = useFrameStyle(variant ?? 'link');
  const side = CONTROL_SIZE[size];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.frame, frameStyle, { width: side, height: side }, style]}
      {...props}
    >
      <Icon glyph={icon} color={color} size={size === 'driving' ? 28 : 22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  labelled: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.md - 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
