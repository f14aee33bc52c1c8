/** Speed cameras and slow sections. Both concern only the driver's own carriageway. */
import type { RoadSection, SpeedCamera } from '../api/conditions.ts';
import type { RoadPlacement } from '../api/incident.ts';
import { isControlledAccess } from '../roads/road-attributes.ts';
import type { CameraAlert, SectionAlert } from './alert.ts';
import { getApproach, isOnOwnRoad, type Approach, type Viewpoint } from './approach.ts';
import type { SlowSection } from './watched-items.ts';

/** Slow stretches with a shorter gap between them are one traffic queue. */
const MAX_TRAFFIC_QUEUE_GAP_M = 800;
const MAX_STREET_LIMIT_KMH = 60;
const SPEED_INCREMENT_KMH = 5;

export function getSectionLogId({ id }: RoadSection): string {
  return `section:${id}`;
}

function findOwnRoadApproach(viewpoint: Viewpoint, placement: RoadPlacement): Approach | null {
  const approach = getApproach(viewpoint, placement, 0);
  return isOnOwnRoad(viewpoint, placement, 0, approach) ? approach : null;
}

export function listCameraAlerts(
  viewpoint: Viewpoint,
  cameras: readonly SpeedCamera[],
): CameraAlert[] {
  const way = viewpoint.roadAhead.hypotheses[0]?.edge.way;
  const isOnMainLine = way !== undefined && isControlledAccess(way);
  return cameras.flatMap((camera) => {
    // The limit shows that a camera on no known road is on a street beside the freeway.
    if (
      isOnMainLine &&
      camera.osmWayId === null &&
      (camera.speedLimitKmh ?? Infinity) <= MAX_STREET_LIMIT_KMH
    )
      return [];
    const approach = findOwnRoadApproach(viewpoint, camera);
    return approach ? { type: 'camera', id: `camera:${camera.id}`, camera, ...approach } : [];
  });
}

/** The total length divided by the total travel time. */
function getMeanSpeedKmh(slowSections: readonly SlowSection[]): number {
  let totalLengthM = 0;
  let totalTime = 0;
  for (const { section, speedKmh } of slowSections) {
    totalLengthM += section.extent.lengthM;
    totalTime += section.extent.lengthM / Math.max(speedKmh, SPEED_INCREMENT_KMH);
  }
  return Math.round(totalLengthM / totalTime / SPEED_INCREMENT_KMH) * SPEED_INCREMENT_KMH;
}

/** Groups stretches of road that overlap or nearly touch, in the order of travel. */
export function groupAdjacent<Item extends Approach>(items: readonly Item[]): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  let groupEndM = -Infinity;
  for (const item of [...items].sort((first, second) => first.distanceM - second.distanceM)) {
    if (item.distanceM <= groupEndM + MAX_TRAFFIC_QUEUE_GAP_M) groups.at(-1)!.push(item);
    else groups.push([item]);
    groupEndM = Math.max(groupEndM, item.endDistanceM);
  }
  return groups;
}

export function listSectionAlerts(
  viewpoint: Viewpoint,
  slowSections: readonly SlowSection[],
): SectionAlert[] {
  const sectionsAhead = slowSections.flatMap((slowSection) => {
    const approach = findOwnRoadApproach(viewpoint, slowSection.section);
    return approach ? { ...slowSection, ...approach } : [];
  });
  return groupAdjacent(sectionsAhead).map((group) => {
    const [{ section, ...first }, ...others] = group;
    return {
      ...first,
      type: 'sections',
      id: getSectionLogId(section),
      sections: [section, ...others.map((other) => other.section)],
      speedKmh: getMeanSpeedKmh(group),
      endDistanceM: Math.max(...group.map(({ endDistanceM }) => endDistanceM)),
    };
  });
}
