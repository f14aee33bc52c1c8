import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { Icon } from '../../ui/icon';
import { KindIcon } from '../../ui/kind-icon';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getSpeedBand } from '../conditions/speed-bands';
import { INCIDENT_ROW_HEIGHT } from '../map/list/incident-row';
import { getLengthKm, getOffsetKm, getOverlapKm, getTravelMinutes } from './carriageway-profile';
import { translations } from './translations';
import { useCarriageway, useVehicleMilepost, type RouteSelection } from './use-carriageway';
import { useTripFormats } from './use-trip-formats';

const SUMMARY_LENGTH_KM = 20;
const ICON_SIZE = 18;

function SummaryStrip(props: RouteSelection & { milepostKm: number }): ReactNode {
  const t = useTranslations(translations);
  const { colors } = useTheme();
  const router = useRouter();
  const { formatDuration, formatLength, formatSpeed } = useTripFormats();
  const { segments, milepostIncidents } = useCarriageway(props);

  const startOffsetKm = getOffsetKm(props.carriageway, props.milepostKm);
  const endOffsetKm = Math.min(
    startOffsetKm + SUMMARY_LENGTH_KM,
    segments.at(-1)?.endOffsetKm ?? 0,
  );
  const range = { startOffsetKm, endOffsetKm };
  const segmentsAhead = segments.filter((segment) => getOverlapKm(segment, range) > 0);
  if (segmentsAhead.length === 0) return null;

  const incidentsAhead = milepostIncidents.filter((entry) => getOverlapKm(entry, range) >= 0);
  const minutes = getTravelMinutes(segments, range);
  const title = [t('roadAhead', { distance: formatLength(getLengthKm(range)) })]
    .concat(minutes === null ? [] : formatDuration(minutes))
    .join(' · ');
  const speedsKmh = segmentsAhead.flatMap(({ speedKmh }) => speedKmh ?? []);
  const { value, unit } = formatSpeed(Math.min(...speedsKmh));
  const speedText =
    speedsKmh.length > 0 ? t('slowest', { speed: `${value} ${unit}` }) : t('speedUnknown');

  return (
    <Touchable
      aria-label={[title, speedText, t('incidentCount', { count: incidentsAhead.length })].join(
        ', ',
      )}
      onPress={() => router.navigate('/overview')}
      style={[styles.summary, { borderColor: colors.rule }]}
      testID="road-ahead"
    >
      <View style={styles.line}>
        <View style={styles.texts}>
          <Text variant="captionStrong">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {speedText}
          </Text>
        </View>
        <Icon glyph={ChevronRight} size={16} color="secondaryText" />
      </View>
      <View style={[styles.line, styles.strip]}>
        {segmentsAhead.map((segment) => {
          const band = segment.speedKmh === null ? null : getSpeedBand(segment.speedKmh);
          const style = {
            flex: getOverlapKm(segment, range) * 1000,
            height: (band?.width ?? 2) + 2,
            backgroundColor: band?.color ?? colors.rule,
          };
          return <View key={segment.startKm} style={style} />;
        })}
        <View style={styles.iconTrack}>
          {incidentsAhead.map(({ incident, ...entry }) => {
            const fraction = Math.max(entry.startOffsetKm - startOffsetKm, 0) / getLengthKm(range);
            return (
              <View key={incident.id} style={[styles.icon, { left: `${fraction * 100}%` }]}>
                <KindIcon kind={incident.kind} size={ICON_SIZE} />
              </View>
            );
          })}
        </View>
      </View>
    </Touchable>
  );
}

/** Speeds and incidents on the next 20 km. Renders nothing off a freeway or expressway. */
export function RoadAheadSummary(): ReactNode {
  const vehicleMilepost = useVehicleMilepost();
  return vehicleMilepost && <SummaryStrip {...vehicleMilepost} />;
}

const styles = StyleSheet.create({
  summary: {
    justifyContent: 'center',
    gap: 2,
    minHeight: INCIDENT_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  strip: { height: ICON_SIZE },
  iconTrack: { position: 'absolute', top: 0, left: 0, right: ICON_SIZE },
  icon: { position: 'absolute' },
});
