import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../i18n/language-context';
import { IconButton } from './button';
import { useLimitedFontScale } from './font-scale-limit';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { CONTROL_SIZE, MAX_CONTENT_WIDTH, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';
import { translations } from './translations';

export interface BannerProps {
  message: string;
  tone?: 'neutral' | 'warning' | 'danger';
  icon?: IconGlyph;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  testID?: string;
}

/** At a font scale of 1. An action that would leave the message less moves under it. */
const MIN_MESSAGE_WIDTH = 136;

/** A lasting condition, shown in the layout. Use a toast for the result of an action. */
export function Banner({
  message,
  tone = 'neutral',
  icon,
  action,
  onDismiss,
  testID,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const t = useTranslations(translations);
  const flexBasis = MIN_MESSAGE_WIDTH * useLimitedFontScale();
  const toneStyle = { backgroundColor: colors[`${tone}Fill`], borderColor: colors.outline };
  return (
    <View role="status" style={[styles.banner, toneStyle]} testID={testID}>
      <View style={styles.body}>
        <View style={[styles.content, { flexBasis }]}>
          {icon && <Icon glyph={icon} size={18} />}
          <Text variant="captionStrong" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="captionStrong" color="link" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && <IconButton icon={X} label={t('dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: { flex: 1 },
  action: {
    justifyContent: 'center',
    minHeight: CONTROL_SIZE.regular,
    minWidth: CONTROL_SIZE.regular,
    paddingRight: SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
