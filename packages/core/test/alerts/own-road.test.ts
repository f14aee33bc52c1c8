import { describe, expect, test } from 'vitest';
import { getTileId } from '../../src/roads/tile-grid.ts';
import { buildIncident } from '../support/incident-factory.ts';
import {
  buildIncidentOnWay,
  buildWay,
  FREEWAY,
  parsePosition,
  placeOnWay,
  RAMP,
} from '../support/road-map.ts';
import { createDriftingReceiver, startDrive } from '../support/test-drive.ts';

const drift = createDriftingReceiver(10);
const northbound = buildWay(1, '10,0 10,8000', FREEWAY);
const southbound = buildWay(2, '-10,8000 -10,0', { ...FREEWAY, direction: 'south' });

describe('a street under a viaduct', () => {
  const street = buildWay(1, '0,0 0,4000');
  const viaduct = buildWay(2, '2,-1000 2,4000', { ...FREEWAY, roadClass: 'trunk' });
  const incidents = [
    buildIncidentOnWay('below', street, 2500),
    buildIncidentOnWay('above', viaduct, 3000),
  ];

  test('the street driver hears only the incident on the street', async () => {
    const drive = await startDrive([street, viaduct], { incidents });
    await drive.followLine('0,100 0,3000', 45, drift);
    expect(drive.listAnnouncements()).toEqual(['below@1000', 'below@300']);
  });

  test('a traffic queue does not move the viaduct driver onto the street', async () => {
    const drive = await startDrive([street, viaduct], { incidents });
    await drive.followLine('2,-1000 2,300', 80, drift);
    await drive.followLine('2,300 2,3000', 15, drift);
    expect(drive.listAnnouncements()).toEqual(['above@1000', 'above@300']);
  });

  test('a fast scooter is matched to the street', async () => {
    const drive = await startDrive([street, viaduct], {
      incidents,
      settings: { vehicleType: 'scooter' },
    });
    await drive.followLine('2,100 2,3000', 80);
    expect(drive.listAnnouncements()).toEqual(['below@1000', 'below@300']);
  });

  test('both are announced with "My road only" off', async () => {
    const drive = await startDrive([street, viaduct], {
      incidents,
      settings: { myRoadOnly: false },
    });
    await drive.followLine('0,100 0,3000', 45);
    expect(drive.listAnnouncements()).toEqual([
      'above@1000',
      'below@1000',
      'above@300',
      'below@300',
    ]);
  });

  test.each([
    ['0,100 0,3000', 45],
    ['2,-1000 2,3000', 80],
  ])(
    'a report that may be on either is announced at the last step only, driving %s',
    async (points, speedKmh) => {
      const report = buildIncidentOnWay('either', street, 2500, { candidateOsmWayIds: [1, 2] });
      const drive = await startDrive([street, viaduct], { incidents: [report] });
      await drive.followLine(points, speedKmh);
      expect(drive.listTexts()).toEqual(['前方事故，300公尺，中山路']);
    },
  );

  test('an incident at a street junction concerns both streets, and not the viaduct', async () => {
    const ways = [
      buildWay(1, '0,0 0,2000 0,4000'),
      viaduct,
      buildWay(3, '-2000,2000 0,2000 500,2000'),
    ];
    const junction = buildIncident({ id: 'junction', ...parsePosition('5,2005'), accuracyM: 40 });
    const listAnnouncements = async (points: string, speedKmh: number) => {
      const drive = await startDrive(ways, { incidents: [junction] });
      await drive.followLine(points, speedKmh);
      return drive.listAnnouncements();
    };
    expect(await listAnnouncements('0,0 0,2500', 45)).toEqual(['junction@1000', 'junction@300']);
    expect(await listAnnouncements('-2000,2000 400,2000', 45)).toEqual([
      'junction@1000',
      'junction@300',
    ]);
    expect(await listAnnouncements('2,-1000 2,2500', 80)).toEqual([]);
  });
});

describe('a divided road', () => {
  test('the opposite carriageway is silent in a traffic queue, although the map shows all around', async () => {
    const incidents = [buildIncidentOnWay('opposite', southbound, 6800)];
    const drive = await startDrive([northbound, southbound], { incidents });
    await drive.followLine('10,0 10,1000', 90, drift);
    await drive.standAt('10,1000', 120, createDriftingReceiver(20));
    expect(drive.getView()).toMatchObject({ isSlowFallback: true, visibleIncidents: incidents });
    await drive.followLine('10,1000 10,1500', 6, createDriftingReceiver(8));
    expect(drive.listAnnouncements()).toEqual([]);
    expect(drive.getView().currentRoad?.direction).toBe('north');
  });

  test.each([
    ['10,0 10,7500', ['closure@1000', 'closure@300', 'one-way@1000', 'one-way@300']],
    ['-10,8000 -10,500', ['closure@1000', 'closure@300']],
  ])('a two-way closure and a one-way extent, driving %s', async (points, expected) => {
    const incidents = [
      buildIncidentOnWay('closure', northbound, [2000, 3000], {
        summary: { isClosure: true },
        oppositePlacement: placeOnWay(southbound, [5000, 6000]),
      }),
      buildIncidentOnWay('one-way', northbound, [5000, 6500], { kind: 'roadworks' }),
    ];
    const drive = await startDrive([northbound, southbound], { incidents });
    await drive.followLine(points, 100, drift);
    expect(drive.listAnnouncements()).toEqual(expected);
  });

  test('a parallel freeway is silent', async () => {
    const parallel = buildWay(3, '35,0 35,8000', {
      ...FREEWAY,
      routeName: { zh: '國道3號', en: 'Freeway 3' },
    });
    const incidents = [
      buildIncidentOnWay('parallel', parallel, 2000),
      buildIncidentOnWay('own', northbound, 4000),
    ];
    const drive = await startDrive([northbound, parallel], { incidents });
    await drive.followLine('10,0 10,5000', 100, createDriftingReceiver(14));
    expect(drive.listAnnouncements()).toEqual(['own@1000', 'own@300']);
  });
});

describe('the most probable path', () => {
  test('a hairpin is measured along the road, and counts as ahead on the map', async () => {
    const road = buildWay(1, '0,0 0,1500 10,1520 30,1520 40,1500 40,0');
    const incidents = [buildIncidentOnWay('bend', road, 2300, { heading: null })];
    const drive = await startDrive([road], { incidents });
    await drive.followLine('0,0 0,1200', 36);
    expect(drive.listAnnouncements()).toEqual([]);
    expect(drive.getView().nearestIncidents).toMatchObject([
      { distanceM: expect.closeTo(1100, -1), isOnPath: true },
    ]);
    await drive.followLine('0,1200 0,1500 10,1520 30,1520 40,1500 40,500', 36);
    expect(drive.listTexts()).toEqual(['前方事故，1公里，中山路', '前方事故，300公尺，中山路']);
  });

  test('taking an exit silences an incident just past it, and announces the new road', async () => {
    const freeway = buildWay(1, '0,0 0,2000 0,5000', FREEWAY);
    const ramp = buildWay(2, '0,2000 40,2200 200,2400', RAMP);
    const street = buildWay(3, '200,2400 3000,2400');
    const incidents = [
      buildIncidentOnWay('past-exit', freeway, 2500),
      buildIncidentOnWay('street', street, 1200),
    ];
    const drive = await startDrive([freeway, ramp, street], { incidents });
    await drive.followLine('0,0 0,2000', 90);
    await drive.followLine('0,2000 40,2200 200,2400 2000,2400', 50);
    expect(drive.listAnnouncements()).toEqual(['past-exit@1000', 'street@1000', 'street@300']);
    expect(drive.listEffects('prompt_still_there').map(({ incident }) => incident.id)).toEqual([
      'street',
    ]);
  });

  test('an incident several turns away is silent until the last turn', async () => {
    const target = buildWay(3, '150,0 150,1000 150,3000');
    const ways = [
      buildWay(1, '0,0 0,1000 0,3000'),
      buildWay(2, '-500,1000 0,1000 150,1000 500,1000'),
      target,
    ];
    const drive = await startDrive(ways, { incidents: [buildIncidentOnWay('a', target, 1600)] });
    await drive.followLine('0,0 0,1000 130,1000', 36);
    expect(drive.listAnnouncements()).toEqual([]);
    await drive.followLine('130,1000 150,1000 150,2000', 36);
    expect(drive.listTexts()).toEqual(['前方事故，600公尺，中山路', '前方事故，300公尺，中山路']);
  });

  test('both branches of an even fork are announced, until one is taken', async () => {
    const [left, right] = [buildWay(2, '0,1500 -700,3500'), buildWay(3, '0,1500 700,3500')];
    const incidents = [
      buildIncidentOnWay('left', left, 500),
      buildIncidentOnWay('right', right, 700),
    ];
    const drive = await startDrive([buildWay(1, '0,0 0,1500'), left, right], { incidents });
    await drive.followLine('0,0 0,1500 700,3500', 50);
    expect(drive.listAnnouncements()).toEqual(['left@1000', 'right@1000', 'right@300']);
  });

  test('where a street splits in two, the first announcement waits for the choice', async () => {
    const name = { zh: '光明路', en: 'Guangming Road' };
    const main = buildWay(2, '0,1500 0,3500', { name });
    const ways = [
      buildWay(1, '0,0 0,1500', { name }),
      main,
      buildWay(3, '0,1500 1000,2500', { name }),
    ];
    const drive = await startDrive(ways, { incidents: [buildIncidentOnWay('a', main, 700)] });
    await drive.followLine('0,0 0,2500', 50);
    expect(drive.listTexts()).toEqual(['前方事故，700公尺，中山路', '前方事故，300公尺，中山路']);
  });

  test('a road is followed by its name through a roundabout', async () => {
    const name = { zh: '仁愛路', en: 'Renai Road' };
    const [beyond, side] = [
      buildWay(3, '0,1560 0,4000', { name }),
      buildWay(4, '30,1530 900,1600'),
    ];
    const circle = buildWay(2, '0,1500 30,1530 0,1560 -30,1530 0,1500', {
      isRoundabout: true,
      isOneWay: true,
    });
    const incidents = [
      buildIncidentOnWay('beyond', beyond, 100),
      buildIncidentOnWay('side', side, 200),
    ];
    const drive = await startDrive([buildWay(1, '0,0 0,1500', { name }), circle, beyond, side], {
      incidents,
    });
    await drive.followLine('0,0 0,1450', 40);
    expect(drive.listAnnouncements()).toEqual(['beyond@1000', 'beyond@300']);
  });

  test('a U-turn exchanges the two directions', async () => {
    const road = buildWay(1, '0,0 0,5000', { direction: 'north', milepostsKm: [50, 45] });
    const incidents = [
      buildIncidentOnWay('north', road, 2600),
      buildIncidentOnWay('south', road, 800, { heading: 180 }),
    ];
    const drive = await startDrive([road], { incidents });
    await drive.followLine('3,0 3,2000 -3,2000 -3,400', 36, createDriftingReceiver(5));
    expect(drive.listAnnouncements()).toEqual(['north@1000', 'south@1000', 'south@300']);
    expect(drive.getView().currentRoad).toMatchObject({
      direction: 'south',
      milepostKm: expect.closeTo(49.6, 1),
    });
  });
});

describe('missing or changing map data', () => {
  const incidents = [
    buildIncidentOnWay('own', northbound, 6000),
    buildIncidentOnWay('opposite', southbound, 2500),
  ];
  const startRow = getTileId(parsePosition('10,0')).y;

  test.each([
    ['no tiles', { isTileAvailable: () => false }],
    ['no tiles beyond the first', { isTileAvailable: ({ y }: { y: number }) => y >= startRow }],
    [
      'a way that the tiles lack',
      { incidents: incidents.map((item) => ({ ...item, osmWayId: 99 })) },
    ],
    ['no way', { incidents: incidents.map((item) => ({ ...item, osmWayId: null })) }],
  ])('the sector rule applies with %s', async (_, options) => {
    const drive = await startDrive([northbound, southbound], { incidents, ...options });
    await drive.followLine('10,0 10,7000', 100);
    expect(drive.listAnnouncements()).toEqual(['own@1000', 'own@300']);
  });

  test('an incident just inside a missing tile is announced from the loaded one', async () => {
    const road = buildWay(
      1,
      Array.from({ length: 60 }, (_, index) => `10,${100 * index}`).join(' '),
      FREEWAY,
    );
    const isTileAvailable = ({ y }: { y: number }) => y >= startRow - 1;
    const borderIndex = road.coordinates.findIndex(
      ([lon, lat]) => !isTileAvailable(getTileId({ lat, lon })),
    );
    const incident = buildIncidentOnWay('a', road, 100 * borderIndex + 50);
    const drive = await startDrive([road], { incidents: [incident], isTileAvailable });
    await drive.followLine(`10,0 10,${100 * borderIndex - 200}`, 100);
    expect(drive.listAnnouncements()).toEqual(['a@1000', 'a@300']);
  });

  test('a missing tile is requested again, and matching resumes', async () => {
    let isOnline = false;
    const drive = await startDrive([northbound], { isTileAvailable: () => isOnline });
    await drive.followLine('10,0 10,200', 50);
    expect(drive.getView().currentRoad).toBeNull();
    isOnline = true;
    await drive.followLine('10,200 10,450', 50);
    expect(drive.getView().currentRoad?.roadName).toBe('國道1號');
  });

  test('a new dataset version replaces the tiles without a repeat or a gap', async () => {
    const ways = [northbound, southbound];
    const drive = await startDrive(ways, { incidents });
    await drive.followLine('10,3000 10,5300', 100);
    ways.splice(
      0,
      1,
      buildWay(7, '12,0 12,5800', FREEWAY),
      buildWay(1, '12,5800 12,8000', FREEWAY),
    );
    await drive.runner.dispatch({ type: 'dataset_changed' });
    await drive.followLine('10,5300 10,5400', 100);
    expect(drive.getView().currentRoad?.osmWayId).toBe(7);
    await drive.followLine('10,5400 10,7000', 100);
    expect(drive.listAnnouncements()).toEqual(['own@1000', 'own@300']);
  });

  test('tiles are loaded 20 km ahead on a freeway, and evicted behind', async () => {
    const points = Array.from({ length: 200 }, (_, index) => `0,${-500 * index}`).join(' ');
    const drive = await startDrive([buildWay(1, points, FREEWAY)]);
    await drive.followLine('0,0 0,-70000', 130, (fix, second) => (second % 5 === 0 ? [fix] : []));
    const requestedTileIds = drive.listEffects('load_road_tiles').flatMap(({ tileIds }) => tileIds);
    expect(requestedTileIds).toContainEqual(getTileId(parsePosition('0,-89000')));
    expect(drive.getView().vehicleBox?.south).toBeLessThan(parsePosition('0,-89000').lat);
    expect(drive.runner.state.tiles.graph.size).toBeLessThan(30);
  });
});
