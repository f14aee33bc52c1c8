import { describe, expect, test } from 'vitest';
import { buildIncidentOnWay, buildWay, FREEWAY } from '../support/road-map.ts';
import { startDrive } from '../support/test-drive.ts';

const name = { zh: '光明路', en: 'Guangming Road' };
const approach = buildWay(1, '0,0 0,1500', { name });

describe('a T-junction', () => {
  const [left, right] = [buildWay(2, '0,1500 -2000,1500'), buildWay(3, '0,1500 2000,1500')];
  const ways = [approach, left, right];

  test('only the side that the driver takes is announced', async () => {
    const incidents = [
      buildIncidentOnWay('left', left, 150),
      buildIncidentOnWay('right', right, 600),
    ];
    const drive = await startDrive(ways, { incidents });
    await drive.followLine('0,0 0,1500 700,1500', 36);
    expect(drive.listAnnouncements()).toEqual(['right@1000', 'right@300']);
  });

  test.each([
    ['an incident just round the corner', 40, {}, ['a@300']],
    ['a closure', 150, { isClosure: true }, ['a@1000', 'a@300']],
  ])('%s is announced before the turn', async (_, offsetM, summary, expected) => {
    const drive = await startDrive(ways, {
      incidents: [buildIncidentOnWay('a', left, offsetM, { summary })],
    });
    await drive.followLine('0,0 0,1450', 36);
    expect(drive.listAnnouncements()).toEqual(expected);
  });
});

test.each([
  ['secondary', []],
  ['service', ['a@1000']],
] as const)('a road turns off while a %s road goes straight on', async (roadClass, expected) => {
  const routeName = { zh: '縣道106', en: 'County Highway 106' };
  const turn = buildWay(2, '0,1500 2000,1500', { name, routeName });
  const ways = [{ ...approach, routeName }, turn, buildWay(3, '0,1500 0,3000', { roadClass })];
  const drive = await startDrive(ways, { incidents: [buildIncidentOnWay('a', turn, 400)] });
  await drive.followLine('0,0 0,1450', 45);
  expect(drive.listAnnouncements()).toEqual(expected);
});

test('a street that crosses a junction as a link is followed straight on', async () => {
  const beyond = buildWay(3, '0,1530 0,3000', { name });
  const crossStreet = buildWay(4, '0,1500 1000,2200');
  const link = buildWay(2, '0,1500 0,1530', { isLink: true });
  const incidents = [
    buildIncidentOnWay('beyond', beyond, 100),
    buildIncidentOnWay('cross', crossStreet, 60),
  ];
  const drive = await startDrive([approach, link, beyond, crossStreet], { incidents });
  await drive.followLine('0,0 0,1450', 45);
  expect(drive.listAnnouncements()).toEqual(['beyond@1000', 'beyond@300']);
});

test('a freeway is followed onto a viaduct of another name', async () => {
  const viaduct = buildWay(3, '0,1500 200,4000', {
    ...FREEWAY,
    name: { zh: '高架道路', en: 'Viaduct' },
  });
  const drive = await startDrive(
    [
      buildWay(1, '0,0 0,1500', { ...FREEWAY, name }),
      buildWay(2, '0,1500 0,4000', { ...FREEWAY, name }),
      viaduct,
    ],
    { incidents: [buildIncidentOnWay('a', viaduct, 500, { summary: { isClosure: true } })] },
  );
  await drive.followLine('0,0 0,1400', 100);
  expect(drive.listAnnouncements()).toEqual(['a@1000']);
});

test('the sector rule applies beyond an unmapped part of a freeway', async () => {
  const beyond = buildWay(2, '0,1700 0,4000', FREEWAY);
  const drive = await startDrive([buildWay(1, '0,0 0,1500', FREEWAY), beyond], {
    incidents: [buildIncidentOnWay('a', beyond, 100)],
  });
  await drive.followLine('0,0 0,2000', 100);
  expect(drive.listAnnouncements()).toEqual(['a@1000', 'a@300']);
});

test('the other carriageway is not a branch where a divided street ends', async () => {
  const opposite = buildWay(2, '0,1500 -20,1485 -20,0', { name, isOneWay: true });
  const drive = await startDrive(
    [approach, opposite, buildWay(3, '0,1500 0,3000', { roadClass: 'tertiary' })],
    {
      incidents: [buildIncidentOnWay('a', opposite, 60)],
    },
  );
  await drive.followLine('0,0 0,1600', 45);
  expect(drive.listAnnouncements()).toEqual([]);
});

test('an incident is measured along the shorter of two branches that lead to it', async () => {
  const detour = buildWay(2, '0,1500 300,1650 0,1800', { name });
  const beyond = buildWay(4, '0,1800 0,3000', { name });
  const drive = await startDrive([approach, detour, buildWay(3, '0,1500 0,1800'), beyond], {
    incidents: [buildIncidentOnWay('a', beyond, 200)],
  });
  await drive.followLine('0,0 0,1400', 36);
  expect(drive.listAnnouncements()).toEqual(['a@1000']);
  expect(drive.getView().nextAlert?.distance?.text).toBe('600 公尺');
});

test('a crawling driver hears of an incident round the corner only when near it', async () => {
  const left = buildWay(2, '0,1500 -2000,1500');
  const drive = await startDrive([approach, left, buildWay(3, '0,1500 2000,1500')], {
    incidents: [buildIncidentOnWay('a', left, 40)],
  });
  await drive.followLine('0,1150 0,1450', 6);
  expect(drive.listTexts()).toEqual(['前方事故，150公尺，中山路']);
});

test.each(['0,0 0,1500', '0,1500 0,0'])(
  'a two-way incident on %s is measured to its first passing when the road loops back',
  async (points) => {
    const street = buildWay(1, points, { name });
    const loop = buildWay(2, '0,1500 50,1700 -50,1700 0,1500', { name, isOneWay: true });
    const drive = await startDrive([buildWay(3, '0,-1000 0,0', { name }), street, loop], {
      incidents: [buildIncidentOnWay('a', street, 750, { heading: null })],
    });
    await drive.followLine('0,-500 0,1500', 36);
    expect(drive.listAnnouncements()).toEqual(['a@1000', 'a@300']);
  },
);
