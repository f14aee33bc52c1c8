/** Which incidents the map shows, and which of them may be announced. */
import type { LocatedIncident, RoadPlacement } from '../api/incident.ts';
import { isCriticalIncident } from '../incidents/severity.ts';
import type { IncidentAlert } from './alert.ts';
import type { NearbyIncident } from './alert-view.ts';
import { canBeAhead, getApproach, isOnOwnRoad, type Approach, type Viewpoint } from './approach.ts';
import type { WatchedIncident } from './watched-items.ts';

interface FilteredIncidents {
  visibleIncidents: LocatedIncident[];
  nearestIncidents: NearbyIncident[];
  /** Includes incidents on the path beyond the radius, for which a last exit may be named. */
  alerts: IncidentAlert[];
}

const NEAREST_INCIDENT_COUNT = 3;
const RELATION_RANKS: Record<Approach['relation'], number> = { path: 0, sector: 1, nearby: 2 };

function isMoreRelevant(first: Approach, second: Approach): boolean {
  const rankDifference = RELATION_RANKS[first.relation] - RELATION_RANKS[second.relation];
  return (rankDifference || first.distanceM - second.distanceM) < 0;
}

function insertIfNearer(
  nearestIncidents: NearbyIncident[],
  incident: LocatedIncident,
  { distanceM, relation }: Approach,
): void {
  if (distanceM >= (nearestIncidents[NEAREST_INCIDENT_COUNT - 1]?.distanceM ?? Infinity)) return;
  nearestIncidents.push({ incident, distanceM, isOnPath: relation === 'path' });
  nearestIncidents.sort((first, second) => first.distanceM - second.distanceM);
  nearestIncidents.splice(NEAREST_INCIDENT_COUNT);
}

/** `isAround` is true in Around mode, and in Ahead mode's fallback for a slow vehicle. */
export function filterIncidents(
  viewpoint: Viewpoint,
  incidents: readonly WatchedIncident[],
  { isAround, myRoadOnly }: { isAround: boolean; myRoadOnly: boolean },
): FilteredIncidents {
  const result: FilteredIncidents = { visibleIncidents: [], nearestIncidents: [], alerts: [] };
  for (const { incident, otherPlacements } of incidents) {
    if (!isAround && otherPlacements.length === 0 && !canBeAhead(viewpoint, incident)) continue;
    const { accuracyM } = incident;
    let placement: RoadPlacement = incident;
    let approach = getApproach(viewpoint, placement, accuracyM);
    for (let index = 0; index < otherPlacements.length; index++) {
      const otherApproach = getApproach(viewpoint, otherPlacements[index]!, accuracyM);
      if (!isMoreRelevant(otherApproach, approach)) continue;
      placement = otherPlacements[index]!;
      approach = otherApproach;
    }

    const isVisible = approach.isInRadius && (isAround || approach.relation !== 'nearby');
    if (isVisible) {
      result.visibleIncidents.push(incident);
      insertIfNearer(result.nearestIncidents, incident, approach);
    }
    const isAlert = myRoadOnly
      ? isOnOwnRoad(viewpoint, placement, accuracyM, approach)
      : isVisible || approach.relation === 'path';
    if (isAlert) {
      // A critical incident is worth a warning that may prove needless.
      const canWait = myRoadOnly && !isCriticalIncident(incident);
      const isLastStepOnly = canWait
        ? approach.isLastStepOnly || incident.candidateOsmWayIds !== undefined
        : myRoadOnly && approach.isJoinedMidway;
      result.alerts.push({
        type: 'incident',
        id: incident.id,
        incident,
        ...approach,
        isLastStepOnly,
        isDeferred: canWait && approach.isDeferred,
      });
    }
  }
  return result;
}
