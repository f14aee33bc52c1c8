import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Database } from './database.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

/** Safe when several nodes start together: the migrator holds an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_DIRECTORY });
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error !== undefined) throw error as Error;
}
