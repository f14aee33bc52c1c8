import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useIsLargeText } from './font-scale-limit';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconGlyph;
  /** Shown before the title, such as a `KindIcon`. */
  leading?: ReactNode;
  isDestructive?: boolean;
  testID?: string;
}

function RowContent(props: RowContentProps & { value?: string }): ReactNode {
  const color = props.isDestructive ? 'danger' : 'text';
  const isLargeText = useIsLargeText();
  return (
    <>
      {props.icon && !isLargeText && <Icon glyph={props.icon} color={color} />}
      {props.leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={color} style={styles.title}>
            {props.title}
          </Text>
          {props.value !== undefined && <Text color="secondaryText">{props.value}</Text>}
        </View>
        {props.description ? (
          <Text variant="caption" color="secondaryText">
            {props.description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface RowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron. It may hold a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({ trailing, onPress, testID, ...content }: RowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && !content.isDestructive;
  return (
    <Container {...(onPress && { onPress })} style={styles.row} testID={testID}>
      <RowContent {...content} />
      {trailing ?? (hasChevron && <Icon glyph={ChevronRight} size={20} color="secondaryText" />)}
    </Container>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

const THUMB_COLORS = { thumbColor: '#FFFFFF', activeThumbColor: '#FFFFFF' };

/** The whole row is the touch target. Assistive technology sees one switch, named `title`. */
export function SwitchRow({ value, onValueChange, testID, ...content }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.switchRow}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onValueChange(!value)}
        style={[styles.row, styles.texts]}
      >
        <RowContent {...content} />
      </Touchable>
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={onValueChange}
        trackColor={{ false: colors.outline, true: colors.amber }}
        testID={testID}
        {...THUMB_COLORS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  switchRow: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  title: { flexGrow: 1, maxWidth: '100%' },
});
