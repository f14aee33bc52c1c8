import { expect, test } from 'vitest';
import type { LocatedIncident } from '../../src/api/incident.ts';
import { buildIncidentOnWay, buildWay } from '../support/road-map.ts';
import { startDrive } from '../support/test-drive.ts';

const road = buildWay(1, '0,0 0,8000');
const closure = { summary: { isClosure: true } };

function buildRoadworks(
  rangeM: number | [number, number],
  overrides: Partial<LocatedIncident> = {},
) {
  return buildIncidentOnWay('a', road, rangeM, { kind: 'roadworks', ...overrides });
}

test.each([
  ['grows at both ends', buildRoadworks([1000, 3500]), []],
  ['is corrected by 200 m', buildRoadworks([2200, 3200]), []],
  ['moves further ahead', buildRoadworks([4000, 5000]), ['a@1000', 'a@300']],
  ['becomes a closure', buildRoadworks([2000, 3000], closure), ['a@300']],
])('an announced extent that %s', async (_, changedIncident, expected) => {
  const drive = await startDrive([road], { incidents: [buildRoadworks([2000, 3000])] });
  await drive.followLine('0,500 0,1850', 72);
  await drive.setInputs({ incidents: [changedIncident] });
  await drive.followLine('0,1850 0,5200', 72);
  expect(drive.listAnnouncements()).toEqual(['a@1000', 'a@300', ...expected]);
});

test('a passed incident is announced again when its position is corrected to further ahead', async () => {
  const drive = await startDrive([road], { incidents: [buildRoadworks(2000)] });
  await drive.followLine('0,500 0,2500', 72);
  await drive.setInputs({ incidents: [buildRoadworks(4000)] });
  await drive.followLine('0,2500 0,4200', 72);
  expect(drive.listAnnouncements()).toEqual(['a@1000', 'a@300', 'a@1000', 'a@300']);
});

test('an entered extent that becomes a closure is announced once', async () => {
  const drive = await startDrive([road], { incidents: [buildRoadworks([500, 3000])] });
  await drive.followLine('0,1000 0,1500', 72);
  await drive.setInputs({ incidents: [buildRoadworks([500, 3000], closure)] });
  await drive.followLine('0,1500 0,3200', 72);
  expect(drive.listTexts()).toEqual(['此路段施工，中山路', '此路段道路封閉，中山路']);
});

test('a passed two-way incident is shown but not spoken after a U-turn', async () => {
  const drive = await startDrive([road], { incidents: [buildRoadworks(2000, { heading: null })] });
  await drive.followLine('3,500 3,3500 -3,3500 -3,2200', 54);
  expect(drive.listAnnouncements()).toEqual(['a@1000', 'a@300']);
  expect(drive.getView().nextAlert?.id).toBe('a');
});
