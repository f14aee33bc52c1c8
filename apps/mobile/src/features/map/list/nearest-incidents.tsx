import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApplication } from '../../../application/application-provider';
import { useTranslations } from '../../../i18n/language-context';
import { bindNumbersToUnits } from '../../../i18n/line-breaks';
import { Text } from '../../../ui/text';
import { SPACING, useTheme } from '../../../ui/theme';
import { useAlertView, useIsShowingAhead } from '../../driving/use-alert-view';
import { formatRadius } from '../../filters/radius-text';
import { useSettings } from '../../settings/use-settings';
import { translations } from '../translations';
import { INCIDENT_ROW_HEIGHT, IncidentRow } from './incident-row';

/** An empty list claims a clear road only when the app has a position and current data. */
function useEmptyMessage(): string {
  const t = useTranslations(translations);
  const settings = useSettings();
  const isShowingAhead = useIsShowingAhead();
  const hasVehicle = useAlertView((view) => view.vehicle !== null);
  const { store } = useApplication().incidentSync;
  const connectionState = useStore(store, (state) => state.connectionState);

  if (settings.kinds.length === 0) return t('allKindsOff');
  if (connectionState === 'offline' || connectionState === 'upgrade_required') {
    return t('incidentsUnknown');
  }
  if (!hasVehicle) return t('noLocation');
  if (connectionState === 'connecting') return t('loadingIncidents');
  const radius = formatRadius(settings.radiusKm, settings).text;
  return t(isShowingAhead ? 'clearAhead' : 'clearAround', { radius });
}

export function NearestIncidents(): ReactNode {
  const { colors } = useTheme();
  const nearestIncidents = useAlertView((view) => view.nearestIncidents);
  const road = useAlertView((view) => view.currentRoad);
  const emptyMessage = useEmptyMessage();
  return (
    <View testID="nearest-incidents">
      {nearestIncidents.map(({ incident, distanceM }) => (
        <IncidentRow
          key={incident.id}
          incident={incident}
          distanceM={distanceM}
          isRoadImplied={
            incident.milepostKm !== null &&
            incident.roadName === road?.roadName &&
            incident.direction === road.direction
          }
        />
      ))}
      {nearestIncidents.length === 0 && (
        <View style={[styles.empty, { borderColor: colors.rule }]}>
          <Text color="secondaryText">{bindNumbersToUnits(emptyMessage)}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    justifyContent: 'center',
    minHeight: INCIDENT_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
