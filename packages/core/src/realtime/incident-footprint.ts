/** An incident is in a box when its position or extent, on either carriageway, intersects the box. */
import type { LocatedIncident } from '../api/incident.ts';
import { areBoxesIntersecting, toLonLat, type BoundingBox, type LonLat } from '../geo/geometry.ts';

/** The paths that an incident covers, and their bounds. A position is a path of one point. */
export interface IncidentFootprint extends BoundingBox {
  paths: LonLat[][];
}

export function getIncidentFootprint(incident: LocatedIncident): IncidentFootprint {
  const paths = [incident, incident.oppositePlacement]
    .filter((placement) => placement !== null)
    .map((placement) => placement.extent?.path ?? [toLonLat(placement)]);
  const lons = paths.flat().map(([lon]) => lon);
  const lats = paths.flat().map(([, lat]) => lat);
  return {
    west: Math.min(...lons),
    south: Math.min(...lats),
    east: Math.max(...lons),
    north: Math.max(...lats),
    paths,
  };
}

export function isFootprintInBox(footprint: IncidentFootprint, box: BoundingBox): boolean {
  if (!areBoxesIntersecting(footprint, box)) return false;
  if (footprint.west === footprint.east && footprint.south === footprint.north) return true;
  return footprint.paths.some((path) =>
    path.some((start, index) => isSegmentInBox(start, path[index + 1] ?? start, box)),
  );
}

/** The separating axis test, on the two axes of the box and on the segment's normal. */
function isSegmentInBox(
  [startLon, startLat]: LonLat,
  [endLon, endLat]: LonLat,
  { west, south, east, north }: BoundingBox,
): boolean {
  if (Math.max(startLon, endLon) < west || Math.min(startLon, endLon) > east) return false;
  if (Math.max(startLat, endLat) < south || Math.min(startLat, endLat) > north) return false;
  const lonSpan = endLon - startLon;
  const latSpan = endLat - startLat;
  const centerProjection =
    lonSpan * (south + north - 2 * startLat) - latSpan * (west + east - 2 * startLon);
  const boxProjection = Math.abs(lonSpan) * (north - south) + Math.abs(latSpan) * (east - west);
  return Math.abs(centerProjection) <= boxProjection;
}
