import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../../i18n/language-context';
import { Text } from '../../../ui/text';
import { CONTROL_SIZE, SPACING } from '../../../ui/theme';
import { useAlertView, useIsShowingAhead } from '../../driving/use-alert-view';
import { translations } from '../translations';
import { NearestIncidentsStrip } from './nearest-incidents-strip';

interface ListTitleProps {
  /** The list's rows are out of view, so the nearest incidents replace the title and the caption. */
  isListHidden?: boolean;
  caption?: string;
  trailing?: ReactNode;
}

export function ListTitle({ isListHidden = false, caption, trailing }: ListTitleProps): ReactNode {
  const t = useTranslations(translations);
  const isShowingAhead = useIsShowingAhead();
  const hasIncidents = useAlertView((view) => view.nearestIncidents.length > 0);
  return (
    <View style={styles.line}>
      {isListHidden && hasIncidents ? (
        <NearestIncidentsStrip />
      ) : (
        <>
          <Text variant="bodyStrong" style={styles.title}>
            {t(isShowingAhead ? 'listAhead' : 'listAround')}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.caption}>
            {caption}
          </Text>
        </>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: CONTROL_SIZE.regular,
    paddingHorizontal: SPACING.lg,
  },
  title: { flexGrow: 1 },
  caption: { flexShrink: 1 },
});
