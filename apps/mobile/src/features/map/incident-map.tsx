import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { CONTROL_SIZE, SPACING } from '../../ui/theme';
import { SpeedLegend } from '../conditions/speed-legend';
import { useConditionOverlays } from '../conditions/use-condition-overlays';
import { useAlertView } from '../driving/use-alert-view';
import { createIncidentOverlay } from './incident-overlay';
import type { MapLayout } from './map-camera';
import { VEHICLE_ARROW_SIZE, VehicleArrow } from './pins';
import { translations } from './translations';
import { useMapCamera } from './use-map-camera';
import { usePinMarkers } from './use-pin-markers';
import { MapView } from './view/map-view';
import type { MapMarker } from './view/map-view-props';

const MIN_LEGEND_HEIGHT = 96;

/** The base map with everything drawn on it, and the labels in the corners of its clear area. */
export function IncidentMap({ layout }: { layout: MapLayout }): ReactNode {
  const t = useTranslations(translations);
  const { isDemoData } = useApplication().configuration;
  const { camera, viewport, vehiclePoint, isBrowsing, ...control } = useMapCamera(layout);
  const vehicle = useAlertView((view) => view.vehicle);
  const isSlowFallback = useAlertView((view) => view.isSlowFallback);
  const alertIncidentId = useAlertView((view) => view.nextAlert?.incidentId ?? null);
  const incidents = useAlertView((view) =>
    isBrowsing ? view.activeIncidents : view.visibleIncidents,
  );

  const { speedOverlay, cameraOverlay } = useConditionOverlays();
  const incidentOverlay = useMemo(() => createIncidentOverlay(incidents), [incidents]);
  const pinMarkers = usePinMarkers(
    incidents,
    isBrowsing ? null : alertIncidentId,
    viewport,
    (cluster) => control.zoomTo(cluster, cluster.expansionZoom + 0.5),
  );
  const vehicleMarker: MapMarker | null = vehicle && {
    id: 'vehicle',
    lat: vehicle.lat,
    lon: vehicle.lon,
    anchor: 'center',
    label: t('yourPosition'),
    testID: 'vehicle',
    element: (
      <VehicleArrow
        rotation={vehicle.heading === null ? null : vehicle.heading - viewport.bearing}
      />
    ),
  };

  const { x: left, y: top, width, height } = layout.clearArea;
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        camera={camera}
        overlays={[speedOverlay, incidentOverlay, cameraOverlay]}
        markers={vehicleMarker && isBrowsing ? [...pinMarkers, vehicleMarker] : pinMarkers}
        onGesture={control.startBrowsing}
        onViewportChange={control.updateViewport}
      />
      {/* A marker would jump at each location fix. This arrow stays still as the map moves. */}
      {vehicleMarker && vehiclePoint && (
        <View
          accessible
          role="img"
          aria-label={vehicleMarker.label}
          testID={vehicleMarker.testID}
          style={[styles.vehicle, { left: vehiclePoint.x, top: vehiclePoint.y }]}
        >
          {vehicleMarker.element}
        </View>
      )}
      <View style={[styles.clearArea, { left, top, width, height }]}>
        <View style={styles.labels}>
          {isBrowsing && <Badge label={t('browsing')} testID="browsing-chip" />}
          {isSlowFallback && vehiclePoint && <Badge label={t('slow')} testID="slow-chip" />}
          {isDemoData && <Badge label={t('demoData')} tone="warning" />}
        </View>
        {height - (isBrowsing ? CONTROL_SIZE.driving : 0) >= MIN_LEGEND_HEIGHT && <SpeedLegend />}
        {isBrowsing && (
          <IconButton
            icon={Navigation}
            label={t('recentre')}
            variant="panel"
            color="amber"
            size="driving"
            onPress={control.stopBrowsing}
            style={styles.recentre}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  vehicle: { position: 'absolute', margin: -VEHICLE_ARROW_SIZE / 2, pointerEvents: 'none' },
  clearArea: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  labels: { flex: 1, gap: SPACING.xs, pointerEvents: 'none' },
  recentre: { position: 'absolute', right: 0, bottom: 0 },
});
