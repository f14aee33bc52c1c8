import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../i18n/language-context';
import { IconButton } from './button';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { CONTROL_SIZE, RADIUS, SPACING, useTheme } from './theme';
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

/** Banners share the screen with the map, which larger text would cover. */
const MAX_BANNER_FONT_SCALE = 1.4;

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
  const toneStyle = { backgroundColor: colors[`${tone}Fill`], borderColor: colors.outline };
  return (
    <View role="status" style={[styles.banner, toneStyle]} testID={testID}>
      <View style={styles.content}>
        {icon && <Icon glyph={icon} size={18} />}
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text
            variant="captionStrong"
            color="link"
            maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && <IconButton icon={X} label={t('dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  content: {
    flex: 1,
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
