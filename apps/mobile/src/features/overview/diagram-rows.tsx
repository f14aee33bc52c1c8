import type { Incident } from '@traffic/core/api/incident';
import { formatMilepost } from '@traffic/core/incidents/incident-text';
import { localizeName } from '@traffic/core/incidents/vocabulary';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { bindNumbersToUnits } from '../../i18n/line-breaks';
import { FontScaleLimit } from '../../ui/font-scale-limit';
import { Icon } from '../../ui/icon';
import { Panel } from '../../ui/panel';
import { Digits, Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { getSpeedBand } from '../conditions/speed-bands';
import { IncidentRow } from '../map/list/incident-row';
import { VehicleArrow } from '../map/pins';
import { getLengthKm, getTravelMinutes, type Segment } from './carriageway-profile';
import { translations } from './translations';
import { useTripFormats } from './use-trip-formats';

/** The milepost and the track leave a card too narrow for words at a larger scale. */
const MAX_CARD_FONT_SCALE = 1.4;

interface DiagramRowProps extends ViewProps {
  milepostKm?: number;
  /** The segments whose speeds colour the upper and lower half of the row's line. */
  line: [upper: Segment | undefined, lower: Segment | undefined];
  symbol?: ReactNode;
}

function DiagramRow({ milepostKm, line, symbol, children, ...props }: DiagramRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row} {...props}>
      <Digits size={15} color="secondaryText" maxFontSizeMultiplier={1.1} style={styles.milepost}>
        {milepostKm !== undefined && formatMilepost(milepostKm)}
      </Digits>
      <View style={styles.track}>
        {line.map((segment, index) => {
          const band = segment?.speedKmh ? getSpeedBand(segment.speedKmh) : null;
          const backgroundColor = segment && (band?.color ?? colors.outline);
          return (
            <View key={index} style={{ flex: 1, width: (band?.width ?? 1) * 2, backgroundColor }} />
          );
        })}
        <View style={[StyleSheet.absoluteFill, styles.symbol]}>{symbol}</View>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export const FacilityRow = memo(function FacilityRow(props: {
  previousSegment: Segment | undefined;
  segment: Segment;
  isLast: boolean;
  /** From the vehicle, or else from the start of the route. */
  arrivalMinutes: number | null;
}) {
  const { previousSegment, segment, isLast, arrivalMinutes } = props;
  const t = useTranslations(translations);
  const language = useLanguage();
  const { colors } = useTheme();
  const { formatDuration } = useTripFormats();
  const facility = segment.startFacility;
  const nodeStyle = { backgroundColor: colors.surface, borderColor: colors.text };
  return (
    <DiagramRow
      accessible
      milepostKm={segment.startKm}
      line={[previousSegment, isLast ? undefined : segment]}
      symbol={
        <View style={[styles.node, nodeStyle]}>
          {facility?.kind === 'service_area' && <Icon glyph={Utensils} size={14} />}
        </View>
      }
      testID="facility-row"
    >
      <Text variant="bodyStrong" style={styles.name}>
        {facility ? localizeName(facility.name, language) : t(isLast ? 'routeEnd' : 'routeStart')}
      </Text>
      {arrivalMinutes !== null && (
        <Text variant="caption" color="secondaryText">
          {t('arrival', { duration: formatDuration(arrivalMinutes) })}
        </Text>
      )}
    </DiagramRow>
  );
});

export const SpeedRow = memo(function SpeedRow(props: {
  segment: Segment;
  /** False on a route with no speeds at all, where each row would repeat that. */
  isSpeedExpected: boolean;
}) {
  const { segment, isSpeedExpected } = props;
  const t = useTranslations(translations);
  const { formatDuration, formatLength, formatSpeed } = useTripFormats();
  const speed = segment.speedKmh === null ? null : formatSpeed(segment.speedKmh);
  const minutes = getTravelMinutes([segment], segment);
  const details = [
    speed?.unit ?? (isSpeedExpected && t('speedUnknown')),
    formatLength(getLengthKm(segment)),
    minutes !== null && formatDuration(minutes),
  ];
  return (
    <DiagramRow accessible line={[segment, segment]} testID="speed-row">
      <Text variant="caption" color="secondaryText" style={styles.name}>
        {speed && <Digits size={20}>{`${speed.value} `}</Digits>}
        {bindNumbersToUnits(details.filter(Boolean).join(' · '))}
      </Text>
    </DiagramRow>
  );
});

export const DiagramIncidentRow = memo(function DiagramIncidentRow(props: {
  incident: Incident;
  segment: Segment;
}) {
  const { colors } = useTheme();
  return (
    <DiagramRow line={[props.segment, props.segment]}>
      <FontScaleLimit value={MAX_CARD_FONT_SCALE}>
        <IncidentRow
          incident={props.incident}
          isRoadImplied
          style={[styles.card, { backgroundColor: colors.surface }]}
        />
      </FontScaleLimit>
    </DiagramRow>
  );
});

export function VehicleRow({
  segment,
  ...props
}: { segment: Segment; milepostKm: number } & Pick<ViewProps, 'onLayout'>): ReactNode {
  const t = useTranslations(translations);
  return (
    <DiagramRow
      accessible
      line={[segment, segment]}
      symbol={<VehicleArrow rotation={180} />}
      testID="vehicle-row"
      {...props}
    >
      <Panel style={styles.vehicleLabel}>
        <Text variant="bodyStrong" color="amber">
          {t('youAreHere')}
        </Text>
      </Panel>
    </DiagramRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  milepost: { width: 56, alignSelf: 'center', textAlign: 'right' },
  track: { width: 48, alignItems: 'center' },
  symbol: { alignItems: 'center', justifyContent: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: 6,
  },
  node: { minWidth: 18, minHeight: 18, padding: 3, borderRadius: RADIUS.control, borderWidth: 2.5 },
  name: { flexGrow: 1, flexShrink: 1 },
  card: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  vehicleLabel: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
});
