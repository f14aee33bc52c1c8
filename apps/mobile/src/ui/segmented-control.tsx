import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from './font-scale';
import { Option } from './option';
import { Digits, Text } from './text';
import { CONTROL_SIZE, RADIUS, SPACING, useTheme } from './theme';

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
  // Enlarged labels no longer fit in equal widths.
  const isEnlarged = useFontScale() > 1;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.rule }]}
    >
      {options.map((option) => (
        <Option
          key={option.value}
          role="radio"
          isSegment
          isSelected={option.value === value}
          aria-label={option.accessibilityLabel}
          onPress={() => onChange(option.value)}
          testID={testID && `${testID}-${option.value}`}
          style={[styles.segment, isEnlarged && styles.enlargedSegment]}
        >
          {isNumeric ? (
            <Digits size={22}>{option.label}</Digits>
          ) : (
            <Text variant="bodyStrong">{option.label}</Text>
          )}
        </Option>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  segment: {
    justifyContent: 'center',
    minWidth: CONTROL_SIZE.regular,
    minHeight: CONTROL_SIZE.regular + SPACING.xs,
    padding: SPACING.xs,
  },
  enlargedSegment: { flexBasis: 'auto', paddingHorizontal: SPACING.sm },
});
