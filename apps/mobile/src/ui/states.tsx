/** What a screen or a list shows instead of its content. */
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslations } from '../i18n/language-context';
import { Button } from './button';
import { useIsLargeText } from './font-scale-limit';
import { Icon, type IconGlyph } from './icon';
import { Panel } from './panel';
import { Text } from './text';
import { SPACING, useTheme } from './theme';
import { translations } from './translations';
import { useHeightClass } from './use-height-class';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function EmptyState({ icon, title, message, action, testID }: EmptyStateProps): ReactNode {
  // Large text in landscape needs the icon's height to keep the action on the screen.
  const isLargeText = useIsLargeText();
  const hasIcon = useHeightClass() !== 'compact' || !isLargeText;
  return (
    <View style={styles.state} testID={testID}>
      {hasIcon && (
        <Panel style={styles.sign}>
          <Icon glyph={icon} size={32} color="amber" />
        </Panel>
      )}
      <Text variant="heading" style={styles.centered}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" style={styles.centered}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({
  onRetry,
  ...overrides
}: Partial<EmptyStateProps> & { onRetry: () => void }): ReactNode {
  const t = useTranslations(translations);
  return (
    <EmptyState
      icon={CloudOff}
      title={t('loadFailed')}
      message={t('checkConnection')}
      action={{ label: t('retry'), onPress: onRetry }}
      testID="error-state"
      {...overrides}
    />
  );
}

export function LoadingState(): ReactNode {
  const { colors } = useTheme();
  const t = useTranslations(translations);
  return (
    <View role="status" style={styles.state} testID="loading-state">
      <ActivityIndicator aria-hidden size="large" color={colors.secondaryText} />
      <Text color="secondaryText">{t('loading')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  sign: { marginBottom: SPACING.sm, padding: SPACING.lg },
  centered: { textAlign: 'center' },
  action: { marginTop: SPACING.md, minWidth: 160 },
});
