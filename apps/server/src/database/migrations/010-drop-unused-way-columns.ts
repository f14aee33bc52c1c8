import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    DROP VIEW road_ways;
    ALTER TABLE dataset_ways DROP COLUMN is_bridge, DROP COLUMN layer;
    CREATE VIEW road_ways AS
      SELECT * FROM dataset_ways WHERE dataset_version = (SELECT max(version) FROM datasets);
  `.execute(database);
}
