import type pg from 'pg';
import { importDataset } from './import-dataset.ts';
import type { ProgressReporter } from './reference-data.ts';
import { readReferenceDirectory } from './reference-directory.ts';

/** Imports a reference directory into a migrated database, and reports the rows not snapped. */
export async function importDirectory(
  pool: pg.Pool,
  referenceDirectory: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  const data = await readReferenceDirectory(referenceDirectory, reportProgress);
  const result = await importDataset(pool, data, reportProgress);
  for (const row of result.unsnappedRows) reportProgress(`Not snapped: ${row}`);
  reportProgress(
    `Dataset ${result.datasetVersion} is in service: ${result.wayCount} ways, ` +
      `${result.routeCount} routes, ${result.facilityCount} facilities`,
  );
}
