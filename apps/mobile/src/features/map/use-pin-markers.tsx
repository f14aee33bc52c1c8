import type { LocatedIncident } from '@traffic/core/api/incident';
import { formatIncidentTitle, formatRoadLine } from '@traffic/core/incidents/incident-text';
import { useMemo } from 'react';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { useOpenIncident } from '../incident-detail/use-open-incident';
import { createPinIndex, type ClusterPin } from './pin-index';
import { Cluster, Pin, PIN_WIDTH } from './pins';
import { translations } from './translations';
import type { MapMarker, MapViewport } from './view/map-view-props';

/** Returns a marker for each pin and cluster in `viewport`. `featuredId` is never clustered. */
export function usePinMarkers(
  incidents: readonly LocatedIncident[],
  featuredId: string | null,
  viewport: MapViewport,
  onClusterPress: (cluster: ClusterPin) => void,
): MapMarker[] {
  const t = useTranslations(translations);
  const language = useLanguage();
  const openIncident = useOpenIncident();
  const pinIndexes = useMemo(
    () => [
      createPinIndex(incidents.filter(({ id }) => id !== featuredId)),
      createPinIndex(incidents.filter(({ id }) => id === featuredId)),
    ],
    [incidents, featuredId],
  );
  const pins = pinIndexes.flatMap((pinIndex) => pinIndex.listPins(viewport));

  return pins.map((pin) => {
    const { lat, lon } = pin;
    if ('clusterId' in pin) {
      return {
        id: `cluster-${pin.clusterId}`,
        lat,
        lon,
        anchor: 'center',
        label: t('cluster', { count: pin.incidentCount }),
        testID: 'cluster',
        element: <Cluster kind={pin.kind} count={pin.incidentCount} />,
        onPress: () => onClusterPress(pin),
      };
    }
    const { incident } = pin;
    const isOfficial = incident.source === 'official';
    const labelParts = [
      formatIncidentTitle(incident, language),
      formatRoadLine(incident, language),
    ];
    return {
      id: incident.id,
      lat,
      lon,
      anchor: 'bottom',
      zIndex: incident.id === featuredId ? 1 : 0,
      offsetX: pin.column * PIN_WIDTH,
      label: labelParts.concat(isOfficial ? t('official') : []).join(', '),
      testID: `pin-${incident.id}`,
      element: <Pin kind={incident.kind} isOfficial={isOfficial} />,
      onPress: () => openIncident(incident.id),
    };
  });
}
