import { expect, test } from 'vitest';
import { placeInterchanges } from '../../src/reference-data/facilities/interchanges.ts';
import { buildRoadNetwork } from '../../src/reference-data/road-network.ts';
import { createFreewayMap } from '../roads/small-map.ts';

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
  const routeRamps = ramps.map(([type, km]) => ({ type, km, direction: 'south' }));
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
