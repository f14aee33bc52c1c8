/** `npm run data:import [-- --reference-dir DIR | --download-dir DIR]` */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { withDatabase } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { downloadReferenceData } from '../reference-data/download.ts';
import { importDirectory } from '../reference-data/import-directory.ts';
import { REFERENCE_SOURCES } from '../reference-data/reference-sources.ts';
import { readDatabaseUrl } from './environment.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      'reference-dir': { type: 'string' },
      'download-dir': { type: 'string', default: 'var/reference' },
    },
  });
  const referenceDirectory = path.resolve(values['reference-dir'] ?? values['download-dir']);
  await withDatabase(readDatabaseUrl(), async (database, pool) => {
    await migrateDatabase(database);
    if (values['reference-dir'] === undefined) {
      await downloadReferenceData(REFERENCE_SOURCES, referenceDirectory, console.log);
    }
    await importDirectory(pool, referenceDirectory, console.log);
  });
});
