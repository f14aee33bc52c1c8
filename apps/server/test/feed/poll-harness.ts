import { sql } from 'kysely';
import { afterAll, beforeEach } from 'vitest';
import { registerFeed } from '../../src/feed/register-feed.ts';
import { expireIncidents, getIncidentVersion } from '../../src/incidents/incident-repository.ts';
import { createTestContext } from '../support/test-context.ts';
import { decodeItems } from './police-records.ts';

export const toDate = (time: string, day = '02') => new Date(`2026-03-${day}T${time}+08:00`);

/** The real feed jobs on the demo network. Each test starts with no records, at 08:00. */
export async function createPollHarness() {
  const context = await createTestContext({ hasDemoNetwork: true });
  const { database, clock } = context;
  let fetchResponse;
  registerFeed(context, { trafficFeed: { fetchResponse: () => fetchResponse() } });
  const setTime = (time, day?) => clock.setTime(toDate(time, day).toISOString());
  afterAll(() => context.close());
  beforeEach(async () => {
    setTime('08:00');
    context.logEntries.length = 0;
    context.metrics.resetMetrics();
    await sql`DELETE FROM incidents; DELETE FROM feed_records;
      UPDATE feed_state SET record_count = 0, polled_at = NULL, updated_at = NULL`.execute(
      database,
    );
  });

  async function pollWith(fetcher) {
    fetchResponse = fetcher;
    await context.runJob('poll-feed');
  }

  return {
    ...context,
    setTime,
    pollWith,
    pollItems: (...items) => pollWith(async () => decodeItems(items)),
    async runMinuteJobs(time, day?) {
      setTime(time, day);
      await context.runJob('apply-feed-schedules');
      await expireIncidents(database, clock.now());
    },
    listIncidents: () =>
      database.selectFrom('incidents').selectAll().orderBy('officialRef').execute(),
    updateIncidents: (values) => database.updateTable('incidents').set(values).execute(),
    getVersion: () => getIncidentVersion(database),
  };
}
