import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase, listDatabaseNames } from '../../dev/local-databases.ts';
import { describeFailure } from '../../src/commands/run-command.ts';
import { withDatabase } from '../../src/database/database.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

/** Creates the migrated template that each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `traffic_test_${randomBytes(4).toString('hex')}`;
  try {
    await withDatabase(await ensureDatabase(templateName), migrateDatabase);
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
  project.provide('templateName', templateName);
  return async () => {
    const databaseNames = await listDatabaseNames();
    for (const name of databaseNames) if (name.startsWith(templateName)) await dropDatabase(name);
  };
}
