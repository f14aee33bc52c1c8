import { expect, test } from 'vitest';
import { placeInterchanges } from '../../src/reference-data/facilities/interchanges.ts';
import { buildRoadNetwork } from '../../src/reference-data/road-network.ts';
import { createFreewayMap, createWay, WAY_IDS } from '../roads/small-map.ts';

const freewayMap = createFreewayMap();
const route = buildRoadNetwork(freewayMap).routes.get('國道1號');

/** Returns the kilometres of each facility's southbound exits. */
function listExitKms(kmByName, ramps) {
  const references = Object.entries(kmByName).map(([name, km]) => ({
    kind: name.endsWith('服務區') ? 'service_area' : 'interchange',
    name,
    km,
    position: null,
  }));
  const routeRamps = ramps.map(([type, km, fields]) => ({
    type,
    km,
    direction: 'south',
    ...fields,
  }));
  return placeInterchanges(route, references, routeRamps).map((facility) =>
    facility.ramps.filter(({ type }) => type === 'exit').map(({ km }) => km),
  );
}

test('a service area shares the exit of the interchange beside it', () => {
  expect(listExitKms({ 甲交流道: 4.2, 甲服務區: 4.6 }, [['exit', 3.7]])).toEqual([[3.7], [3.7]]);
});

test('half an interchange takes no exit from its neighbour', () => {
  expect(
    listExitKms({ 甲交流道: 4.2, 乙交流道: 5.5 }, [
      ['exit', 3.7],
      ['entrance', 6],
    ]),
  ).toEqual([[3.7], []]);
});

test('a split interchange has the exit of its distant half', () => {
  expect(
    listExitKms({ 甲交流道: 5.5 }, [
      ['exit', 3],
      ['entrance', 6.5],
    ]),
  ).toEqual([[3]]);
});

test('a ramp that carries the name of an interchange belongs to it', () => {
  expect(
    listExitKms({ 甲交流道: 4.2, 乙交流道: 5.9 }, [['exit', 5, { name: '甲交流道出口' }]]),
  ).toEqual([[5], []]);
});

test('a lone exit is the one at its listed kilometre', () => {
  expect(
    listExitKms({ 甲交流道: 3.2, 乙路出口匝道: 4, 丙交流道: 5.3 }, [
      ['exit', 3.6],
      ['exit', 4.7],
      ['exit', 5.2],
    ]),
  ).toEqual([[3.6], [4.7], [5.2]]);
});

test('a connector has the exit to the viaduct, and an interchange the exit to the streets', () => {
  expect(
    listExitKms({ 甲轉接道: 4.2, 甲交流道: 5.2 }, [
      ['exit', 3.8],
      ['exit', 4.7, { leadsTo: 'other_level' }],
    ]),
  ).toEqual([[4.7], [3.8]]);
});

test.each([
  ['a lay-by', '-10,-4200 -25,-4400 -10,-4600'],
  ['a link to the viaduct', '-10,-4200 -40,-4600'],
])('%s is not the exit of the next interchange', (_, points) => {
  const extendedPoints = {
    [WAY_IDS.southbound]: '-10,0 -10,-4200 -10,-4600 -10,-5000 -10,-6000 -10,-7000',
    [WAY_IDS.viaduct]: '-40,-1000 -40,-4600 -40,-4900',
  };
  const ways = [...freewayMap.ways].map((way) => {
    if (!(way.osmWayId in extendedPoints)) return way;
    const { path, nodeIds } = createWay(way.osmWayId, extendedPoints[way.osmWayId], {});
    return { ...way, path, nodeIds };
  });
  ways.push(createWay(100, points, { roadClass: 'motorway', isLink: true, isOneWay: true }));
  const [{ ramps }] = buildRoadNetwork({ ...freewayMap, ways }).facilities;
  expect(ramps.filter(({ type }) => type === 'exit')).toMatchObject([
    { osmWayId: WAY_IDS.exitRamp },
  ]);
});

test('the end of the route is the exit of the last interchange', () => {
  expect(listExitKms({ 甲交流道: 10.2 }, [])).toEqual([[10]]);
});

test('a section boundary adds an interchange only where the list has none', () => {
  const sections = [
    ['甲交控', 0.5],
    ['台中休息站', 5.4],
  ].map(([startName, startKm]) => ({ route: route.name, startName, startKm }));
  const { facilities } = buildRoadNetwork({ ...freewayMap, sections });
  expect(facilities.map(({ name }) => name)).toEqual(['台中交流道', '甲交流道', '大肚隧道']);
});
