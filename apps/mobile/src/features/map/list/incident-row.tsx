import { UNKNOWN_ROAD_NAME, type Incident } from '@traffic/core/api/incident';
import {
  formatIncidentTitle,
  formatRoadLine,
  formatSummaryLine,
} from '@traffic/core/incidents/incident-text';
import { isReportedCleared } from '@traffic/core/incidents/severity';
import { localizeName, REPORTED_CLEARED_LABEL } from '@traffic/core/incidents/vocabulary';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { localizeCounty } from '../../../i18n/county-names';
import { useTranslations } from '../../../i18n/language-context';
import { useIsLargeText } from '../../../ui/font-scale-limit';
import { Icon } from '../../../ui/icon';
import { KindIcon } from '../../../ui/kind-icon';
import { Text } from '../../../ui/text';
import { SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useOpenIncident } from '../../incident-detail/use-open-incident';
import { useSettings } from '../../settings/use-settings';
import { translations } from '../translations';
import { IncidentDistance, useDistanceFormatter } from './incident-distance';

export const INCIDENT_ROW_HEIGHT = 56;

interface IncidentRowProps {
  incident: Incident;
  /** 0 inside the incident's extent. Absent for a text-only incident. */
  distanceM?: number;
  /** Leaves the road and direction out, where the screen already names them. */
  isRoadImplied?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IncidentRow = memo(function IncidentRow({
  incident,
  distanceM,
  isRoadImplied = false,
  style,
}: IncidentRowProps) {
  const t = useTranslations(translations);
  const { colors } = useTheme();
  const settings = useSettings();
  const openIncident = useOpenIncident();
  const formatDistance = useDistanceFormatter();
  const isStacked = useIsLargeText();

  const { language } = settings;
  const title = formatIncidentTitle(incident, language);
  const isOfficial = incident.source === 'official';
  const isTextOnly = incident.lat === null;
  const road = isRoadImplied
    ? { ...incident, roadName: '', roadNameEn: '', direction: null }
    : incident;
  const description = [
    isReportedCleared(incident) && localizeName(REPORTED_CLEARED_LABEL, language),
    isTextOnly && incident.county && localizeCounty(incident.county, language),
    (!isTextOnly || incident.roadName !== UNKNOWN_ROAD_NAME) && formatRoadLine(road, language),
    isTextOnly ? incident.text : formatSummaryLine(incident, settings),
  ]
    .filter(Boolean)
    .join(' · ');
  const distance = distanceM === undefined ? null : formatDistance(distanceM);

  return (
    <Touchable
      aria-label={[title, distance?.text, description, isOfficial && t('official')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openIncident(incident.id)}
      style={[styles.row, { borderColor: colors.rule }, style]}
      testID={`incident-row-${incident.id}`}
    >
      <KindIcon kind={incident.kind} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {isOfficial && <Icon glyph={ShieldCheck} size={16} color="secondaryText" />}
        </View>
        {distance && isStacked && <IncidentDistance {...distance} />}
        <Text
          variant="caption"
          color="secondaryText"
          numberOfLines={isStacked ? 4 : distance ? 1 : 2}
        >
          {description}
        </Text>
      </View>
      {distance && !isStacked && <IncidentDistance {...distance} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: INCIDENT_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 5,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
