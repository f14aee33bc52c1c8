import { getDistanceM, toPosition } from '@traffic/core/geo/geometry';
import { describe, expect, test } from 'vitest';
import { getDemoPose } from '../../dev/demo/demo-routes.ts';
import { buildItem } from './police-records.ts';
import { createPollHarness, toDate } from './poll-harness.ts';

const harness = await createPollHarness();
const { pollItems, listIncidents, updateIncidents, setTime, runMinuteJobs } = harness;

const accident = buildItem('南下在30公里.內.2自小事故');
const works = buildItem('南下在30公里到32公里之間外側施工，每日9時至17時，至115/6/30止', {
  roadtype: '道路施工',
});
const expectIncidents = async (...expected) =>
  expect(await listIncidents()).toMatchObject(expected);

function modifyItem(item, time, comment = item.comment) {
  setTime(time);
  return { ...item, comment, modDttm: `2026-03-02 ${time}:00.0` };
}

describe('lifetime', () => {
  test.each([
    ['事故', '2自小事故', '08:58'],
    ['事故', '聯結車翻覆', '09:58'],
    ['事故', '3車事故 全線封閉', '09:58'],
    ['交通管制', '全線封閉', '19:58'],
    ['災變', '邊坡坍方', '19:58'],
    ['道路施工', '外側施工', '19:58'],
    ['道路施工', '外側移動清掃', '08:58'],
  ])('%s %s, edited at 07:58, lasts until %s', async (roadtype, text, expectedTime) => {
    await pollItems(buildItem(`南下在30公里 ${text}`, { roadtype }));
    await expectIncidents({ status: 'active', expiresAt: toDate(expectedTime) });
  });

  test('an old or cleared record that is still listed creates no incident', async () => {
    await pollItems(
      { ...accident, modDttm: '2026-03-02 06:59:00.0' },
      buildItem('南下在90公里(已排除)事故', { UID: 'B' }),
    );
    await expectIncidents();
  });

  test('an hourly rewrite gives 75 minutes', async () => {
    await pollItems(accident);
    await pollItems(modifyItem(accident, '08:15'));
    await expectIncidents({ expiresAt: toDate('09:30') });
  });

  test('a modification time in the future counts from its receipt', async () => {
    const item = { ...accident, modDttm: '2026-03-05 10:00:01.0' };
    await pollItems(item);
    setTime('08:30');
    await pollItems(item);
    await expectIncidents({ expiresAt: toDate('09:00') });
  });

  test('a schedule activates and deactivates one incident with no further poll', async () => {
    await pollItems(works);
    await runMinuteJobs('08:59');
    await expectIncidents();
    await runMinuteJobs('09:00');
    const [{ id }] = await listIncidents();
    await expectIncidents({ status: 'active', expiresAt: toDate('17:00') });
    await runMinuteJobs('17:00');
    await expectIncidents({ status: 'expired' });
    await runMinuteJobs('09:00', '03');
    await expectIncidents({ id, status: 'active', expiresAt: toDate('17:00', '03') });
  });

  test('a road with alternating traffic by day is a closure at night', async () => {
    await pollItems({
      ...works,
      comment:
        '雙向在30公里至3月9日止，每日08:00至17:00，每整點放行10分鐘；另每日17:00至翌日07:00，實施夜間預警性封路',
    });
    expect((await listIncidents())[0].summary).toEqual({ hasAlternatingTraffic: true });
    await runMinuteJobs('17:00');
    expect((await listIncidents())[0].summary).toEqual({ isClosure: true });
  });

  test('a road that closes at night is no closure by day', async () => {
    await pollItems({
      ...works,
      comment: '雙向在30公里至3月9日止，每日08:00至17:00刷坡，17:00至07:00實施夜間預警性封路',
    });
    expect((await listIncidents())[0].summary).toEqual({});
  });

  test('a clearance note clears, and its removal reopens the same incident', async () => {
    await pollItems(accident);
    const [{ id }] = await listIncidents();
    await pollItems(modifyItem(accident, '08:10', '南下在30公里*0810北控:排除*.內.2自小事故'));
    await expectIncidents({ status: 'cleared', expiresAt: toDate('08:10') });
    await pollItems(modifyItem(accident, '08:12'));
    await expectIncidents({ id, status: 'active', expiresAt: toDate('09:12') });
  });
});

describe('traffic queue', () => {
  test('extends upstream, names its accident, and outlasts the clearance by 30 minutes', async () => {
    await pollItems(buildItem('北上在30公里.內.2自小事故.回堵2K'));
    const [cause, trafficQueue] = await listIncidents();
    expect(trafficQueue).toMatchObject({
      kind: 'congestion',
      causeIncidentId: cause.id,
      milepostKm: 32,
      endMilepostKm: 30,
    });
    expect(getDistanceM(trafficQueue, getDemoPose('國道1號', 'north', 32))).toBeLessThan(10);
    expect(getDistanceM(toPosition(trafficQueue.extent.path.at(-1)), cause)).toBeLessThan(1);

    await pollItems(
      modifyItem(accident, '08:10', '北上在30公里*0810北控:排除.回堵3K*.內.2自小事故.回堵2K'),
    );
    await expectIncidents(
      { status: 'cleared' },
      { id: trafficQueue.id, status: 'active', milepostKm: 33, expiresAt: toDate('08:40') },
    );
  });

  test('ends with a clearance that states none', async () => {
    await pollItems(buildItem('北上在30公里.事故.回堵2K'));
    await pollItems(
      modifyItem(accident, '08:10', '北上在30公里*0810北控:排除.無回堵*.事故.回堵2K'),
    );
    await expectIncidents({ status: 'cleared' }, { status: 'cleared' });
  });

  test('of a congestion record is that one incident', async () => {
    await pollItems(buildItem('南下在30公里 車多回堵2公里', { roadtype: '阻塞' }));
    await expectIncidents({
      kind: 'congestion',
      causeIncidentId: null,
      milepostKm: 28,
      endMilepostKm: 30,
    });
  });
});

describe('duplicates', () => {
  const duplicate = buildItem('南下在30.3公里 2車追撞', {
    UID: '11503020002-0',
    happentime: '07:57:00',
  });

  test('merge into the first incident, and one clearance ends both', async () => {
    await pollItems(accident, duplicate);
    await expectIncidents({ officialRef: accident.UID, status: 'active' });
    await pollItems(accident, modifyItem(duplicate, '08:10', '南下在30.3公里(已排除)2車追撞'));
    await expectIncidents({ status: 'cleared' });
  });

  test('of works merge when their extents mostly coincide', async () => {
    const ranges = ['30.5公里到31.7', '30公里到32', '32公里到34'];
    await pollItems(
      ...ranges.map((range, index) =>
        buildItem(`南下在${range}公里之間外側施工`, { UID: `W${index}`, roadtype: '道路施工' }),
      ),
    );
    await expectIncidents({ officialRef: 'W0', milepostKm: 30 }, { officialRef: 'W2' });
  });

  test('merge when an operator links them', async () => {
    await pollItems(accident, { ...duplicate, comment: '南下在33公里 2車追撞(同11503020001)' });
    await expectIncidents({ milepostKm: 30 });
  });

  test.each([
    { comment: '北上在30.3公里 2車追撞' },
    { comment: '南下在30.7公里 2車追撞' },
    { comment: '南下在33公里 2車追撞(同11503020001)', UID: '11503020002-1' },
    { comment: '南下在33公里 2車追撞(同新竹台11503020001)' },
    { comment: '南下在200公里 2車追撞(同11503020001)' },
    { comment: '南下在33公里 2車追撞(同11503020009)', UID: '11503020001-1' },
    { happentime: '07:30:00' },
    { roadtype: '交通障礙' },
  ])('stay apart with %o', async (difference) => {
    await pollItems(accident, { ...duplicate, ...difference });
    await expectIncidents({ status: 'active' }, { status: 'active' });
  });
});

describe('community and moderator actions', () => {
  test.each([
    ['cleared', 'active'],
    ['hidden', 'hidden'],
    ['removed', 'removed'],
  ])(
    '%s survives a poll and a rewrite, and is %s after an edit',
    async (status, expectedStatus) => {
      await pollItems(accident);
      await updateIncidents({ status, clearedVoteCount: 3 });
      await pollItems(accident);
      await pollItems(modifyItem(accident, '08:15'));
      await expectIncidents({ status });
      await pollItems(modifyItem(accident, '08:20', '南下在30公里*0820北控:拖吊中*.內.2自小事故'));
      await expectIncidents({
        status: expectedStatus,
        clearedVoteCount: expectedStatus === 'active' ? 0 : 3,
      });
    },
  );

  test.each([
    ['hidden', 'active'],
    ['removed', 'removed'],
  ])('%s is %s after an edit that makes it a closure', async (status, expectedStatus) => {
    await pollItems(accident);
    await updateIncidents({ status });
    await pollItems(modifyItem(accident, '08:20', '南下在30公里*0820北控:全線封閉*.內.2自小事故'));
    await expectIncidents({ status: expectedStatus });
  });

  test('cleared votes do not carry over to the next window', async () => {
    await pollItems(works);
    await runMinuteJobs('09:00');
    await updateIncidents({ clearedVoteCount: 2 });
    await runMinuteJobs('17:00');
    await runMinuteJobs('09:00', '03');
    await expectIncidents({ status: 'active', clearedVoteCount: 0 });
  });

  test('a removal survives the next window, and the deletion of its row', async () => {
    await pollItems(works);
    await runMinuteJobs('09:00');
    await updateIncidents({ status: 'removed' });
    await runMinuteJobs('09:00', '03');
    await expectIncidents({ status: 'removed' });
    await harness.runJob('delete-old-feed-records');
    await harness.database.deleteFrom('incidents').execute();
    await runMinuteJobs('09:00', '04');
    await expectIncidents({ status: 'removed' });
  });

  test('an extension by thanks survives a rewrite and the end of the lifetime, but not a clearance', async () => {
    await pollItems(accident);
    await updateIncidents({ expiresAt: toDate('09:55') });
    await pollItems(modifyItem(accident, '08:15'));
    await runMinuteJobs('09:40');
    await expectIncidents({ status: 'active', expiresAt: toDate('09:55') });
    await pollItems(modifyItem(accident, '09:41', '南下在30公里(已排除)事故'));
    await expectIncidents({ status: 'cleared' });
  });
});
