import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/local-databases.ts';
import { consumeEmailCode } from '../../src/auth/email-code-repository.ts';
import { withDatabase } from '../../src/database/database.ts';
import { createMigrator, migrateDatabase } from '../../src/database/migrate.ts';

test('the blocks, pending codes and ways of schema 007 survive the later migrations', async () => {
  const databaseName = `${process.env.TEST_DATABASE_PREFIX}_migrations`;
  onTestFinished(() => dropDatabase(databaseName));
  await withDatabase(await ensureDatabase(databaseName), async (database, pool) => {
    const { error } = await createMigrator(database).migrateTo('007-road-indexes');
    expect(error).toBeUndefined();
    await pool.query(`
      INSERT INTO users (display_name, referral_code, redemption_ends_at, created_at)
      SELECT 'Driver', code, now(), now() FROM generate_series(1, 3) AS code;
      INSERT INTO blocks (blocker_id, blocked_id, report_kind, report_created_at, created_at)
      SELECT blocker.id, poster.id, 'accident', now(), now()
      FROM users AS blocker JOIN users AS poster ON blocker.id <> poster.id;
      INSERT INTO datasets VALUES (1);
      INSERT INTO dataset_ways VALUES (1, 7, 'trunk', false, true, true, false, false, false, 1,
        '64', '八里新店線', NULL, '{}', NULL, '{台64線}', 'east', NULL, '{1,2}',
        'SRID=4326;LINESTRING(121.4 25, 121.41 25)');
      INSERT INTO email_codes VALUES ('email', 'code', now() + interval '10 minutes')`);
    const listBlockRows = () => database.selectFrom('blocks').selectAll().orderBy('id').execute();
    const expectedRows = await listBlockRows();
    expect(expectedRows).toHaveLength(6);

    await migrateDatabase(database);

    expect(await listBlockRows()).toEqual(expectedRows);
    expect(await database.selectFrom('roadWays').selectAll().execute()).toMatchObject([
      { osmWayId: 7, name: '八里新店線', routes: ['台64線'], isOneWay: true },
    ]);
    const hashes = { emailHash: 'email', codeHash: 'code' };
    expect(await consumeEmailCode(database, hashes, new Date())).toBe(true);
  });
});
