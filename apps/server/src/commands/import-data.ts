/** `npm run data:import [-- --reference-dir DIR | --download-dir DIR]` */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { withDatabase } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { downloadReferenceData } from '../reference-data/download.ts';
import { importDirectory } from '../reference-data/import-directory.ts';
import { REFERENCE_SOURCES } from '../reference-data/reference-sources.ts';
import { CommandError, runCommand } from './run-command.ts';

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      'reference-dir': { type: 'string' },
      'download-dir': { type: 'string', default: 'var/reference' },
    },
  });
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new CommandError('Set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE.');
  }
  const referenceDirectory = path.resolve(values['reference-dir'] ?? values['download-dir']);
  await withDatabase(databaseUrl, async (database, pool) => {
    await migrateDatabase(database);
    if (values['reference-dir'] === undefined) {
      await downloadReferenceData(REFERENCE_SOURCES, referenceDirectory, console.log);
    }
    await importDirectory(pool, referenceDirectory, console.log);
  });
});
