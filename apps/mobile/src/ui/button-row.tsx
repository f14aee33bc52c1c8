import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from './font-scale';
import { SPACING } from './theme';

const MIN_BUTTON_WIDTH = 132;

/** Buttons of equal width, which stack when large text leaves them too little room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_BUTTON_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { flexBasis }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
