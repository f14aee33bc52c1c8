/** One database per combination of roads and feed, so that synthetic and real data never mix. */
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../src/configuration.ts';
import { withDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { downloadReferenceData } from '../src/reference-data/download.ts';
import { REFERENCE_SOURCES } from '../src/reference-data/reference-sources.ts';
import { findDatasetVersion } from '../src/roads/road-repository.ts';
import type { DevOptions } from './dev-options.ts';
import { dropDatabase, ensureDatabase } from './local-databases.ts';
import { ensureRoadDatabase } from './road-database.ts';

const DOWNLOAD_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'var/reference');

/** Downloads the publishers' files on the first run only. */
async function prepareDownloadedDatabase(databaseName: string): Promise<string> {
  const databaseUrl = await ensureDatabase(databaseName);
  await withDatabase(databaseUrl, migrateDatabase);
  if ((await withDatabase(databaseUrl, findDatasetVersion)) !== null) return databaseUrl;
  await downloadReferenceData(REFERENCE_SOURCES, DOWNLOAD_DIRECTORY, console.error);
  return ensureRoadDatabase(databaseName, DOWNLOAD_DIRECTORY);
}

/** Returns the URL of a migrated database with roads. */
export async function prepareDevDatabase({
  referenceDirectory,
  feed,
}: DevOptions): Promise<string> {
  const databaseName = `traffic_dev_${feed.type}${referenceDirectory ? '_reference' : ''}`;
  if (feed.type === 'live' && referenceDirectory === null)
    return prepareDownloadedDatabase(databaseName);
  if (feed.type !== 'replay') return ensureRoadDatabase(databaseName, referenceDirectory);
  // Each replay moves the clock backwards, so it starts from a copy that has only the roads.
  const templateName = `${databaseName}_template`;
  await ensureRoadDatabase(templateName, referenceDirectory);
  await dropDatabase(databaseName);
  return ensureDatabase(databaseName, templateName);
}
