import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../../i18n/language-context';
import { Icon } from '../../../ui/icon';
import { CONTROL_SIZE, RADIUS, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { translations } from '../translations';
import { IncidentList, type IncidentListProps } from './incident-list';
import { ListTitle } from './list-title';
import { useTextOnlyIncidents } from './use-text-only-incidents';

export const SHEET_HANDLE_HEIGHT = CONTROL_SIZE.regular;

function SheetHandle(props: {
  isExpanded: boolean;
  isListHidden: boolean;
  onPress: () => void;
}): ReactNode {
  const t = useTranslations(translations);
  const { colors } = useTheme();
  const textOnlyCount = useTextOnlyIncidents().length;
  return (
    <Touchable aria-expanded={props.isExpanded} onPress={props.onPress} testID="sheet-handle">
      <View style={[styles.grip, { backgroundColor: colors.outline }]} />
      <ListTitle
        isListHidden={props.isListHidden}
        caption={textOnlyCount > 0 ? t('textOnlyCount', { count: textOnlyCount }) : undefined}
        trailing={<Icon glyph={props.isExpanded ? ChevronDown : ChevronUp} color="secondaryText" />}
      />
    </Touchable>
  );
}

interface IncidentSheetProps extends Pick<IncidentListProps, 'onHeightChange'> {
  restingHeight: number;
}

/** Rests at `restingHeight`. A drag or a tap on its handle expands it over its parent. */
export function IncidentSheet({ restingHeight, onHeightChange }: IncidentSheetProps): ReactNode {
  const { colors } = useTheme();
  const [snapIndex, setSnapIndex] = useState(0);
  // As a key, this resets the scroll position, so that the sheet rests on the nearest incidents.
  const [collapseCount, setCollapseCount] = useState(0);
  const snapPoints = useMemo(() => [restingHeight, '100%'], [restingHeight]);
  return (
    <BottomSheet
      index={snapIndex}
      snapPoints={snapPoints}
      onChange={(index) => {
        setSnapIndex(Math.max(index, 0));
        if (index === 0) setCollapseCount((count) => count + 1);
      }}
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
      <SheetHandle
        isExpanded={snapIndex === 1}
        isListHidden={snapIndex === 0 && restingHeight === SHEET_HANDLE_HEIGHT}
        onPress={() => setSnapIndex(1 - snapIndex)}
      />
      <IncidentList
        key={collapseCount}
        List={BottomSheetFlatList}
        onHeightChange={onHeightChange}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  grip: { position: 'absolute', top: 3, alignSelf: 'center', width: 32, height: 3 },
});
