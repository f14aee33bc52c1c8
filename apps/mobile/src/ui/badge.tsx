import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

interface BadgeProps {
  label: string;
  tone?: 'neutral' | 'warning' | 'danger';
  icon?: IconGlyph;
  testID?: string;
}

/** A short status label, such as "Official" or "Hidden". */
export function Badge({ label, tone = 'neutral', icon, testID }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]} testID={testID}>
      {icon && <Icon glyph={icon} size={14} />}
      <Text variant="captionStrong" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
