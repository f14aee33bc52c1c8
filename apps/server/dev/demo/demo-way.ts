import { toLonLat, type Position } from '@traffic/core/geo/geometry';
import type { ReferenceWay } from '../../src/reference-data/reference-data.ts';

export interface DemoWay extends Omit<ReferenceWay, 'osmWayId' | 'path' | 'nodeIds'> {
  positions: Position[];
}

/** Assigns way and node ids. Vertices with equal coordinates, to about 1 m, become one node. */
export function toReferenceWays(ways: DemoWay[]): ReferenceWay[] {
  const nodeIdByCoordinates = new Map<string, number>();
  function getNodeId({ lat, lon }: Position): number {
    const key = `${lat.toFixed(5)},${lon.toFixed(5)}`;
    const nodeId = nodeIdByCoordinates.get(key) ?? nodeIdByCoordinates.size + 1;
    nodeIdByCoordinates.set(key, nodeId);
    return nodeId;
  }
  return ways.map(({ positions, ...attributes }, index) => ({
    ...attributes,
    osmWayId: index + 1,
    path: positions.map(toLonLat),
    nodeIds: positions.map(getNodeId),
  }));
}
