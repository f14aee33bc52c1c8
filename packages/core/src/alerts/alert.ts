/** An alert is something that the voice or the Live Activity may tell the driver about. */
import type { RoadSection, SpeedCamera } from '../api/conditions.ts';
import type { LocatedIncident } from '../api/incident.ts';
import { isCriticalIncident } from '../incidents/severity.ts';
import type { Approach } from './approach.ts';

export interface IncidentAlert extends Approach {
  type: 'incident';
  id: string;
  incident: LocatedIncident;
}

export interface CameraAlert extends Approach {
  type: 'camera';
  id: string;
  camera: SpeedCamera;
}

/** Consecutive slow sections. */
export interface SectionAlert extends Approach {
  type: 'sections';
  id: string;
  sections: [RoadSection, ...RoadSection[]];
  speedKmh: number;
}

export type Alert = IncidentAlert | CameraAlert | SectionAlert;

const URGENT_DISTANCE_M = 2000;
/** A position known to within less, such as a street junction, is spoken as exact. */
const MIN_APPROXIMATE_ACCURACY_M = 100;

export function isApproximate({ accuracyM }: LocatedIncident | SpeedCamera): boolean {
  return accuracyM >= MIN_APPROXIMATE_ACCURACY_M;
}

function isUrgent(alert: Alert): boolean {
  if (alert.type !== 'incident' || alert.distanceM > URGENT_DISTANCE_M) return false;
  const { incident } = alert;
  return incident.kind === 'accident' || incident.kind === 'safety' || isCriticalIncident(incident);
}

/** Urgent incidents, then the others, then extents that the vehicle has entered, then cameras. */
function getPriorityRank(alert: Alert, myRoadOnly: boolean): number {
  if (alert.type === 'camera') return 3;
  if (!myRoadOnly) return 1;
  if (alert.isEntered) return 2;
  return isUrgent(alert) ? 0 : 1;
}

export function sortByPriority(alerts: readonly Alert[], myRoadOnly: boolean): Alert[] {
  return [...alerts].sort(
    (first, second) =>
      getPriorityRank(first, myRoadOnly) - getPriorityRank(second, myRoadOnly) ||
      first.distanceM - second.distanceM,
  );
}
