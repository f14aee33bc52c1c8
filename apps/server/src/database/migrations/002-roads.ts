import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE datasets (version bigint PRIMARY KEY);

    CREATE TABLE dataset_ways (
      dataset_version bigint NOT NULL,
      osm_way_id bigint NOT NULL,
      road_class text NOT NULL,
      is_link boolean NOT NULL,
      is_one_way boolean NOT NULL,
      is_bridge boolean NOT NULL,
      is_tunnel boolean NOT NULL,
      is_roundabout boolean NOT NULL,
      is_scooter_allowed boolean NOT NULL,
      layer smallint NOT NULL,
      ref text,
      name text,
      name_en text,
      search_names text[] NOT NULL,
      ramp_name text,
      routes text[] NOT NULL,
      direction text,
      mileposts_km real[],
      node_ids bigint[] NOT NULL,
      geometry geometry(LineString, 4326) NOT NULL,
      PRIMARY KEY (osm_way_id, dataset_version)
    );
    CREATE INDEX dataset_ways_geometry_index ON dataset_ways USING gist (geometry);
    CREATE INDEX dataset_ways_search_names_index ON dataset_ways USING gin (search_names);

    CREATE TABLE dataset_routes (
      dataset_version bigint NOT NULL REFERENCES datasets ON DELETE CASCADE,
      name text NOT NULL,
      increasing_direction text NOT NULL,
      start_km double precision NOT NULL,
      end_km double precision NOT NULL,
      carriageways json NOT NULL,
      PRIMARY KEY (dataset_version, name)
    );

    CREATE TABLE dataset_facilities (
      dataset_version bigint NOT NULL REFERENCES datasets ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('interchange', 'service_area', 'tunnel', 'bridge')),
      name text NOT NULL,
      name_en text NOT NULL,
      route text NOT NULL,
      km double precision NOT NULL,
      end_km double precision,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      ramps jsonb NOT NULL
    );

    CREATE TABLE townships (
      county text NOT NULL,
      name text NOT NULL,
      geometry geometry(MultiPolygon, 4326) NOT NULL,
      PRIMARY KEY (county, name)
    );
    CREATE INDEX townships_geometry_index ON townships USING gist (geometry);

    CREATE VIEW road_ways AS
      SELECT * FROM dataset_ways WHERE dataset_version = (SELECT max(version) FROM datasets);
    CREATE VIEW road_routes AS
      SELECT * FROM dataset_routes WHERE dataset_version = (SELECT max(version) FROM datasets);
    CREATE VIEW road_facilities AS
      SELECT * FROM dataset_facilities WHERE dataset_version = (SELECT max(version) FROM datasets);
  `.execute(database);
}
