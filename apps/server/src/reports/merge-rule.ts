/** Decides whether a report describes an event that is already on the map. */
import { UNKNOWN_ROAD_NAME, type RoadPlacement } from '@traffic/core/api/incident';
import { getDistanceM, getHeadingDifference } from '@traffic/core/geo/geometry';
import { MINUTE_MS } from '@traffic/core/time/clock';
import type { IncidentRow } from '../incidents/incident-table.ts';
import type { NamedRoadPosition } from '../roads/road-namer.ts';

export const MERGE_RADIUS_M = 200;
const MERGE_WINDOW_MS = 10 * MINUTE_MS;
const MAX_HEADING_DIFFERENCE = 60;

function listPlacements(incident: IncidentRow): RoadPlacement[] {
  const { lat, lon, oppositePlacement } = incident;
  if (lat === null || lon === null) return [];
  return [{ ...incident, lat, lon }, ...(oppositePlacement ? [oppositePlacement] : [])];
}

/** False when in doubt: a second pin costs less than a carriageway with no warning. */
function isSameCarriageway(
  report: NamedRoadPosition,
  { roadName, direction }: IncidentRow,
  placement: RoadPlacement,
): boolean {
  const isSameWay = report.osmWayId === placement.osmWayId;
  const hasSameName = report.roadName === roadName && (roadName !== UNKNOWN_ROAD_NAME || isSameWay);
  if (!hasSameName && !(isSameWay && report.osmWayId !== null)) return false;
  if (report.direction && direction && direction !== 'both' && direction !== report.direction) {
    return false;
  }
  if (report.heading === null || placement.heading === null) {
    return isSameWay || (direction !== null && report.direction === direction);
  }
  return getHeadingDifference(report.heading, placement.heading) <= MAX_HEADING_DIFFERENCE;
}

/** `candidates` have the report's kind. Returns the author's own match, else the nearest. */
export function findMergeTarget(
  report: NamedRoadPosition & { authorId: string; createdAt: Date },
  candidates: readonly IncidentRow[],
): IncidentRow | undefined {
  const matches = candidates
    .filter(
      ({ createdAt }) =>
        Math.abs(createdAt.getTime() - report.createdAt.getTime()) <= MERGE_WINDOW_MS,
    )
    .flatMap((incident) =>
      listPlacements(incident)
        .filter((placement) => isSameCarriageway(report, incident, placement))
        .map((placement) => ({ incident, distanceM: getDistanceM(report, placement) })),
    )
    .filter(({ distanceM }) => distanceM <= MERGE_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ incident }) => incident);
  return matches.find(({ authorId }) => authorId === report.authorId) ?? matches[0];
}
