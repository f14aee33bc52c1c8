import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Adds one event to every key and returns the event ids. If any key is at its limit, adds none
    -- and returns when each such key is below it again. A plain statement cannot do this, because
    -- its snapshot would be older than its locks.
    CREATE FUNCTION consume_rate_limits(
      key_hashes text[], max_counts integer[], expiry_times timestamptz[], event_time timestamptz
    ) RETURNS TABLE (key_hash text, event_id bigint, release_time timestamptz)
    LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM pg_advisory_xact_lock(hashtextextended(key, 0))
      FROM unnest(key_hashes) AS key ORDER BY key;

      RETURN QUERY SELECT limits.key, NULL::bigint, blocking_event.expires_at
      FROM unnest(key_hashes, max_counts) AS limits (key, max_count), LATERAL (
        SELECT expires_at FROM rate_limit_events AS event
        WHERE event.key_hash = limits.key AND expires_at > event_time
        ORDER BY expires_at DESC OFFSET max_count - 1 LIMIT 1
      ) AS blocking_event;
      IF FOUND THEN RETURN; END IF;

      RETURN QUERY INSERT INTO rate_limit_events AS event (key_hash, expires_at)
      SELECT * FROM unnest(key_hashes, expiry_times)
      RETURNING event.key_hash, event.id, NULL::timestamptz;
    END $$;
  `.execute(database);
}
