import { DAY_MS, HOUR_MS } from '@traffic/core/time/clock';
import { expect, test } from 'vitest';
import { createPhotoBase64 } from '../photos/test-images.ts';
import { insertIncident } from '../support/incident-rows.ts';
import { dumpTables } from './database-dump.ts';
import { createTestCommunity } from './test-community.ts';

const community = await createTestCommunity({ appleClient: {} });
const { clock, createUser, pool } = community;
const initialTables = await dumpTables(pool);

/** Returns the tables that were empty after the migrations and still have rows after the jobs. */
async function runRetentionAfter(delayMs: number) {
  clock.advanceTime(delayMs);
  await community.runAllJobs();
  const tables = await dumpTables(pool);
  return Object.keys(tables).filter((name) => tables[name] && !initialTables[name]);
}

test('each kind of row is deleted when its retention period ends', async () => {
  const [author, witness] = [await createUser(), await createUser()];
  const report = { ...community.createPosition(), photoBase64: await createPhotoBase64() };
  await author.postReport(report);
  await witness.postReport(report);
  await witness.deleteAccount();
  await pool.query(`UPDATE incidents SET status = 'expired' WHERE status = 'active'`);
  await author.registerPushDevice({ platform: 'ios', token: 'a'.repeat(64), language: 'en' });
  await author.requestEmailCode({ email: author.email, language: 'en' });
  await author.createAppleNonce();

  let remainingTables = await runRetentionAfter(0);
  for (const [delayMs, expectedEmptiedTables] of [
    [HOUR_MS, ['apple_nonces', 'email_codes']],
    [30 * DAY_MS, ['rate_limit_events']],
    [HOUR_MS, ['incidents', 'photos', 'report_submissions', 'votes']],
    [59 * DAY_MS, []],
    [DAY_MS, ['authentication_sessions', 'deleted_identities', 'push_devices']],
  ]) {
    const tables = await runRetentionAfter(delayMs);
    const emptiedTables = remainingTables.filter((name) => !tables.includes(name));
    expect(emptiedTables.sort()).toEqual(expectedEmptiedTables);
    remainingTables = tables;
  }
  expect(remainingTables).toEqual(['users']);
  expect(await community.listPhotoFiles()).toEqual([]);
  expect((await createUser({ email: author.email })).thankCount).toBe(1);
});

test('deletes past incidents beyond one batch, and never an active one', async () => {
  const { id } = await insertIncident(community);
  const columns = 'source, kind, road_name, road_name_en, created_at, updated_at, expires_at';
  await pool.query(`
    INSERT INTO incidents (status, ${columns})
    SELECT 'expired', ${columns} FROM incidents, generate_series(1, 600)`);
  await runRetentionAfter(31 * DAY_MS);
  expect((await pool.query('SELECT id FROM incidents')).rows).toEqual([{ id }]);
});
