import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS postgis;

    CREATE TABLE incidents (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      version bigint NOT NULL,
      source text NOT NULL CHECK (source IN ('official', 'community')),
      kind text NOT NULL CHECK (kind IN
        ('accident', 'roadworks', 'congestion', 'safety', 'speed_enforcement', 'temporary')),
      status text NOT NULL CHECK (status IN
        ('active', 'cleared', 'expired', 'hidden', 'removed', 'merged')),
      lat double precision,
      lon double precision,
      heading smallint CHECK (heading BETWEEN 0 AND 359),
      osm_way_id bigint,
      candidate_osm_way_ids bigint[],
      extent jsonb,
      opposite_placement jsonb,
      accuracy_m integer NOT NULL DEFAULT 0,
      road_name text NOT NULL,
      road_name_en text NOT NULL,
      direction text,
      milepost_km double precision,
      end_milepost_km double precision,
      county text,
      text text NOT NULL DEFAULT '',
      summary jsonb NOT NULL DEFAULT '{}',
      cause_incident_id uuid,
      photo_id uuid,
      author_id uuid,
      official_ref text UNIQUE,
      thank_count integer NOT NULL DEFAULT 0,
      cleared_vote_count integer NOT NULL DEFAULT 0,
      flag_count integer NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL,
      CHECK ((lat IS NULL) = (lon IS NULL))
    );
    CREATE INDEX incidents_version_index ON incidents (version);
    CREATE INDEX incidents_active_index ON incidents (expires_at) WHERE status = 'active';

    -- A sequence is not a safe cursor, because transactions commit out of sequence order. The lock
    -- on this single row makes versions visible in ascending order.
    CREATE TABLE incident_change_counter (version bigint NOT NULL);
    INSERT INTO incident_change_counter VALUES (0);

    -- Gives every row written by one transaction the same new version, and signals the API nodes.
    CREATE FUNCTION assign_incident_version() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      NEW.version := nullif(current_setting('traffic.incident_version', true), '');
      IF NEW.version IS NULL THEN
        UPDATE incident_change_counter SET version = version + 1 RETURNING version INTO NEW.version;
        PERFORM set_config('traffic.incident_version', NEW.version::text, true);
        PERFORM pg_notify('incident_changes', '');
      END IF;
      RETURN NEW;
    END $$;
    CREATE TRIGGER assign_version BEFORE INSERT OR UPDATE ON incidents
      FOR EACH ROW EXECUTE FUNCTION assign_incident_version();
  `.execute(database);
}
