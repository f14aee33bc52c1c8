import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { getManualFontScale } from '../font-scale';
import { MAX_FONT_SCALE } from '../font-scale-limit';
import { Text } from '../text';
import { CONTROL_SIZE, DIGITS_FONT_FAMILY, RADIUS, SPACING, useTheme } from '../theme';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  hint?: string;
  /** Replaces `hint`, and is announced by screen readers. */
  error?: string;
  /** Sets the value in the sign typeface, for sign-in and referral codes. */
  isCode?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isCode = false,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, name } = useTheme();
  const themedStyle = {
    backgroundColor: colors.surface,
    borderColor: error ? colors.danger : colors.outline,
    color: colors.text,
    fontSize: (isCode ? 24 : 17) * Math.min(getManualFontScale(), MAX_FONT_SCALE),
  };
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance={name}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          themedStyle,
          isCode && styles.code,
          props.multiline && styles.multiline,
          style,
        ]}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: CONTROL_SIZE.regular + SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  code: { fontFamily: DIGITS_FONT_FAMILY, letterSpacing: 4 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
