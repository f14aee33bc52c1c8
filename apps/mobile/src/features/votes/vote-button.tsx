import type { VoteType } from '@traffic/core/api/reports';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { CONTROL_SIZE, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { translations } from './translations';

const APPEARANCES = {
  thank: { icon: ThumbsUp, variant: 'primary', size: 'driving' },
  cleared: { icon: CircleCheck, variant: 'secondary', size: 'driving' },
  flag: { icon: Flag, variant: 'link', size: 'regular' },
} as const;

interface VoteButtonProps {
  type: VoteType;
  /** A vote cannot be withdrawn, so a cast one is a status and no longer a button. */
  isCast: boolean;
  isLoading: boolean;
  onPress: () => void;
}

export function VoteButton({ type, isCast, ...props }: VoteButtonProps): ReactNode {
  const t = useTranslations(translations);
  const { colors } = useTheme();
  const appearance = APPEARANCES[type];
  if (!isCast) {
    return (
      <Button
        label={t(type)}
        style={styles.fill}
        testID={`vote-${type}`}
        {...appearance}
        {...props}
      />
    );
  }
  const frame = { backgroundColor: colors.neutralFill, minHeight: CONTROL_SIZE[appearance.size] };
  return (
    <View style={[styles.fill, styles.status, frame]}>
      <Icon glyph={Check} />
      <Text variant="bodyStrong" style={styles.label}>
        {t(`${type}Cast`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
