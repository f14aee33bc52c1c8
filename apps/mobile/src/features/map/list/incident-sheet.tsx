import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../../i18n/language-context';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { CONTROL_SIZE, RADIUS, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { translations } from '../translations';
import { IncidentList } from './incident-list';
import { ListTitle } from './list-title';
import { useTextOnlyIncidents } from './use-text-only-incidents';

export const SHEET_HANDLE_HEIGHT = CONTROL_SIZE.regular;

function SheetHandle(props: { isExpanded: boolean; onPress: () => void }): ReactNode {
  const t = useTranslations(translations);
  const { colors } = useTheme();
  const textOnlyCount = useTextOnlyIncidents().length;
  return (
    <Touchable aria-expanded={props.isExpanded} onPress={props.onPress} testID="sheet-handle">
      <View style={[styles.grip, { backgroundColor: colors.outline }]} />
      <ListTitle>
        {textOnlyCount > 0 && (
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
            {t('textOnlyCount', { count: textOnlyCount })}
          </Text>
        )}
        <Icon glyph={props.isExpanded ? ChevronDown : ChevronUp} color="secondaryText" />
      </ListTitle>
    </Touchable>
  );
}

interface IncidentSheetProps {
  restingHeight: number;
  onSummaryHeightChange: (height: number) => void;
}

/** Rests at `restingHeight`. A drag or a tap on its handle expands it over its parent. */
export function IncidentSheet({
  restingHeight,
  onSummaryHeightChange,
}: IncidentSheetProps): ReactNode {
  const { colors } = useTheme();
  const [snapIndex, setSnapIndex] = useState(0);
  const snapPoints = useMemo(() => [restingHeight, '100%'], [restingHeight]);
  return (
    <BottomSheet
      index={snapIndex}
      snapPoints={snapPoints}
      onChange={(index) => setSnapIndex(Math.max(index, 0))}
      animateOnMount={false}
      enableDynamicSizing={false}
      handleComponent={null}
      backgroundComponent={null}
      // By default the sheet is one adjustable element, which hides its rows from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[styles.sheet, { backgroundColor: colors.surface, borderColor: colors.rule }]}
    >
      <SheetHandle isExpanded={snapIndex === 1} onPress={() => setSnapIndex(1 - snapIndex)} />
      <IncidentList List={BottomSheetFlatList} onSummaryHeightChange={onSummaryHeightChange} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  grip: { position: 'absolute', top: 6, alignSelf: 'center', width: 32, height: 3 },
});
