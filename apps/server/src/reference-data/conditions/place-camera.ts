/** Chooses the evidence by which a row of the camera list is placed. */
import { getBoxAround, type BoundingBox, type Position } from '@traffic/core/geo/geometry';
import type { Way } from '../../roads/road-repository.ts';
import type { IndexedRoute } from '../calibration/indexed-route.ts';
import type { CameraDescription, CameraPlacement } from './camera-description.ts';
import { placeCameraOnRoute, placeZoneRanges } from './route-cameras.ts';
import { CAMERA_TOLERANCE, listRampsAndSideRoads, placeCameraOnStreet } from './street-cameras.ts';
import { placeTunnelZone } from './tunnel-zones.ts';

export type WayLister = (box: BoundingBox) => Promise<Way[]>;

const MAX_TUNNEL_DISTANCE_M = 1500;
/** Coordinates agree with an address whose kilometre is at most this far from theirs. */
const MAX_MILEPOST_ERROR_KM = 1;

async function placeZone(
  camera: CameraDescription,
  route: IndexedRoute | undefined,
  listWays: WayLister,
): Promise<CameraPlacement[]> {
  const placements = route === undefined ? [] : placeZoneRanges(route, camera);
  if (placements.length > 0 || camera.position === null) return placements;
  return placeTunnelZone(
    camera,
    await listWays(getBoxAround(camera.position, MAX_TUNNEL_DISTANCE_M)),
  );
}

function findCameraKm({ position }: CameraDescription, route: IndexedRoute): number | null {
  return position && route.findKm(position, CAMERA_TOLERANCE.maxDistanceM);
}

/** Returns false when the coordinates disagree with the address's kilometre. */
function isAtMilepost(camera: CameraDescription, route: IndexedRoute | undefined): boolean {
  if (route === undefined || camera.address.km === null) return true;
  return (
    Math.abs((findCameraKm(camera, route) ?? Infinity) - camera.address.km) <= MAX_MILEPOST_ERROR_KM
  );
}

function placeByMilepost(
  camera: CameraDescription,
  route: IndexedRoute | undefined,
): CameraPlacement[] {
  // With no kilometre, the address may name the route as the cross street, or name a ramp.
  if (route === undefined || camera.address.km === null) return [];
  const refinedKm = isAtMilepost(camera, route) ? findCameraKm(camera, route) : null;
  return placeCameraOnRoute(route, camera.directions, refinedKm ?? camera.address.km);
}

/** Returns no placement when the camera lies on no known road. */
export async function placeCamera(
  camera: CameraDescription,
  routes: Map<string, IndexedRoute>,
  listWays: WayLister,
): Promise<CameraPlacement[]> {
  const route = routes.get(camera.address.route ?? '');
  const zonePlacements = camera.isAverageSpeedZone ? await placeZone(camera, route, listWays) : [];
  if (zonePlacements.length > 0) return zonePlacements;
  const listNearbyWays = (position: Position): Promise<Way[]> =>
    listWays(getBoxAround(position, CAMERA_TOLERANCE.maxDistanceM));
  if (camera.hasRampLimit && camera.position !== null) {
    const ways = listRampsAndSideRoads(await listNearbyWays(camera.position), camera.position);
    const placements = placeCameraOnStreet(camera, camera.position, ways);
    if (placements.length > 0 && isAtMilepost(camera, route)) return placements;
  }
  const mainLinePlacements = placeByMilepost(camera, route);
  if (mainLinePlacements.length > 0 && !camera.address.isSideRoad) return mainLinePlacements;
  const position = mainLinePlacements[0] ?? camera.position;
  return position === null
    ? []
    : placeCameraOnStreet(camera, position, await listNearbyWays(position));
}
