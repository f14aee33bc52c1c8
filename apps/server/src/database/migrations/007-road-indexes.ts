import { sql, type Kysely } from 'kysely';

/** The geocoder also finds a cross street by its route, its ref, or as "the freeway". */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE INDEX dataset_ways_routes_index ON dataset_ways USING gin (routes);
    CREATE INDEX dataset_ways_refs_index ON dataset_ways USING gin (string_to_array(ref, ';'));
    CREATE INDEX dataset_ways_motorway_index ON dataset_ways USING gist (geometry)
      WHERE road_class = 'motorway';
  `.execute(database);
}
