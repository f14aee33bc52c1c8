import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildRoadNetwork } from '../../src/reference-data/road-network.ts';
import { placeMilepost, placeRange, selectCarriageway } from '../../src/roads/route-placement.ts';
import {
  createFreewayMap,
  createReferenceData,
  createWay,
  getMapPoint,
  getMapPosition,
  listMileposts,
  WAY_IDS,
} from '../roads/small-map.ts';

describe('a divided freeway', () => {
  const { routes, facilities } = buildRoadNetwork(createFreewayMap());
  const [southbound, northbound] = routes.get('國道1號')!.carriageways;

  test('places any kilometre on the carriageway of its direction', async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 0, max: 10_000 }), (offsetM) => {
        expect(getMapPoint(placeMilepost(southbound, offsetM / 1000)!)).toEqual([-10, 0 - offsetM]);
        expect(placeMilepost(northbound, offsetM / 1000)).toMatchObject({
          heading: 0,
          osmWayId: WAY_IDS.northbound,
        });
      }),
      { seed: 1 },
    );
  });

  test('starts a range at the end that traffic reaches first, in either order', () => {
    const placement = placeRange(southbound, 9, 6)!;
    expect(placement).toEqual(placeRange(southbound, 6, 9));
    expect(placement.extent!.osmWayIds).toEqual([
      WAY_IDS.southbound,
      WAY_IDS.southboundTunnel,
      WAY_IDS.southboundEnd,
    ]);
    expect(placement.extent!.lengthM).toBeCloseTo(3000, -2);
    expect(getMapPoint(placement)).toEqual([-10, -6000]);
    expect(getMapPoint(placeRange(northbound, 6, 9)!)).toEqual([10, -9000]);
  });

  test('rejects impossible kilometres', () => {
    expect([11, 163_558, NaN].map((km) => placeMilepost(southbound, km))).toEqual([
      null,
      null,
      null,
    ]);
    expect(placeRange(southbound, 5, 500)).toBeNull();
    expect(placeRange(southbound, 5, NaN)).toBeNull();
  });

  test('gives a viaduct the kilometres of the freeway beside it', () => {
    const [viaduct] = routes.get('國道1號高架')!.carriageways;
    expect(getMapPoint(placeMilepost(viaduct, 2.2)!)).toEqual([-40, -2200]);
    expect(placeMilepost(viaduct, 6)).toBeNull();
  });

  test('centres an interchange on its ramps, and finds a tunnel by its name', () => {
    expect(facilities).toMatchObject([
      {
        name: '台中交流道',
        km: 5.5,
        ramps: [
          { type: 'exit', direction: 'south', km: 5, osmWayId: WAY_IDS.exitRamp },
          { type: 'entrance', direction: 'south', km: 6, osmWayId: WAY_IDS.entranceRamp },
        ],
      },
      { kind: 'tunnel', name: '大肚隧道', km: expect.closeTo(7), endKm: expect.closeTo(8) },
    ]);
  });
});

describe('a provincial highway', () => {
  const getSouthPoint = (km: number): [number, number] => [8, -1000 * km];

  function calibrateHighway(points: string, mileposts) {
    const ways = [createWay(1, points, { roadClass: 'primary', ref: '9' })];
    return buildRoadNetwork(createReferenceData({ ways, mileposts })).routes.get('台9線')!;
  }

  test('ignores a milepost that shows a false kilometre', () => {
    const mileposts = listMileposts('台9線', 0, 8, (km) => getSouthPoint(km === 3 ? 7.2 : km));
    const [carriageway] = calibrateHighway('0,0 0,-8000', mileposts).carriageways;
    expect(getMapPoint(placeMilepost(carriageway, 3)!)).toEqual([0, -3000]);
  });

  test('does not interpolate across a jump in the kilometres', () => {
    const mileposts = [
      ...listMileposts('台9線', 0, 4, getSouthPoint),
      ...listMileposts('台9線', 12, 15, (km) => getSouthPoint(km - 7.5)),
    ];
    const [carriageway] = calibrateHighway('0,0 0,-8000', mileposts).carriageways;
    expect(placeMilepost(carriageway, 8)).toBeNull();
    expect(getMapPoint(placeMilepost(carriageway, 13)!)).toEqual([0, -5500]);
  });

  test('measures along a hairpin, not across it', () => {
    const mileposts = [0, 1].map((km) => ({ route: '台9線', km, ...getMapPosition(0, -40 * km) }));
    mileposts.push({ route: '台9線', km: 2, ...getMapPosition(0, -1040) });
    const route = calibrateHighway('0,0 480,0 480,-40 0,-40 0,-1040', mileposts);
    const placements = route.carriageways.map((carriageway) => placeMilepost(carriageway, 0.6)!);
    expect(placements.map(getMapPoint)).toEqual([
      [400, -40],
      [400, -40],
    ]);
    expect(placements.map(({ heading }) => heading)).toEqual([270, 90]);
  });

  test('follows the mileposts, with no way, where the map lacks the road', () => {
    const [carriageway] = calibrateHighway(
      '0,0 0,-3000',
      listMileposts('台9線', 0, 6, getSouthPoint),
    ).carriageways;
    expect(placeMilepost(carriageway, 2)).toMatchObject({ osmWayId: 1 });
    expect(placeMilepost(carriageway, 5)).toMatchObject({ osmWayId: null, heading: 180 });
  });

  test('reads a direction that the route does not sign as a compass direction', () => {
    const route = calibrateHighway(
      '0,0 -4000,-3000',
      listMileposts('台9線', 0, 5, (km) => [-800 * km, -600 * km]),
    );
    expect(selectCarriageway(route, 'west', 2).direction).toBe('south');
    expect(selectCarriageway(route, 'east', 2).direction).toBe('north');
  });
});

test('an expressway keeps to its main line, and corrects an interchange at a false kilometre 0', () => {
  const { routes, facilities } = buildRoadNetwork(
    createReferenceData({
      ways: [
        createWay(1, '-10,0 -10,-9000', { roadClass: 'trunk', ref: '61', isOneWay: true }),
        createWay(2, '-25,0 -25,-9000', { roadClass: 'primary', ref: '61', isOneWay: true }),
      ],
      mileposts: listMileposts('台61線', 0, 9, (km) => [-22, -1000 * km]),
      facilities: [
        {
          kind: 'interchange',
          name: '梧棲交流道',
          route: '台61線',
          km: 0,
          position: getMapPosition(90, -7000),
        },
      ],
    }),
  );
  expect(placeMilepost(routes.get('台61線')!.carriageways[0], 4)).toMatchObject({ osmWayId: 1 });
  expect(facilities).toMatchObject([{ km: 7 }]);
});
