import type { BoundingBox, LonLat, Position } from '@traffic/core/geo/geometry';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';
import type { WayTable } from '../roads/road-tables.ts';
import type { RouteFacility } from './facility-mentions.ts';
import type { StreetSelector } from './street-mentions.ts';

/** The position is the centroid. */
export interface Township extends BoundingBox, Position {
  county: string;
  name: string;
}

export interface SearchArea {
  county: string;
  township: string | null;
  box: BoundingBox;
}

export interface StreetWay extends Pick<
  WayTable,
  'osmWayId' | 'roadClass' | 'isLink' | 'isOneWay' | 'nodeIds'
> {
  path: LonLat[];
}

/** A point where a street's way meets a way of the cross street, or comes nearest to it. */
export interface CrossingPoint extends Position {
  osmWayId: number;
  name: string | null;
  nameEn: string | null;
  crossName: string | null;
  crossNameEn: string | null;
  gapM: number;
  /** Within the township, or the county when the area has no township. */
  isInArea: boolean;
}

const DEGREES_PER_METRE = 1 / 105_000;
/** Boundaries follow streets, and the outlines are accurate to about 100 m. */
const BOUNDARY_TOLERANCE_DEGREES = 200 * DEGREES_PER_METRE;

function intersectsBox({ west, south, east, north }: BoundingBox): RawBuilder<boolean> {
  return sql`geometry && ST_MakeEnvelope(${west}, ${south}, ${east}, ${north}, 4326)`;
}

function matchesSelector(selector: StreetSelector): RawBuilder<boolean> {
  // Freeway bridges and tunnels share their names with those of streets.
  if ('name' in selector)
    return sql`search_names && ${[selector.name, ...(selector.otherNames ?? [])]}::text[] AND (road_class <> 'motorway' OR routes = '{}')`;
  if ('route' in selector) return sql`routes @> ARRAY[${selector.route}]`;
  if ('ref' in selector) return sql`string_to_array(ref, ';') @> ARRAY[${selector.ref}]`;
  return sql`road_class = 'motorway' AND NOT is_link`;
}

function isInArea(
  geometry: RawBuilder<unknown>,
  { county, township }: SearchArea,
): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM townships
    WHERE county = ${county} AND townships.name = coalesce(${township}, townships.name)
      AND ST_DWithin(townships.geometry, ${geometry}, ${BOUNDARY_TOLERANCE_DEGREES}))`;
}

export async function listTownships(database: Database): Promise<Township[]> {
  const { rows } = await sql<Township>`
    SELECT county, name, 
      ST_X(ST_Centroid(geometry)) AS lon, ST_Y(ST_Centroid(geometry)) AS lat,
      ST_XMin(geometry) AS west, ST_YMin(geometry) AS south,
      ST_XMax(geometry) AS east, ST_YMax(geometry) AS north
    FROM townships`.execute(database);
  return rows;
}

export function listRouteFacilities(database: Database, route: string): Promise<RouteFacility[]> {
  return database
    .selectFrom('roadFacilities')
    .select(['kind', 'name', 'nameEn', 'km', 'endKm', 'ramps'])
    .where('route', '=', route)
    .orderBy('km')
    .execute();
}

export async function listSearchNames(database: Database, box: BoundingBox): Promise<string[]> {
  const { rows } = await sql<{ names: string[] | null }>`
    SELECT json_agg(name) AS names
    FROM (SELECT DISTINCT unnest(search_names) AS name FROM road_ways WHERE ${intersectsBox(box)}) AS names
  `.execute(database);
  return rows[0]?.names ?? [];
}

/** Returns the counties in which `route` runs along a street or a bridge that `text` names. */
export async function listRouteStreetCounties(
  database: Database,
  route: string,
  text: string,
): Promise<string[]> {
  const { rows } = await sql<{ county: string }>`
    WITH ways AS MATERIALIZED (
      SELECT geometry FROM road_ways
      WHERE routes @> ARRAY[${route}] AND EXISTS (
        SELECT FROM unnest(search_names) AS search_name WHERE strpos(${text}, search_name) > 0))
    SELECT DISTINCT county FROM ways
    JOIN townships ON ST_Intersects(townships.geometry, ST_StartPoint(ways.geometry))
  `.execute(database);
  return rows.map(({ county }) => county);
}

function selectStreetWays(database: Database) {
  return database
    .selectFrom('roadWays')
    .select(['osmWayId', 'roadClass', 'isLink', 'isOneWay'])
    .select(sql<number[]>`to_json(node_ids)`.as('nodeIds'))
    .select(sql<LonLat[]>`ST_AsGeoJSON(geometry, 6)::json -> 'coordinates'`.as('path'));
}

/** Returns the ordinary roads near `path`, which may be a single point. */
export function listSurfaceWays(
  database: Database,
  path: readonly LonLat[],
  maxOffsetM: number,
): Promise<(StreetWay & { isParallel: boolean })[]> {
  const coordinates = path.length > 1 ? path : [...path, ...path];
  const line = sql`ST_GeomFromGeoJSON(${JSON.stringify({ type: 'LineString', coordinates })}::text)`;
  const offset = maxOffsetM * DEGREES_PER_METRE;
  return (
    selectStreetWays(database)
      .select(
        sql<boolean>`ST_DWithin(ST_StartPoint(geometry), ${line}, ${offset})
      AND ST_DWithin(ST_EndPoint(geometry), ${line}, ${offset})
      AND ST_Length(geometry) > ${2 * offset}`.as('isParallel'),
      )
      .where('roadClass', 'in', ['primary', 'secondary', 'tertiary'])
      // The box of a long path holds thousands of ways, so the index is searched by segment.
      .where(
        sql<boolean>`geometry && ANY(ARRAY(
      SELECT ST_Expand(geom, ${offset}) FROM ST_DumpSegments(${line})))`,
      )
      .where(sql<boolean>`ST_Distance(geometry, ${line}) <= ${offset}`)
      .orderBy('osmWayId')
      .execute()
  );
}

export function listStreetWays(
  database: Database,
  street: StreetSelector,
  area: SearchArea,
): Promise<(StreetWay & { isInArea: boolean })[]> {
  return selectStreetWays(database)
    .select(isInArea(sql`road_ways.geometry`, area).as('isInArea'))
    .where(matchesSelector(street))
    .where(intersectsBox(area.box))
    .orderBy('osmWayId')
    .execute();
}

/** A viaduct crosses the street below it, although they share no node. */
export async function listCrossingPoints(
  database: Database,
  [street, crossStreet]: [StreetSelector, StreetSelector],
  area: SearchArea,
  maxGapM: number,
): Promise<CrossingPoint[]> {
  const selectWays = (selector: StreetSelector): RawBuilder<unknown> => sql`
    SELECT osm_way_id, name, name_en, geometry FROM road_ways
    WHERE ${matchesSelector(selector)} AND ${intersectsBox(area.box)}`;
  const { rows } = await sql<CrossingPoint>`
    WITH street AS MATERIALIZED (${selectWays(street)}),
      cross_street AS MATERIALIZED (
        SELECT *, ST_Expand(geometry, ${maxGapM * DEGREES_PER_METRE}) AS box FROM (${selectWays(crossStreet)}) AS ways)
    SELECT street.osm_way_id, street.name, street.name_en,
      cross_street.name AS cross_name, cross_street.name_en AS cross_name_en,
      ST_X(point) AS lon, ST_Y(point) AS lat,
      ST_Distance(point, cross_street.geometry) / ${DEGREES_PER_METRE} AS gap_m,
      ${isInArea(sql`point`, area)} AS is_in_area
    FROM street
    JOIN cross_street ON street.geometry && cross_street.box
      AND street.osm_way_id <> cross_street.osm_way_id
    CROSS JOIN LATERAL (
      SELECT geom AS point FROM ST_DumpPoints(
        CASE WHEN ST_Intersects(street.geometry, cross_street.geometry)
          THEN ST_Intersection(street.geometry, cross_street.geometry)
          ELSE ST_ClosestPoint(street.geometry, cross_street.geometry) END)
      -- Without a limit, the planner expects 1,000 points per pair and starts JIT compilation.
      LIMIT 3) AS points
    WHERE ST_DWithin(point, cross_street.geometry, ${maxGapM * DEGREES_PER_METRE})
    ORDER BY gap_m, street.osm_way_id, cross_street.osm_way_id`.execute(database);
  return rows;
}
