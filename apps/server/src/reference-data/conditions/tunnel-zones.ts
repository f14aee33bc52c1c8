/** Places an average-speed zone at the portals of the tunnel that its address names. */
import { getBearing, getHeadingDifference, toPosition } from '@traffic/core/geo/geometry';
import { placePath } from '../../roads/path-geometry.ts';
import type { Way } from '../../roads/road-repository.ts';
import type { CameraDescription, CameraPlacement } from './camera-description.ts';

function isFollowedBy(way: Way, nextWay: Way): boolean {
  return way.osmWayId !== nextWay.osmWayId && way.path.at(-1)!.join() === nextWay.path[0]!.join();
}

export function placeTunnelZone(
  { address, directions }: CameraDescription,
  ways: Way[],
): CameraPlacement[] {
  const directedWays = ways
    .filter((way) =>
      way.searchNames.some((name) => /.隧道$/.test(name) && address.text.includes(name)),
    )
    .flatMap((way) => (way.isOneWay ? [way] : [way, { ...way, path: way.path.toReversed() }]));
  const entryWays = directedWays.filter(
    (way) => !directedWays.some((other) => isFollowedBy(other, way)),
  );
  return entryWays.flatMap((entryWay) => {
    const boreWays = new Set([entryWay]);
    for (const way of boreWays)
      boreWays.add(directedWays.find((other) => isFollowedBy(way, other)) ?? way);
    const path = [...boreWays].flatMap((way) => way.path);
    const entry = toPosition(path[0]!);
    const bearing = getBearing(entry, toPosition(path.at(-1)!));
    if (directions.length === 1 && getHeadingDifference(bearing, directions[0]!.heading) > 90)
      return [];
    return [
      placePath(
        path,
        [...boreWays].map((way) => way.osmWayId),
      ),
    ];
  });
}
