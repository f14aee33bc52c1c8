/** Places a camera by the kilometres of the route in its address. */
import { routeDirectionSchema } from '@traffic/core/api/incident';
import { getHeadingDifference } from '@traffic/core/geo/geometry';
import { placeMilepost, placeRange, selectCarriageway } from '../../roads/route-placement.ts';
import { COMPASS_HEADING, type Carriageway, type Route } from '../../roads/route.ts';
import type { CameraDescription, CameraPlacement } from './camera-description.ts';
import type { EnforcedDirection } from './camera-direction.ts';

/** On a numbered route, 往南 is the signed direction, whichever way the road runs at the camera. */
function selectEnforcedCarriageway(
  route: Route,
  { heading }: EnforcedDirection,
  km: number,
): Carriageway {
  const direction = routeDirectionSchema.options.find(
    (option) => COMPASS_HEADING[option] === heading,
  );
  if (direction !== undefined) return selectCarriageway(route, direction, km);
  const increasingHeading = placeMilepost(route.carriageways[0], km)?.heading ?? heading;
  return route.carriageways[getHeadingDifference(increasingHeading, heading) <= 90 ? 0 : 1];
}

export function placeCameraOnRoute(
  route: Route,
  directions: EnforcedDirection[],
  km: number,
  endKm = km,
): CameraPlacement[] {
  if (directions.length === 0) {
    return route.carriageways.flatMap((carriageway) => placeRange(carriageway, km, endKm) ?? []);
  }
  return directions.flatMap((direction) => {
    const placement = placeRange(
      selectEnforcedCarriageway(route, direction, (km + endKm) / 2),
      km,
      endKm,
    );
    return placement === null ? [] : [{ ...placement, speedLimitKmh: direction.speedLimitKmh }];
  });
}

export function placeZoneRanges(
  route: Route,
  { address, directions }: CameraDescription,
): CameraPlacement[] {
  // Ranges in both orders each run from entry to exit: 53.8K至51.1K(北向)/51.1K至53.9K(南向).
  const hasBothOrders =
    new Set(address.ranges.map(([startKm, endKm]) => startKm < endKm)).size === 2;
  return address.ranges.flatMap(([startKm, endKm]) =>
    hasBothOrders
      ? (placeRange(route.carriageways[startKm < endKm ? 0 : 1], startKm, endKm) ?? [])
      : placeCameraOnRoute(route, directions, startKm, endKm),
  );
}
