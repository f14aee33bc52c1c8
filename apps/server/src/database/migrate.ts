import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Database } from './database.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

export function createMigrator(database: Database): Migrator {
  const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_DIRECTORY });
  return new Migrator({ db: database, provider });
}

/** Safe when several nodes start together: the migrator holds an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error !== undefined) throw error as Error;
}
