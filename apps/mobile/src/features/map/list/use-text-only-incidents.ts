import { UNKNOWN_ROAD_NAME, type TextOnlyIncident } from '@traffic/core/api/incident';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../../application/application-provider';
import { useAlertView } from '../../driving/use-alert-view';
import { useSettings } from '../../settings/use-settings';
import { findCounty } from './county-lookup';

/** Returns the text-only incidents of the kinds that the user has selected. */
export function useTextOnlyIncidents(): TextOnlyIncident[] {
  const { kinds } = useSettings();
  const incidents = useStore(
    useApplication().incidentSync.store,
    (state) => state.textOnlyIncidents,
  );
  return useMemo(() => incidents.filter(({ kind }) => kinds.includes(kind)), [incidents, kinds]);
}

/** Sorts the vehicle's own county and road first, then the newest. */
export function useLocalFirstOrder(incidents: TextOnlyIncident[]): TextOnlyIncident[] {
  // Rounding to 0.01° repeats the county lookup about once per kilometre.
  const lat = useAlertView((view) => view.vehicle?.lat.toFixed(2));
  const lon = useAlertView((view) => view.vehicle?.lon.toFixed(2));
  const roadName = useAlertView((view) => view.currentRoad?.roadName);
  const isSortable = incidents.length > 1;
  const county = useMemo(
    () => (isSortable && lat && lon ? findCounty({ lat: Number(lat), lon: Number(lon) }) : null),
    [isSortable, lat, lon],
  );

  return useMemo(() => {
    const getRelevance = (incident: TextOnlyIncident) =>
      (county !== null && incident.county === county ? 2 : 0) +
      (roadName !== UNKNOWN_ROAD_NAME && incident.roadName === roadName ? 1 : 0);
    return [...incidents].sort(
      (first, second) =>
        getRelevance(second) - getRelevance(first) || second.createdAt - first.createdAt,
    );
  }, [incidents, county, roadName]);
}
