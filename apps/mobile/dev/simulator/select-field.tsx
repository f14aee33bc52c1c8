import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../src/ui/text';
import { CONTROL_SIZE, RADIUS, SPACING, useTheme } from '../../src/ui/theme';

interface SelectFieldProps {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

export function SelectField({ label, options, value, onChange }: SelectFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ gap: SPACING.xs }}>
      <Text variant="captionStrong" color="secondaryText" aria-hidden>
        {label}
      </Text>
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          height: CONTROL_SIZE.regular + SPACING.xs,
          padding: SPACING.sm,
          fontSize: 17,
          color: colors.text,
          background: colors.surface,
          border: `1px solid ${colors.outline}`,
          borderRadius: RADIUS.control,
        }}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </View>
  );
}
