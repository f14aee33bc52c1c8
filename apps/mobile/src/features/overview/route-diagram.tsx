import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { IncidentRow } from '../map/list/incident-row';
import { getLengthKm, getOffsetKm, getTravelMinutes } from './carriageway-profile';
import { DiagramIncidentRow, FacilityRow, SpeedRow, VehicleRow } from './diagram-rows';
import { translations } from './translations';
import { useCarriageway, useVehicleMilepost, type RouteSelection } from './use-carriageway';
import { useTripFormats } from './use-trip-formats';

/** Keeps the last facility visible above the vehicle. */
const VEHICLE_SCROLL_MARGIN = 80;

/** One carriageway from top to bottom in the order of travel. It opens at the vehicle's position. */
export function RouteDiagram(selection: RouteSelection): ReactNode {
  const { carriageway } = selection;
  const t = useTranslations(translations);
  const { formatDuration, formatLength } = useTripFormats();
  const { segments, milepostIncidents, incidentsWithoutMilepost } = useCarriageway(selection);
  const vehicle = useVehicleMilepost();
  const vehicleKm = vehicle?.carriageway === carriageway ? vehicle.milepostKm : null;
  const vehicleOffsetKm = vehicleKm === null ? null : getOffsetKm(carriageway, vehicleKm);

  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolled = useRef(false);
  function scrollToVehicle({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const y = Math.max(nativeEvent.layout.y - VEHICLE_SCROLL_MARGIN, 0);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  const wholeRoute = {
    startOffsetKm: segments[0]?.startOffsetKm ?? 0,
    endOffsetKm: segments.at(-1)?.endOffsetKm ?? 0,
  };
  const totalMinutes = getTravelMinutes(segments, wholeRoute);
  const hasSpeeds = segments.some(({ speedKmh }) => speedKmh !== null);
  const summary = [
    formatLength(getLengthKm(wholeRoute)),
    totalMinutes !== null && formatDuration(totalMinutes),
    !hasSpeeds && t('speedsUnavailable'),
  ];

  const rows = segments.flatMap((segment, index) => {
    const isLast = index === segments.length - 1;
    // The first and last segments also take whatever lies beyond the ends of the route.
    const isInSegment = (offsetKm: number) =>
      (index === 0 || offsetKm >= segment.startOffsetKm) &&
      (isLast || offsetKm < segment.endOffsetKm);
    const incidents = milepostIncidents.filter((entry) => isInSegment(entry.startOffsetKm));
    const innerRows = incidents.map(({ incident }) => (
      <DiagramIncidentRow key={incident.id} incident={incident} segment={segment} />
    ));
    if (vehicleKm !== null && vehicleOffsetKm !== null && isInSegment(vehicleOffsetKm)) {
      innerRows.splice(
        incidents.filter((entry) => entry.startOffsetKm < vehicleOffsetKm).length,
        0,
        <VehicleRow
          key="vehicle"
          segment={segment}
          milepostKm={vehicleKm}
          onLayout={scrollToVehicle}
        />,
      );
    }
    const arrivalMinutes = getTravelMinutes(segments, {
      startOffsetKm: vehicleOffsetKm ?? wholeRoute.startOffsetKm,
      endOffsetKm: segment.startOffsetKm,
    });
    return [
      <FacilityRow
        key={`facility-${index}`}
        previousSegment={segments[index - 1]}
        segment={segment}
        isLast={isLast}
        arrivalMinutes={arrivalMinutes === null ? null : Math.round(arrivalMinutes)}
      />,
      getLengthKm(segment) > 0 && (
        <SpeedRow key={`speed-${index}`} segment={segment} isSpeedExpected={hasSpeeds} />
      ),
      ...innerRows,
    ];
  });

  return (
    <ScrollView ref={scrollRef} tabIndex={0} testID="route-diagram">
      {incidentsWithoutMilepost.length > 0 && (
        <Section title={t('withoutKilometre')}>
          {incidentsWithoutMilepost.map((incident) => (
            <IncidentRow
              key={incident.id}
              incident={incident}
              isRoadImplied
              style={styles.unruled}
            />
          ))}
        </Section>
      )}
      <Text variant="captionStrong" color="secondaryText" style={styles.summary}>
        {t('wholeRoute', { summary: summary.filter(Boolean).join(' · ') })}
      </Text>
      {rows}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: SPACING.sm },
  unruled: { borderTopWidth: 0 },
});
