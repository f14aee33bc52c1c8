import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Database } from '../database/database.ts';
import type { WayTable } from '../roads/road-tables.ts';
import type { RoadNetwork } from './road-network.ts';
import type { Township } from './townships.ts';

/** The current version, and the previous one for phones that are driving during an import. */
const SERVED_VERSION_COUNT = 2;
const COPY_CHUNK_LENGTH = 256 * 1024;
const FACILITY_BATCH_SIZE = 1000;

const WAY_COLUMN_NAMES: Record<keyof WayTable, string> = {
  datasetVersion: 'dataset_version',
  osmWayId: 'osm_way_id',
  roadClass: 'road_class',
  isLink: 'is_link',
  isOneWay: 'is_one_way',
  isTunnel: 'is_tunnel',
  isRoundabout: 'is_roundabout',
  isScooterAllowed: 'is_scooter_allowed',
  ref: 'ref',
  name: 'name',
  nameEn: 'name_en',
  searchNames: 'search_names',
  rampName: 'ramp_name',
  routes: 'routes',
  direction: 'direction',
  milepostsKm: 'mileposts_km',
  nodeIds: 'node_ids',
  geometry: 'geometry',
};

function formatArrayElement(value: string | number | null): string {
  return typeof value === 'string' ? `"${value.replace(/["\\]/g, '\\$&')}"` : String(value);
}

function formatCsvField(value: WayTable[keyof WayTable]): string {
  if (Array.isArray(value)) return formatCsvField(`{${value.map(formatArrayElement).join()}}`);
  return typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : String(value ?? '');
}

function* formatCsvChunks(rows: Iterable<WayTable>): Generator<string> {
  const keys = Object.keys(WAY_COLUMN_NAMES) as (keyof WayTable)[];
  let chunk = '';
  for (const row of rows) {
    chunk += `${keys.map((key) => formatCsvField(row[key])).join()}\n`;
    if (chunk.length < COPY_CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

/** Runs `operation` on a connection whose lock makes concurrent imports wait. */
export async function withImportLock<Result>(
  pool: pg.Pool,
  operation: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`SET statement_timeout = 0`);
    await client.query(`SELECT pg_advisory_lock(hashtext('dataset import'))`);
    return await operation(client);
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

/** The rows stay invisible until `insertDataset` commits their version. */
export async function copyWays(client: pg.PoolClient, rows: Iterable<WayTable>): Promise<void> {
  const columns = Object.values(WAY_COLUMN_NAMES).join();
  const copyStream = client.query(
    copyFrom(`COPY dataset_ways (${columns}) FROM STDIN (FORMAT csv)`),
  );
  await pipeline(formatCsvChunks(rows), copyStream);
  await client.query(`SELECT gin_clean_pending_list('dataset_ways_search_names_index')`);
  await client.query('ANALYZE dataset_ways');
}

export async function insertDataset(
  transaction: Database,
  datasetVersion: number,
  { routes, facilities }: RoadNetwork,
): Promise<void> {
  await transaction.insertInto('datasets').values({ version: datasetVersion }).execute();
  for (const { name, increasingDirection, startKm, endKm, carriageways } of routes.values()) {
    await transaction
      .insertInto('datasetRoutes')
      .values({
        datasetVersion,
        name,
        increasingDirection,
        startKm,
        endKm,
        carriageways: JSON.stringify(carriageways),
      })
      .execute();
  }
  const rows = facilities.map((facility) => ({
    ...facility,
    datasetVersion,
    ramps: JSON.stringify(facility.ramps),
  }));
  for (let index = 0; index < rows.length; index += FACILITY_BATCH_SIZE) {
    const batch = rows.slice(index, index + FACILITY_BATCH_SIZE);
    await transaction.insertInto('datasetFacilities').values(batch).execute();
  }
}

export async function replaceTownships(
  transaction: Database,
  townships: Township[],
): Promise<void> {
  await transaction.deleteFrom('townships').execute();
  await sql`
    INSERT INTO townships
    SELECT county, name, ST_Multi(ST_CollectionExtract(ST_MakeValid(ST_GeomFromGeoJSON(geometry)), 3))
    FROM json_to_recordset(${JSON.stringify(townships)}) AS (county text, name text, geometry json)
  `.execute(transaction);
  await sql`ANALYZE townships`.execute(transaction);
}

/** Also deletes the ways of imports that failed before their version was committed. */
export async function deleteObsoleteDatasets(client: pg.PoolClient): Promise<void> {
  await client.query(`
    DELETE FROM datasets WHERE version NOT IN
      (SELECT version FROM datasets ORDER BY version DESC LIMIT ${SERVED_VERSION_COUNT});
    DELETE FROM dataset_ways WHERE dataset_version NOT IN (SELECT version FROM datasets)`);
}
