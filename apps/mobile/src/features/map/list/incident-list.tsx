import type { TextOnlyIncident } from '@traffic/core/api/incident';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View, type FlatListProps, type LayoutChangeEvent } from 'react-native';
import { useTranslations } from '../../../i18n/language-context';
import {
  FontScaleLimit,
  MAX_FONT_SCALE,
  MAX_INLINE_FONT_SCALE,
} from '../../../ui/font-scale-limit';
import { Text } from '../../../ui/text';
import { SPACING, useTheme } from '../../../ui/theme';
import { useHeightClass } from '../../../ui/use-height-class';
import { RoadAheadSummary } from '../../overview/road-ahead-summary';
import { translations } from '../translations';
import { IncidentRow } from './incident-row';
import { NearestIncidents } from './nearest-incidents';
import { useLocalFirstOrder, useTextOnlyIncidents } from './use-text-only-incidents';

type ListProps = Pick<
  FlatListProps<TextOnlyIncident>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'windowSize' | 'testID'
>;

export interface IncidentListProps {
  /** `FlatList`, or the variant that cooperates with the bottom sheet's gestures. */
  List: ComponentType<ListProps>;
  title?: ReactNode;
  /** `summary` is everything above the text-only section, and starts with `nearest`. */
  onHeightChange?: (part: 'summary' | 'nearest', height: number) => void;
}

/** The nearest three incidents, the next 20 km of the freeway, and the text-only section. */
export function IncidentList({ List, title, onHeightChange }: IncidentListProps): ReactNode {
  const t = useTranslations(translations);
  const { colors } = useTheme();
  const textOnlyIncidents = useLocalFirstOrder(useTextOnlyIncidents());
  const maxFontScale = useHeightClass() === 'compact' ? MAX_INLINE_FONT_SCALE : MAX_FONT_SCALE;

  function reportHeight(part: 'summary' | 'nearest', { nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > 0) onHeightChange?.(part, nativeEvent.layout.height);
  }

  const header = (
    <>
      {title}
      <View onLayout={(event) => reportHeight('summary', event)}>
        <View onLayout={(event) => reportHeight('nearest', event)}>
          <NearestIncidents />
        </View>
        <RoadAheadSummary />
      </View>
      {textOnlyIncidents.length > 0 && (
        <Text
          role="heading"
          variant="captionStrong"
          color="secondaryText"
          style={[styles.heading, { backgroundColor: colors.background }]}
        >
          {t('textOnly')}
        </Text>
      )}
    </>
  );
  return (
    <FontScaleLimit value={maxFontScale}>
      <List
        data={textOnlyIncidents}
        renderItem={({ item }) => <IncidentRow incident={item} />}
        ListHeaderComponent={header}
        windowSize={5}
        testID="incident-list"
      />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
