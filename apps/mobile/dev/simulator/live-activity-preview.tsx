import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveActivityView } from '../../src/platform/live-activity/live-activity-presenter';
import { KindIcon } from '../../src/ui/kind-icon';
import { Digits, Text } from '../../src/ui/text';
import { SPACING } from '../../src/ui/theme';

/** Shows the content that the app sends, in the shapes of the Dynamic Island and the Lock Screen. */
export function LiveActivityPreview({ view }: { view: LiveActivityView | null }): ReactNode {
  if (view === null) return <Text color="secondaryText">Start a driving session in the app.</Text>;
  const { kind, title, subtitle, distance } = view;
  return (
    <View style={styles.preview} testID="live-activity-preview">
      <View style={[styles.shape, styles.island]}>
        {kind && <KindIcon kind={kind} size={22} />}
        <Text variant="captionStrong" color="amber" numberOfLines={1}>
          {distance ? `${distance.value} ${distance.unit}` : title}
        </Text>
      </View>
      <View style={[styles.shape, styles.lockScreen]}>
        {kind && <KindIcon kind={kind} size={48} />}
        <View style={styles.text}>
          <Text variant="heading" color="panelText">
            {title}
          </Text>
          <Text variant="caption" color="panelSecondaryText">
            {subtitle}
          </Text>
        </View>
        {distance && (
          <Digits size={36} color="amber">
            {distance.value} <Text color="amber">{distance.unit}</Text>
          </Digits>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: 20,
    backgroundColor: 'black',
  },
  island: { alignSelf: 'center', width: 230, height: 38 },
  lockScreen: { minHeight: 84 },
  text: { flex: 1 },
});
