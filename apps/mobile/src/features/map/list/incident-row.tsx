import { UNKNOWN_ROAD_NAME, type Incident } from '@traffic/core/api/incident';
import { formatDistance } from '@traffic/core/incidents/distance-text';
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
import { Icon } from '../../../ui/icon';
import { KindIcon } from '../../../ui/kind-icon';
import { Digits, Text } from '../../../ui/text';
import { SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useOpenIncident } from '../../incident-detail/use-open-incident';
import { useSettings } from '../../settings/use-settings';
import { translations } from '../translations';

export const INCIDENT_ROW_HEIGHT = 56;
/** Incident Detail shows the same text at any size. */
export const MAX_LIST_FONT_SCALE = 1.4;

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
  const distance = distanceM ? formatDistance(distanceM, settings) : null;
  const distanceText = distanceM === 0 ? t('here') : distance?.text;

  return (
    <Touchable
      aria-label={[title, distanceText, description, isOfficial && t('official')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openIncident(incident.id)}
      style={[styles.row, { borderColor: colors.rule }, style]}
      testID={`incident-row-${incident.id}`}
    >
      <KindIcon kind={incident.kind} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_LIST_FONT_SCALE}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {isOfficial && <Icon glyph={ShieldCheck} size={16} color="secondaryText" />}
        </View>
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_LIST_FONT_SCALE}
          numberOfLines={distanceM === undefined ? 2 : 1}
        >
          {description}
        </Text>
      </View>
      {distanceText !== undefined && (
        <View style={styles.distance}>
          {distance && <Digits maxFontSizeMultiplier={1.2}>{distance.value}</Digits>}
          <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
            {distance ? ` ${distance.unit}` : distanceText}
          </Text>
        </View>
      )}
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
  distance: { flexDirection: 'row', alignItems: 'baseline' },
});
