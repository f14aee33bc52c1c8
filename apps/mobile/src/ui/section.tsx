import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

interface SectionProps {
  title?: string;
  /** An explanation under the content. */
  footer?: string;
  /** `rows`: a surface with a rule between children. `padded`: a surface. `plain`: no surface. */
  variant?: 'rows' | 'padded' | 'plain';
  children: ReactNode;
  testID?: string;
}

/** Draws a hairline between its children. */
function RuledList({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return Children.toArray(children).map((child, index) => (
    <View
      key={isValidElement(child) ? child.key : index}
      style={index > 0 && [styles.rule, { borderColor: colors.rule }]}
    >
      {child}
    </View>
  ));
}

export function Section({
  title,
  footer,
  variant = 'rows',
  children,
  testID,
}: SectionProps): ReactNode {
  const { colors } = useTheme();
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.rule };
  return (
    <View style={styles.section} testID={testID}>
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="captionStrong" color="secondaryText">
          {title}
        </Text>
      )}
      <View style={[variant !== 'plain' && [styles.surface, surfaceStyle], styles[variant]]}>
        {variant === 'rows' ? <RuledList>{children}</RuledList> : children}
      </View>
      {footer !== undefined && (
        <Text variant="caption" color="secondaryText">
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  surface: { borderRadius: RADIUS.control, borderWidth: StyleSheet.hairlineWidth },
  rule: { borderTopWidth: StyleSheet.hairlineWidth },
  rows: {},
  padded: { gap: SPACING.md, padding: SPACING.lg },
  plain: { gap: SPACING.md },
});
