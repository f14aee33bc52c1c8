import { UNKNOWN_ROAD_NAME } from '@traffic/core/api/incident';
import { formatRoadLine } from '@traffic/core/incidents/incident-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { Panel } from '../../ui/panel';
import { RouteShield } from '../../ui/route-shield';
import { Digits, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useAlertView } from '../driving/use-alert-view';
import { translations } from './translations';

/** The road, direction and kilometre that a driver gives in an emergency call. */
export function CurrentRoadSign(): ReactNode {
  const t = useTranslations(translations);
  const language = useLanguage();
  const road = useAlertView((view) => view.currentRoad);
  if (!road || road.roadName === UNKNOWN_ROAD_NAME) return null;

  return (
    <Panel
      accessible
      role="img"
      aria-label={t('currentRoad', { road: formatRoadLine(road, language) })}
      style={styles.sign}
      testID="current-road"
    >
      <RouteShield roadName={road.roadName} size={26} />
      <Text variant="bodyStrong" color="panelText" style={styles.name}>
        {formatRoadLine({ ...road, milepostKm: null }, language)}
        {road.milepostKm !== null && (
          // The fixed decimal keeps the sign's width steady at each whole kilometre.
          <Digits size={20} color="amber" style={styles.milepost}>
            {` ${road.milepostKm.toFixed(1)}K`}
          </Digits>
        )}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: 36,
    pointerEvents: 'none',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  name: { flexShrink: 1 },
  milepost: { fontWeight: 'normal' },
});
