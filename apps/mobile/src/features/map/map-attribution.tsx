import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { SPACING, useTheme } from '../../ui/theme';

/** The credit that the base map's licences require. The About screen has the links. */
export function MapAttribution(): ReactNode {
  const { name, colors } = useTheme();
  const styleUrl = useApplication().configuration.baseMapStyleUrls[name];
  const hostCredit = styleUrl.includes('openfreemap.org') ? 'OpenFreeMap © OpenMapTiles ' : '';
  return (
    <Text
      allowFontScaling={false}
      style={[styles.credit, { color: colors.secondaryText, backgroundColor: colors.background }]}
    >
      {`${hostCredit}© OpenStreetMap`}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: 0,
    paddingHorizontal: SPACING.xs,
    fontSize: 10,
    lineHeight: 14,
  },
});
