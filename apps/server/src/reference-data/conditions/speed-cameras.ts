/** Converts the rows of the camera list to the API's cameras. */
import { hash } from 'node:crypto';
import type { SpeedCamera } from '@traffic/core/api/conditions';
import { getDistanceM, getHeadingDifference } from '@traffic/core/geo/geometry';
import type { IndexedRoute } from '../calibration/indexed-route.ts';
import type { ReferenceCamera } from '../reference-data.ts';
import {
  describeCamera,
  type CameraDescription,
  type CameraPlacement,
} from './camera-description.ts';
import { placeCamera, type WayLister } from './place-camera.ts';

/** The one point of a zone may be anywhere in it. */
const UNKNOWN_ENTRY_ACCURACY_M = 1000;

/** A camera on no known road keeps its coordinates, so that missing map data causes no silence. */
function placeOffRoad({ position, directions }: CameraDescription): CameraPlacement[] {
  if (position === null) return [];
  const placement = { ...position, heading: null, osmWayId: null, extent: null };
  return directions.length === 0
    ? [placement]
    : directions.map((direction) => ({ ...placement, ...direction }));
}

function mergeDirections(placements: CameraPlacement[]): CameraPlacement[] {
  const [first, second] = placements;
  const isOnePoint =
    first?.extent === null &&
    second?.osmWayId === first.osmWayId &&
    second.speedLimitKmh === first.speedLimitKmh &&
    getDistanceM(first, second) < 5;
  return isOnePoint ? [{ ...first, heading: null }] : placements;
}

function describeFailure(
  { position, address, directions }: CameraDescription,
  placements: CameraPlacement[],
): string | null {
  if (placements.length === 0) {
    if (position === null) return 'it has no coordinates and no usable kilometre';
    return `no road at ${position.lat}, ${position.lon} agrees with its address and direction`;
  }
  if (placements.every(({ osmWayId }) => osmWayId === null)) {
    return `this part of ${address.route} is not in OpenStreetMap`;
  }
  const heading = placements[0]?.heading ?? 0;
  if (directions.length !== 1 || getHeadingDifference(directions[0]!.heading, heading) <= 90)
    return null;
  return `it is placed on the carriageway with that sign, whose heading there is ${heading}°`;
}

export async function buildSpeedCameras(
  rows: ReferenceCamera[],
  routes: Map<string, IndexedRoute>,
  listWays: WayLister,
): Promise<{ row: ReferenceCamera; cameras: SpeedCamera[]; failure: string | null }[]> {
  return Array.fromAsync(rows, async (row) => {
    const description = describeCamera(row);
    const { isAverageSpeedZone } = description;
    const placements = await placeCamera(description, routes, listWays);
    const cameras = mergeDirections(
      placements.length > 0 ? placements : placeOffRoad(description),
    ).map((placement): SpeedCamera => ({
      // The list has no ids. This one is the same for duplicate rows and across imports.
      id: hash(
        'sha256',
        `${placement.lat},${placement.lon},${placement.heading}`,
        'base64url',
      ).slice(0, 8),
      ...placement,
      speedLimitKmh: placement.speedLimitKmh ?? row.speedLimitKmh,
      isAverageSpeedZone,
      accuracyM: isAverageSpeedZone && placement.extent === null ? UNKNOWN_ENTRY_ACCURACY_M : 0,
    }));
    return {
      row,
      cameras,
      failure: describeFailure(description, placements),
    };
  });
}
