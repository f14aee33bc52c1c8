import type { AlertContent } from '@traffic/core/alerts/alert-view';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { bindNumbersToUnits } from '../../i18n/line-breaks';
import { KindIcon } from '../../ui/kind-icon';
import { Panel } from '../../ui/panel';
import { RouteShield } from '../../ui/route-shield';
import { Digits, Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAlertView } from '../driving/use-alert-view';
import { useOpenIncident } from '../incident-detail/use-open-incident';

const DISTANCE_FONT_SIZE = 56;

/** Each digit has a cell of the same width, so that the number stays still as it counts down. */
function Countdown({ value, unit }: NonNullable<AlertContent['distance']>): ReactNode {
  return (
    <View style={styles.countdown} testID="alert-distance">
      {[...value].map((character, index) => (
        <Digits
          key={index}
          size={DISTANCE_FONT_SIZE}
          color="amber"
          style={character !== '.' && styles.digitCell}
        >
          {character}
        </Digits>
      ))}
      <Text variant="heading" color="amber">
        {` ${unit}`}
      </Text>
    </View>
  );
}

/** The next incident, traffic queue or camera. Renders nothing on a clear road. */
export function AlertPanel({ style }: { style?: ViewStyle }): ReactNode {
  const { colors } = useTheme();
  const openIncident = useOpenIncident();
  const alert = useAlertView((view) => view.nextAlert);
  if (!alert) return null;

  const { incidentId, kind, title, distance, roadName, roadLine, detail } = alert;
  const footerTexts = [roadLine, distance ? detail : ''].filter((text) => text !== '');
  const panel = (
    <Panel
      accessible={incidentId === null}
      role="img"
      aria-label={[title, distance?.text, roadLine, detail].filter(Boolean).join(', ')}
      style={style}
      testID="alert-panel"
    >
      <View style={styles.main}>
        <KindIcon kind={kind} size={72} />
        <View style={styles.fill}>
          <Text variant={distance ? 'heading' : 'title'} color={distance ? 'panelText' : 'amber'}>
            {title}
          </Text>
          {distance && <Countdown {...distance} />}
          {!distance && detail !== '' && (
            <Text variant="heading" color="panelText" numberOfLines={2}>
              {bindNumbersToUnits(detail)}
            </Text>
          )}
        </View>
      </View>
      {footerTexts.length > 0 && (
        <View style={[styles.footer, { borderColor: colors.panelFrame }]}>
          <RouteShield roadName={roadName} />
          <View style={styles.footerTexts}>
            {footerTexts.map((text) => (
              <Text
                key={text}
                variant="bodyStrong"
                color="panelText"
                numberOfLines={2}
                style={styles.footerText}
              >
                {text}
              </Text>
            ))}
          </View>
        </View>
      )}
    </Panel>
  );

  if (incidentId === null) return panel;
  return <Touchable onPress={() => openIncident(incidentId)}>{panel}</Touchable>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  main: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.md },
  countdown: { flexDirection: 'row', alignItems: 'baseline', marginTop: -6, marginBottom: -12 },
  digitCell: { width: DISTANCE_FONT_SIZE * 0.66, textAlign: 'center' },
  footerText: { flexShrink: 1 },
  footerTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 40,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
  },
});
