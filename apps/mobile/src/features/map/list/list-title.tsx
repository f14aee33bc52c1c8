import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../../i18n/language-context';
import { Text } from '../../../ui/text';
import { CONTROL_SIZE, SPACING } from '../../../ui/theme';
import { useIsShowingAhead } from '../../driving/use-alert-view';
import { translations } from '../translations';

/** `children` go at the trailing edge. */
export function ListTitle({ children }: { children?: ReactNode }): ReactNode {
  const t = useTranslations(translations);
  const isShowingAhead = useIsShowingAhead();
  return (
    <View style={styles.line}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.2} style={styles.title}>
        {t(isShowingAhead ? 'listAhead' : 'listAround')}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: CONTROL_SIZE.regular,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
});
