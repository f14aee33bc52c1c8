import { createHash } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { withDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { importDataset } from '../src/reference-data/import-dataset.ts';
import { importDirectory } from '../src/reference-data/import-directory.ts';
import { generateDemoNetwork } from './demo/demo-network.ts';
import { ensureDatabase } from './local-databases.ts';

const DEMO_NETWORK_DIRECTORY = path.join(import.meta.dirname, 'demo');
const IMPORTER_DIRECTORY = path.join(import.meta.dirname, '../src/reference-data');

async function hashFileMetadata(directories: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const directory of directories) {
    for (const name of (await readdir(directory, { recursive: true })).sort()) {
      const { size, mtimeMs } = await stat(path.join(directory, name));
      hash.update(`${name} ${size} ${mtimeMs}\n`);
    }
  }
  return hash.digest('hex');
}

/**
 * Returns the URL of a migrated database with the roads of `referenceDirectory`, or of the demo
 * network when it is null. Imports only when the input or the importer has changed.
 */
export async function ensureRoadDatabase(
  databaseName: string,
  referenceDirectory: string | null,
): Promise<string> {
  const inputHash = await hashFileMetadata([
    referenceDirectory ?? DEMO_NETWORK_DIRECTORY,
    IMPORTER_DIRECTORY,
  ]);
  const databaseUrl = await ensureDatabase(databaseName);
  await withDatabase(databaseUrl, async (database, pool) => {
    await migrateDatabase(database);
    const { rows } = await sql<{ hash: string | null }>`
      SELECT obj_description('datasets'::regclass, 'pg_class') AS hash`.execute(database);
    if (rows[0]?.hash === inputHash) return;
    if (referenceDirectory === null) await importDataset(pool, generateDemoNetwork());
    else await importDirectory(pool, referenceDirectory, console.error);
    await sql`COMMENT ON TABLE datasets IS ${sql.lit(inputHash)}`.execute(database);
  });
  return databaseUrl;
}
