import { UNKNOWN_ROAD_NAME } from '@traffic/core/api/incident';
import { getBoxAround, getHeadingDifference } from '@traffic/core/geo/geometry';
import { OPPOSITE_DIRECTION } from '@traffic/core/roads/road-attributes';
import type { Database } from '../database/database.ts';
import { interpolateNumber, roundHeading } from './path-geometry.ts';
import type { RoadNamer } from './road-namer.ts';
import { findCounty, listWaysInBox } from './road-repository.ts';
import { rankSnaps, type Snap, type SnapTolerance } from './snapping.ts';
import { getRoadName } from './way-names.ts';

const GPS_TOLERANCE: SnapTolerance = {
  maxDistanceM: 50,
  distanceDeviationM: 10,
  maxHeadingDifference: 60,
  headingDeviation: 9,
};

/** An unnamed side lane or underpass takes the name of a parallel road within these limits. */
const MAX_PARALLEL_DISTANCE_M = 25;
const MAX_PARALLEL_HEADING_DIFFERENCE = 25;

/** The road is in doubt when another way is at least 14% as likely as the best one. */
const MAX_DOUBT_COST_DIFFERENCE = 2;
/** A candidate is at least 67% as likely as the best way. */
const MAX_CANDIDATE_COST_DIFFERENCE = 0.4;

/** Returns null when the road is not in doubt. */
function listCandidateWayIds(bestSnap: Snap, snaps: Snap[]): number[] | null {
  // A way that ends before the position merely continues another one.
  const isWithinWay = ({ way, segmentIndex, fraction }: Snap): boolean =>
    segmentIndex + fraction > 0 && segmentIndex + fraction < way.path.length - 1;
  const listWayIds = (maxCostDifference: number): number[] =>
    snaps
      .filter((snap) => snap.cost <= bestSnap.cost + maxCostDifference)
      .filter((snap) => snap === bestSnap || isWithinWay(snap))
      .map(({ way }) => way.osmWayId);
  return listWayIds(MAX_DOUBT_COST_DIFFERENCE).length > 1
    ? listWayIds(MAX_CANDIDATE_COST_DIFFERENCE)
    : null;
}

function getMilepostKm({ way, segmentIndex, fraction }: Snap): number | null {
  const [startKm, endKm] = way.milepostsKm?.slice(segmentIndex, segmentIndex + 2) ?? [];
  if (typeof startKm !== 'number' || typeof endKm !== 'number') return null;
  return Math.round(interpolateNumber(startKm, endKm, fraction) * 10) / 10;
}

export function createRoadNamer(database: Database): RoadNamer {
  return {
    async nameRoad(query) {
      const [ways, county] = await Promise.all([
        listWaysInBox(database, getBoxAround(query, GPS_TOLERANCE.maxDistanceM)),
        findCounty(database, query),
      ]);
      const snaps = rankSnaps(ways, query, GPS_TOLERANCE);
      const matchedSnap = snaps.find(({ way }) => way.osmWayId === query.osmWayId);
      const snap = matchedSnap ?? snaps[0];
      if (snap === undefined) {
        return {
          lat: query.lat,
          lon: query.lon,
          heading: query.heading === null ? null : roundHeading(query.heading),
          osmWayId: null,
          roadName: UNKNOWN_ROAD_NAME,
          roadNameEn: UNKNOWN_ROAD_NAME,
          direction: null,
          milepostKm: null,
          county,
        };
      }
      const parallelSnaps = snaps.filter(
        ({ distanceM, heading }) =>
          distanceM <= MAX_PARALLEL_DISTANCE_M &&
          getHeadingDifference(heading, snap.heading) <= MAX_PARALLEL_HEADING_DIFFERENCE,
      );
      const name = [snap, ...parallelSnaps]
        .values()
        .map(({ way }) => getRoadName(way))
        .find(Boolean);
      // With no heading, only the phone's match distinguishes the carriageways of a divided road.
      const isDirectionKnown = query.heading !== null || matchedSnap?.way.isOneWay === true;
      const direction = isDirectionKnown ? snap.way.direction : null;
      const candidateOsmWayIds = matchedSnap ? null : listCandidateWayIds(snap, snaps);
      return {
        lat: snap.lat,
        lon: snap.lon,
        heading: query.heading === null ? null : snap.heading,
        osmWayId: snap.way.osmWayId,
        ...(candidateOsmWayIds && { candidateOsmWayIds }),
        roadName: name?.zh ?? UNKNOWN_ROAD_NAME,
        roadNameEn: name?.en ?? UNKNOWN_ROAD_NAME,
        direction: direction && (snap.isForward ? direction : OPPOSITE_DIRECTION[direction]),
        milepostKm: getMilepostKm(snap),
        county,
      };
    },
  };
}
