import { SECOND_MS } from '@traffic/core/time/clock';
import type pg from 'pg';
import { insertConditions } from '../conditions/conditions-repository.ts';
import { createDatabase } from '../database/database.ts';
import { findDatasetVersion, listWaysInBox } from '../roads/road-repository.ts';
import { buildConditions } from './conditions/build-conditions.ts';
import {
  copyWays,
  deleteObsoleteDatasets,
  insertDataset,
  replaceTownships,
  withImportLock,
} from './dataset-repository.ts';
import type { ProgressReporter, ReferenceData } from './reference-data.ts';
import { buildRoadNetwork } from './road-network.ts';
import { readTownships } from './townships.ts';
import { toWayRow } from './way-rows.ts';

export interface ImportResult {
  datasetVersion: number;
  wayCount: number;
  routeCount: number;
  facilityCount: number;
  /** The camera rows and the sections that lie on no known road, each with its reason. */
  unsnappedRows: string[];
}

const PROGRESS_INTERVAL_WAY_COUNT = 50_000;

/** Stores `data` as a new dataset version. Readers see either none of it or all of it. */
export function importDataset(
  pool: pg.Pool,
  data: ReferenceData,
  reportProgress: ProgressReporter = () => {},
): Promise<ImportResult> {
  const database = createDatabase(pool);
  return withImportLock(pool, async (client) => {
    reportProgress(`Calibrating routes against ${data.mileposts.length} mileposts`);
    const network = buildRoadNetwork(data);
    // Tiles are cached for ever under their version, so a rebuilt or restored database must never
    // reuse one. The real time guarantees that; a sequence does not.
    const datasetVersion = Math.max(
      Math.floor(Date.now() / SECOND_MS),
      ((await findDatasetVersion(database)) ?? 0) + 1,
    );

    await deleteObsoleteDatasets(client);
    let wayCount = 0;
    await copyWays(
      client,
      Iterator.from(data.ways).map((way) => {
        if (++wayCount % PROGRESS_INTERVAL_WAY_COUNT === 0)
          reportProgress(`Stored ${wayCount} ways`);
        return toWayRow(way, network, datasetVersion);
      }),
    );
    reportProgress(`Snapping ${data.cameras.length} cameras and ${data.sections.length} sections`);
    const { conditions, unsnappedRows } = await buildConditions(data, network, (box) =>
      listWaysInBox(database, box, datasetVersion),
    );
    await database.transaction().execute(async (transaction) => {
      await insertDataset(transaction, datasetVersion, network);
      await insertConditions(transaction, datasetVersion, conditions);
      await replaceTownships(transaction, await readTownships());
    });
    await deleteObsoleteDatasets(client);
    return {
      datasetVersion,
      wayCount,
      routeCount: network.routes.size,
      facilityCount: network.facilities.length,
      unsnappedRows,
    };
  });
}
