/** Chooses the evidence by which a row of the camera list is placed. */
import { getBoxAround, type BoundingBox } from '@traffic/core/geo/geometry';
import type { Way } from '../../roads/road-repository.ts';
import { parseRouteDesignation } from '../../roads/route-names.ts';
import type { IndexedRoute } from '../calibration/indexed-route.ts';
import type { CameraDescription, CameraPlacement } from './camera-description.ts';
import { placeCameraOnRoute, placeZoneRanges } from './route-cameras.ts';
import { CAMERA_TOLERANCE, placeCameraOnStreet } from './street-cameras.ts';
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

function placeByMilepost(
  { address, position, directions }: CameraDescription,
  route: IndexedRoute,
): CameraPlacement[] {
  const projectedKm = position && route.findKm(position, CAMERA_TOLERANCE.maxDistanceM);
  const isAgreeing =
    projectedKm !== null &&
    Math.abs(projectedKm - (address.km ?? projectedKm)) <= MAX_MILEPOST_ERROR_KM;
  const km = isAgreeing ? projectedKm : address.km;
  // With no kilometre, the address may name the route as the cross street, or name a ramp.
  const isMainLine = address.km !== null && !/側車道|平面|橋下|高架/.test(address.text);
  const isFreeway =
    parseRouteDesignation(route.name)?.routeClass === 'freeway' && address.km !== null;
  if (km === null || (isAgreeing && !isMainLine && !isFreeway)) return [];
  return placeCameraOnRoute(route, directions, km);
}

/** Returns no placement when the camera lies on no known road. */
export async function placeCamera(
  camera: CameraDescription,
  routes: Map<string, IndexedRoute>,
  listWays: WayLister,
): Promise<CameraPlacement[]> {
  const route = routes.get(camera.address.route ?? '');
  let placements = camera.isAverageSpeedZone ? await placeZone(camera, route, listWays) : [];
  if (placements.length === 0 && route !== undefined) placements = placeByMilepost(camera, route);
  if (placements.length > 0 || camera.position === null) return placements;
  const ways = await listWays(getBoxAround(camera.position, CAMERA_TOLERANCE.maxDistanceM));
  return placeCameraOnStreet(camera, camera.position, ways);
}
