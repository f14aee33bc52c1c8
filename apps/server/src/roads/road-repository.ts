import type { BoundingBox, LonLat, Position } from '@traffic/core/geo/geometry';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { WayTable } from './road-tables.ts';
import type { Route } from './route.ts';

/** About 5 km: ports, bridges and reclaimed land lie outside the township outlines. */
const MAX_TOWNSHIP_DISTANCE_DEGREES = 0.05;

const WAY_COLUMNS = [
  'osmWayId',
  'roadClass',
  'isLink',
  'isOneWay',
  'isTunnel',
  'isRoundabout',
  'isScooterAllowed',
  'ref',
  'name',
  'nameEn',
  'searchNames',
  'rampName',
  'routes',
  'direction',
  'milepostsKm',
] as const;

export interface Way extends Pick<WayTable, (typeof WAY_COLUMNS)[number]> {
  path: LonLat[];
}

/** Returns the versions that are served, newest first. */
export async function listDatasetVersions(database: Database): Promise<number[]> {
  const rows = await database
    .selectFrom('datasets')
    .select('version')
    .orderBy('version', 'desc')
    .execute();
  return rows.map((row) => row.version);
}

/** Returns the current version, or null before the first import. */
export async function findDatasetVersion(database: Database): Promise<number | null> {
  return (await listDatasetVersions(database))[0] ?? null;
}

/** Without `datasetVersion`, reads the current dataset. */
export function listWaysInBox(
  database: Database,
  { west, south, east, north }: BoundingBox,
  datasetVersion?: number,
): Promise<Way[]> {
  return database
    .selectFrom('datasetWays')
    .select(WAY_COLUMNS)
    .select(sql<LonLat[]>`ST_AsGeoJSON(geometry, 7)::json -> 'coordinates'`.as('path'))
    .where(
      'datasetVersion',
      '=',
      datasetVersion ?? sql<number>`(SELECT max(version) FROM datasets)`,
    )
    .where(
      sql<boolean>`ST_Intersects(geometry, ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326))`,
    )
    .orderBy('osmWayId')
    .execute();
}

export function findRoute(
  database: Database,
  datasetVersion: number,
  name: string,
): Promise<Route | undefined> {
  return database
    .selectFrom('datasetRoutes')
    .select(['name', 'increasingDirection', 'startKm', 'endKm', 'carriageways'])
    .where('datasetVersion', '=', datasetVersion)
    .where('name', '=', name)
    .executeTakeFirst();
}

export async function findCounty(
  database: Database,
  { lat, lon }: Position,
): Promise<string | null> {
  const point = sql`ST_Point(${lon}, ${lat}, 4326)`;
  const township = await database
    .selectFrom('townships')
    .select(['county', sql<number>`geometry <-> ${point}`.as('distance')])
    .orderBy('distance')
    .limit(1)
    .executeTakeFirst();
  return township && township.distance <= MAX_TOWNSHIP_DISTANCE_DEGREES ? township.county : null;
}
