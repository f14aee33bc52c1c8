import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getBoxAround } from '../../src/geo/geometry.ts';
import { findProbablePath } from '../../src/roads/probable-path.ts';
import { getMilepostKm } from '../../src/roads/road-edge.ts';
import { listOutgoingEdges, listProjections } from '../../src/roads/road-graph.ts';
import { encodeRoadTile, type RoadTileWay } from '../../src/roads/road-tile-encoder.ts';
import { decodeRoadTile } from '../../src/roads/road-tile.ts';
import { getTileBox, getTileId, getTileKey, listTileIdsInBox } from '../../src/roads/tile-grid.ts';
import { buildTile, buildWay, FREEWAY, parsePosition, ruler } from '../support/road-map.ts';

const origin = parsePosition('0,0');
const tileId = getTileId(origin);

function buildGraph(ways: RoadTileWay[]) {
  const tileIds = listTileIdsInBox(getBoxAround(origin, 4000));
  return new Map(tileIds.map((id) => [getTileKey(id), buildTile(id, ways)]));
}

test('a tile keeps the attributes and the mileposts of a way', () => {
  const attributes = { ...FREEWAY, isTunnel: true, name: { zh: '雪山隧道', en: 'Xueshan Tunnel' } };
  const graph = buildGraph([
    buildWay(5_000_000_000, '0,0 0,400', { ...attributes, milepostsKm: [45.4, 45] }),
  ]);
  const projections = listProjections(graph, parsePosition('5,200'), 20);
  expect(projections).toMatchObject([
    {
      distanceM: expect.closeTo(5, 0),
      heading: 0,
      edge: { way: { ...attributes, osmWayId: 5_000_000_000 } },
    },
  ]);
  expect(getMilepostKm(projections[0]!)).toBeCloseTo(45.2);
});

test('ways connect at a shared coordinate, and not where one crosses above the other', () => {
  const graph = buildGraph([
    buildWay(1, '0,0 0,100 0,200', { isOneWay: true }),
    buildWay(2, '-100,100 0,100 100,100'),
    buildWay(3, '-100,50 100,50'),
  ]);
  const [{ edge }] = listProjections(graph, origin, 5);
  expect(
    listOutgoingEdges(graph, edge)
      ?.map(({ way }) => way.osmWayId)
      .sort(),
  ).toEqual([1, 2, 2]);
});

test('a tile with no road has zero bytes, and a truncated tile is refused', () => {
  expect(encodeRoadTile(tileId, [])).toHaveLength(0);
  expect(decodeRoadTile(tileId, new Uint8Array()).listEdges(getTileBox(tileId))).toEqual([]);
  const bytes = encodeRoadTile(tileId, [buildWay(1, '0,0 0,100')]);
  expect(() => decodeRoadTile(tileId, bytes.subarray(0, -1))).toThrow('truncated');
  expect(() => decodeRoadTile(tileId, new TextEncoder().encode('<html>Sign in</html>'))).toThrow();
});

test('any way is one continuous path of its own length, whichever tiles it crosses', async () => {
  const eastOffsetsM = fc.array(fc.integer({ min: -3500, max: 3500 }), {
    minLength: 1,
    maxLength: 30,
  });
  const property = fc.property(eastOffsetsM, fc.boolean(), (offsetsM, isOneWay) => {
    const points = [0, ...offsetsM].map((eastM, index) => `${eastM},${120 * index}`).join(' ');
    const way = buildWay(1, points, { isOneWay });
    const graph = buildGraph([way]);
    const start = listProjections(graph, origin, 1).find(({ edge }) => !edge.isReversed)!;
    const { mainSteps } = findProbablePath({ graph, vehicleType: 'car' }, start.edge, Infinity);
    const lengthM = mainSteps.reduce((sum, { edge }) => sum + edge.lengthM, 0);
    expect(lengthM / ruler.lineDistance([...way.coordinates])).toBeCloseTo(1, 2);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('decoding arbitrary bytes ends with a tile or an error', async () => {
  const property = fc.property(fc.uint8Array({ maxLength: 100 }), (body) => {
    const bytes = Uint8Array.of(0x12, body.length, ...body);
    let result: unknown;
    try {
      result = decodeRoadTile(tileId, bytes).listEdges(getTileBox(tileId));
    } catch (error) {
      result = error;
    }
    expect(Array.isArray(result) || result instanceof Error).toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
