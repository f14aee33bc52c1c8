/** A carriageway as a line of segments. An offset is the distance in km from its start. */
import type { CarriagewayOverview, RoadSection, RouteFacility } from '@traffic/core/api/conditions';
import type { Incident } from '@traffic/core/api/incident';
import type { KnownSpeeds } from '../conditions/use-known-speeds';

export interface OffsetRange {
  startOffsetKm: number;
  endOffsetKm: number;
}

/** The road from one facility to the next. */
export interface Segment extends OffsetRange {
  /** Null at an end of the route that has no facility. */
  startFacility: RouteFacility | null;
  startKm: number;
  speedKmh: number | null;
}

export interface MilepostIncident extends OffsetRange {
  incident: Incident;
}

/** A facility this close to an end of the route is that end. */
const TERMINUS_TOLERANCE_KM = 1.5;

export function getOffsetKm({ startKm, endKm }: CarriagewayOverview, milepostKm: number): number {
  return endKm > startKm ? milepostKm - startKm : startKm - milepostKm;
}

function getOffsetRange(carriageway: CarriagewayOverview, ...mileposts: number[]): OffsetRange {
  const offsetsKm = mileposts.map((milepostKm) => getOffsetKm(carriageway, milepostKm));
  return { startOffsetKm: Math.min(...offsetsKm), endOffsetKm: Math.max(...offsetsKm) };
}

export function getOverlapKm(first: OffsetRange, second: OffsetRange): number {
  return (
    Math.min(first.endOffsetKm, second.endOffsetKm) -
    Math.max(first.startOffsetKm, second.startOffsetKm)
  );
}

export function getLengthKm(range: OffsetRange): number {
  return range.endOffsetKm - range.startOffsetKm;
}

/** Returns null unless the speed is known for every segment in `range`. */
export function getTravelMinutes(
  segments: readonly (OffsetRange & { speedKmh: number | null })[],
  range: OffsetRange,
): number | null {
  let minutes = 0;
  for (const segment of segments) {
    const overlapKm = getOverlapKm(segment, range);
    if (overlapKm <= 0) continue;
    if (!segment.speedKmh) return null;
    minutes += (overlapKm / segment.speedKmh) * 60;
  }
  return minutes > 0 ? minutes : null;
}

/** The last segment has no length: it carries the end of the route. */
export function listSegments(
  carriageway: CarriagewayOverview,
  allSections: readonly RoadSection[],
  speedsKmh: KnownSpeeds,
): Segment[] {
  const sectionIds = new Set(carriageway.sectionIds);
  const sections = allSections
    .filter(({ id }) => sectionIds.has(id))
    .map(({ id, startKm, endKm }) => ({
      ...getOffsetRange(carriageway, startKm, endKm),
      speedKmh: speedsKmh.get(id) ?? null,
    }));

  function getSpeedKmh(range: OffsetRange): number | null {
    // Published section limits are hundreds of metres off, so a small overlap is a neighbour's.
    const ownSections = sections.filter(
      (section) =>
        getOverlapKm(section, range) > Math.min(getLengthKm(section), getLengthKm(range)) / 2,
    );
    const coveredKm = ownSections.reduce((sum, section) => sum + getOverlapKm(section, range), 0);
    const minutes = getTravelMinutes(ownSections, range);
    if (minutes === null || coveredKm < getLengthKm(range) / 2) return null;
    return Math.round((coveredKm / minutes) * 60);
  }

  const listTerminus = (km: number) =>
    carriageway.facilities.some((facility) => Math.abs(facility.km - km) <= TERMINUS_TOLERANCE_KM)
      ? []
      : [{ km, facility: null }];
  const stops = [
    ...listTerminus(carriageway.startKm),
    ...carriageway.facilities.map((facility) => ({ km: facility.km, facility })),
    ...listTerminus(carriageway.endKm),
  ];
  return stops.map(({ km, facility }, index) => {
    const range = getOffsetRange(carriageway, km, stops[index + 1]?.km ?? km);
    return { ...range, startFacility: facility, startKm: km, speedKmh: getSpeedKmh(range) };
  });
}

/** Splits the incidents of one carriageway into those with a kilometre, in order, and the rest. */
export function partitionIncidents(
  incidents: readonly Incident[],
  roadName: string,
  carriageway: CarriagewayOverview,
): { milepostIncidents: MilepostIncident[]; incidentsWithoutMilepost: Incident[] } {
  const ownIncidents = incidents.filter(
    (incident) =>
      incident.roadName === roadName &&
      [carriageway.direction, 'both', null].includes(incident.direction),
  );
  return {
    milepostIncidents: ownIncidents
      .flatMap((incident) => {
        const { milepostKm, endMilepostKm } = incident;
        if (milepostKm === null) return [];
        return {
          incident,
          ...getOffsetRange(carriageway, milepostKm, endMilepostKm ?? milepostKm),
        };
      })
      .sort((first, second) => first.startOffsetKm - second.startOffsetKm),
    incidentsWithoutMilepost: ownIncidents.filter(({ milepostKm }) => milepostKm === null),
  };
}
