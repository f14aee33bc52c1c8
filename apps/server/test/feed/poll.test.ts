import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { incidentSchema } from '@traffic/core/api/incident';
import { getDistanceM } from '@traffic/core/geo/geometry';
import { DAY_MS } from '@traffic/core/time/clock';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { getDemoPose } from '../../dev/demo/demo-routes.ts';
import { getFeedUpdatedAt } from '../../src/feed/feed-state-repository.ts';
import { toPublicIncident } from '../../src/incidents/public-incident.ts';
import { createTemporaryDirectory } from '../community/temporary-directory.ts';
import { createFakeTrafficFeed } from './fake-traffic-feed.ts';
import { buildItem } from './police-records.ts';
import { createPollHarness, toDate } from './poll-harness.ts';

const directory = await createTemporaryDirectory();
const harness = await createPollHarness();
const { pollItems, pollWith, listIncidents, setTime, runMinuteJobs, getVersion, metrics } = harness;

const accident = buildItem('南下在30公里.內.2自小事故');
const notices = [1, 2, 3].map((index) =>
  buildItem('停車場已滿', { UID: `N${index}`, roadtype: '其他' }),
);
const listStatuses = async () => (await listIncidents()).map(({ status }) => status);

describe('polling', () => {
  test('stores an incident where its text puts it, and writes nothing for a repeated response', async () => {
    await pollItems(accident, accident, ...notices);
    const incidents = await listIncidents();
    expect(incidents).toMatchObject([
      {
        source: 'official',
        kind: 'accident',
        status: 'active',
        roadName: '國道1號',
        direction: 'south',
        milepostKm: 30,
        summary: { lanes: ['inner'] },
      },
    ]);
    expect(getDistanceM(incidents[0], getDemoPose('國道1號', 'south', 30))).toBeLessThan(10);
    expect(z.uuid().parse(incidentSchema.parse(toPublicIncident(incidents[0])).id)).toBe(
      incidents[0].id,
    );
    const version = await getVersion();
    setTime('08:02');
    await pollItems(accident, ...notices);
    expect(await getVersion()).toBe(version);
  });

  test('expires after 3 consecutive absences, and reappears with the same id', async () => {
    for (const isListed of [true, false, false, true, false, false]) {
      await pollItems(...notices, ...(isListed ? [accident] : []));
    }
    const [{ id, status }] = await listIncidents();
    expect(status).toBe('active');
    await pollItems(...notices);
    expect(await listStatuses()).toEqual(['expired']);
    await pollItems(accident, ...notices);
    expect(await listIncidents()).toMatchObject([
      { id, status: 'active', expiresAt: toDate('08:58') },
    ]);
  });

  test.each([
    ['an error', () => pollWith(() => Promise.reject(new Error('HTTP 503')))],
    ['an empty response', () => pollItems()],
    ['a response of half the size', () => pollItems(...notices.slice(1))],
  ])('%s is a failed poll and no absence', async (_name, failPoll) => {
    await pollItems(accident, ...notices);
    for (let count = 0; count < 4; count++) await failPoll();
    expect(await listStatuses()).toEqual(['active']);
    expect(await metrics.metrics()).toContain('feed_polls_total{result="failure"} 4');
  });

  test('accepts a smaller size once it has lasted an hour', async () => {
    await pollItems(...notices);
    setTime('09:00');
    await pollItems({ ...accident, modDttm: '2026-03-02 08:59:00.0' });
    expect(await listStatuses()).toEqual(['active']);
  });

  test('a malformed record is logged, and is no absence', async () => {
    await pollItems(accident, ...notices);
    for (let count = 0; count < 3; count++)
      await pollItems({ ...accident, comment: 7 }, ...notices);
    expect(await listStatuses()).toEqual(['active']);
    expect(harness.logEntries).toContainEqual(
      expect.objectContaining({ msg: 'malformed feed records skipped', count: 1 }),
    );
  });

  test('parses the whole text, then truncates it to 500 characters', async () => {
    await pollItems(buildItem(`南下在30公里 ${'事故'.repeat(300)}。全線封閉`));
    const [{ text, summary }] = await listIncidents();
    expect([text.length, summary.isClosure]).toEqual([500, true]);
  });

  test('counts unknown values and the geocoded share', async () => {
    await pollItems(
      accident,
      buildItem('某處 落石', { UID: 'B', roadtype: '天災', areaNm: '', direction: '順樁' }),
    );
    const text = await metrics.metrics();
    expect(text).toContain('feed_unknown_values_total{field="roadtype"} 1');
    expect(text).toContain('feed_unknown_values_total{field="direction"} 1');
    expect(text).toContain('feed_geocoded_ratio 0.5');
    expect(JSON.stringify(harness.logEntries)).toContain('天災');
  });

  test('the feed ages while the publisher serves a frozen response', async () => {
    expect(await getFeedUpdatedAt(harness.database)).toBeNull();
    setTime('09:58');
    await pollItems(accident, { ...notices[0], modDttm: '2026-03-09 00:00:00.0' });
    expect(await getFeedUpdatedAt(harness.database)).toBe(toDate('07:58').getTime());
    expect(await metrics.metrics()).toMatch(/^feed_age_seconds 7200$/m);
  });

  test('deletes a record 30 days after it left the feed', async () => {
    await pollItems(accident, ...notices);
    await pollItems(...notices);
    for (const [delayMs, expectedRefs] of [
      [30 * DAY_MS, [accident.UID, 'N1', 'N2', 'N3']],
      [1, ['N1', 'N2', 'N3']],
    ]) {
      harness.clock.advanceTime(delayMs);
      await harness.runJob('delete-old-feed-records');
      const rows = await harness.database.selectFrom('feedRecords').select('officialRef').execute();
      expect(rows.map(({ officialRef }) => officialRef).sort()).toEqual(expectedRefs);
    }
  });
});

describe('structured items', () => {
  const item = {
    ref: 'S1',
    road: 'National Freeway 1',
    direction: 'South',
    type: 'accident',
    text: 'Collision at km 45 (已排除)',
    time: '2025-05-12T08:31:00+08:00',
  };

  async function pollFile(...items) {
    const filePath = path.join(directory, 'feed.json');
    await writeFile(filePath, JSON.stringify(items));
    await pollWith(createFakeTrafficFeed(filePath).fetchResponse);
  }

  test('keep their coordinates, and last 60 minutes from the first receipt or until their end time', async () => {
    const position = { lat: 24.5, lon: 121.1 };
    await pollFile({ ...item, ...position });
    setTime('08:30');
    await pollFile(
      { ...item, ...position, text: 'Edited' },
      { ...item, ...position, ref: 'S2', endTime: '2026-03-02T12:00:00+08:00' },
    );
    expect(await listIncidents()).toMatchObject([
      { ...position, status: 'active', text: 'Edited', expiresAt: toDate('09:00') },
      { ...position, status: 'active', expiresAt: toDate('12:00') },
    ]);
    await runMinuteJobs('09:00');
    expect(await listStatuses()).toEqual(['expired', 'active']);
  });

  test('with no coordinates are geocoded from the road text, or else text-only', async () => {
    await pollFile(item, { ...item, ref: 'S2', road: 'Harbour Road', text: 'Collision' });
    const [located, textOnly] = await listIncidents();
    expect(getDistanceM(located, getDemoPose('國道1號', 'south', 45))).toBeLessThan(10);
    expect(textOnly).toMatchObject({ status: 'active', lat: null, roadName: 'Harbour Road' });
  });
});
