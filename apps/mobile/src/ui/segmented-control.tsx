import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Digits, Text } from './text';
import { CONTROL_SIZE, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sets the option labels in the sign typeface. */
  isNumeric?: boolean;
  /** Each option gets the test id `${testID}-${value}`. */
  testID?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isNumeric = false,
  testID,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.rule }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'amber' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            testID={testID && `${testID}-${option.value}`}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.panel, borderColor: colors.selectedFrame },
            ]}
          >
            {isNumeric ? (
              <Digits size={22} color={color} maxFontSizeMultiplier={1.5}>
                {option.label}
              </Digits>
            ) : (
              <Text
                variant="bodyStrong"
                color={color}
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CONTROL_SIZE.regular + SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { textAlign: 'center' },
});
