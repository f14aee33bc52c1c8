import type { CarriagewayOverview, RouteOverview } from '@traffic/core/api/conditions';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useKnownSpeeds } from '../conditions/use-known-speeds';
import { useAlertView } from '../driving/use-alert-view';
import { useTextOnlyIncidents } from '../map/list/use-text-only-incidents';
import { listSegments, partitionIncidents, type Segment } from './carriageway-profile';

export interface RouteSelection {
  route: RouteOverview;
  carriageway: CarriagewayOverview;
}

/** Returns null unless the vehicle is on a freeway or expressway, at a known kilometre. */
export function useVehicleMilepost(): (RouteSelection & { milepostKm: number }) | null {
  const routes = useStore(useApplication().conditions.store, (state) => state.routes);
  const road = useAlertView((view) => view.currentRoad);
  const route = routes.find(({ name }) => name.zh === road?.roadName);
  const carriageway = route?.carriageways.find(({ direction }) => direction === road?.direction);
  const milepostKm = road?.milepostKm ?? null;
  return route && carriageway && milepostKm !== null ? { route, carriageway, milepostKm } : null;
}

/** Returns the live speeds and incidents of one carriageway. */
export function useCarriageway({
  route,
  carriageway,
}: RouteSelection): ReturnType<typeof partitionIncidents> & { segments: Segment[] } {
  const sections = useStore(useApplication().conditions.store, (state) => state.sections);
  const speedsKmh = useKnownSpeeds();
  const locatedIncidents = useAlertView((view) => view.activeIncidents);
  const textOnlyIncidents = useTextOnlyIncidents();
  return useMemo(
    () => ({
      segments: listSegments(carriageway, sections, speedsKmh),
      ...partitionIncidents(
        [...locatedIncidents, ...textOnlyIncidents],
        route.name.zh,
        carriageway,
      ),
    }),
    [route, carriageway, sections, speedsKmh, locatedIncidents, textOnlyIncidents],
  );
}
