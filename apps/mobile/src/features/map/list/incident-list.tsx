import type { TextOnlyIncident } from '@traffic/core/api/incident';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { useTranslations } from '../../../i18n/language-context';
import { Text } from '../../../ui/text';
import { SPACING, useTheme } from '../../../ui/theme';
import { RoadAheadSummary } from '../../overview/road-ahead-summary';
import { translations } from '../translations';
import { IncidentRow, MAX_LIST_FONT_SCALE } from './incident-row';
import { NearestIncidents } from './nearest-incidents';
import { useLocalFirstOrder, useTextOnlyIncidents } from './use-text-only-incidents';

type ListProps = Pick<
  FlatListProps<TextOnlyIncident>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'windowSize' | 'testID'
>;

interface IncidentListProps {
  /** `FlatList`, or the variant that cooperates with the bottom sheet's gestures. */
  List: ComponentType<ListProps>;
  title?: ReactNode;
  /** Reports the height of the part above the text-only section. */
  onSummaryHeightChange?: (height: number) => void;
}

/** The nearest three incidents, the next 20 km of the freeway, and the text-only section. */
export function IncidentList({ List, title, onSummaryHeightChange }: IncidentListProps): ReactNode {
  const t = useTranslations(translations);
  const { colors } = useTheme();
  const textOnlyIncidents = useLocalFirstOrder(useTextOnlyIncidents());
  const header = (
    <>
      {title}
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) onSummaryHeightChange?.(layout.height);
        }}
      >
        <NearestIncidents />
        <RoadAheadSummary />
      </View>
      {textOnlyIncidents.length > 0 && (
        <Text
          role="heading"
          variant="captionStrong"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_LIST_FONT_SCALE}
          style={[styles.heading, { backgroundColor: colors.background }]}
        >
          {t('textOnly')}
        </Text>
      )}
    </>
  );
  return (
    <List
      data={textOnlyIncidents}
      renderItem={({ item }) => <IncidentRow incident={item} />}
      ListHeaderComponent={header}
      windowSize={5}
      testID="incident-list"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
