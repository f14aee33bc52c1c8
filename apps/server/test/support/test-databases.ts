/** Each test run builds two template databases, which its tests clone. */
import { randomBytes } from 'node:crypto';
import { generateDemoNetwork } from '../../dev/demo/demo-network.ts';
import { dropDatabase, ensureDatabase, listDatabaseNames } from '../../dev/local-databases.ts';
import { describeFailure } from '../../src/commands/run-command.ts';
import { withDatabase } from '../../src/database/database.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { importDataset } from '../../src/reference-data/import-dataset.ts';

/** The global setup of Vitest and Playwright. Returns the teardown. */
export default async function createTemplateDatabases() {
  const prefix = `traffic_test_${randomBytes(4).toString('hex')}`;
  process.env.TEST_DATABASE_PREFIX = prefix;
  async function dropDatabases() {
    const databaseNames = await listDatabaseNames();
    for (const name of databaseNames) if (name.startsWith(prefix)) await dropDatabase(name);
  }
  try {
    await withDatabase(await ensureDatabase(prefix), migrateDatabase);
    await withDatabase(await ensureDatabase(`${prefix}_demo`, prefix), (_database, pool) =>
      importDataset(pool, generateDemoNetwork()),
    );
  } catch (error) {
    console.error(describeFailure(error));
    await Promise.allSettled([dropDatabases()]);
    process.exit(1);
  }
  return dropDatabases;
}

export async function createTestDatabase({ hasDemoNetwork = false } = {}) {
  const prefix = process.env.TEST_DATABASE_PREFIX!;
  const databaseName = `${prefix}_${randomBytes(4).toString('hex')}`;
  const databaseUrl = await ensureDatabase(
    databaseName,
    hasDemoNetwork ? `${prefix}_demo` : prefix,
  );
  return { databaseUrl, drop: () => dropDatabase(databaseName) };
}
