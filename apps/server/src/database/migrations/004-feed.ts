import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE feed_state (
      poll_count bigint NOT NULL,
      record_count integer NOT NULL,
      polled_at timestamptz,
      updated_at timestamptz
    );
    INSERT INTO feed_state VALUES (0, 0, NULL, NULL);

    CREATE TABLE feed_records (
      official_ref text PRIMARY KEY,
      record json NOT NULL,
      content_hash text NOT NULL,
      modified_at timestamptz,
      revision bigint NOT NULL,
      first_received_at timestamptz NOT NULL,
      edited_at timestamptz NOT NULL,
      rewritten_at timestamptz,
      ends_at timestamptz NOT NULL,
      absence_count integer NOT NULL DEFAULT 0,
      absent_since timestamptz,
      location json,
      location_key text
    );

    -- No foreign key to incidents: a row must survive the retention of its incident.
    CREATE TABLE feed_publications (
      incident_id uuid PRIMARY KEY,
      record_ref text NOT NULL REFERENCES feed_records ON DELETE CASCADE,
      content_hash text NOT NULL,
      revision bigint NOT NULL,
      expires_at timestamptz NOT NULL,
      status text NOT NULL,
      last_incident_status text
    );
    CREATE INDEX feed_publications_record_index ON feed_publications (record_ref);
  `.execute(database);
}
