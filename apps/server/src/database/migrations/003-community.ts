import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      display_name text NOT NULL,
      email text UNIQUE,
      apple_subject text UNIQUE,
      encrypted_apple_token text,
      role text NOT NULL DEFAULT 'driver' CHECK (role IN ('driver', 'moderator')),
      rate_limit_subject uuid NOT NULL DEFAULT gen_random_uuid(),
      referral_code text NOT NULL UNIQUE,
      referred_by uuid REFERENCES users,
      redemption_ends_at timestamptz NOT NULL,
      ad_free boolean NOT NULL DEFAULT false,
      thank_count integer NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL,
      suspended_at timestamptz,
      deleted_at timestamptz
    );
    CREATE INDEX users_suspended_index ON users (created_at, id) WHERE suspended_at IS NOT NULL;

    CREATE TABLE deleted_identities (
      identity_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE authentication_sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      created_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX authentication_sessions_user_index ON authentication_sessions (user_id);

    CREATE TABLE push_devices (
      token text PRIMARY KEY,
      session_id uuid NOT NULL UNIQUE REFERENCES authentication_sessions ON DELETE CASCADE,
      platform text NOT NULL CHECK (platform IN ('ios', 'android')),
      language text NOT NULL
    );

    CREATE TABLE email_codes (
      email_hash text PRIMARY KEY,
      code_hash text NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE apple_nonces (nonce_hash text PRIMARY KEY, expires_at timestamptz NOT NULL);

    CREATE TABLE apple_revocations (
      encrypted_token text PRIMARY KEY,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE rate_limit_events (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      key_hash text NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX rate_limit_events_key_index ON rate_limit_events (key_hash, expires_at);

    CREATE TABLE photos (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      storage_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
      width integer NOT NULL,
      height integer NOT NULL,
      size_bytes integer NOT NULL,
      created_at timestamptz NOT NULL
    );

    ALTER TABLE incidents ADD COLUMN merged_into_id uuid REFERENCES incidents ON DELETE CASCADE;
    CREATE INDEX incidents_merged_index ON incidents (merged_into_id)
      WHERE merged_into_id IS NOT NULL;
    CREATE INDEX incidents_author_index ON incidents (author_id, created_at, id)
      WHERE author_id IS NOT NULL;
    CREATE INDEX incidents_photo_index ON incidents (photo_id) WHERE photo_id IS NOT NULL;
    CREATE INDEX incidents_merge_candidate_index ON incidents (kind, lat) WHERE status = 'active';
    CREATE INDEX incidents_hidden_index ON incidents (created_at, id) WHERE status = 'hidden';
    CREATE INDEX incidents_retention_index ON incidents (greatest(updated_at, expires_at))
      WHERE status <> 'active';

    CREATE TABLE report_submissions (
      user_id uuid NOT NULL REFERENCES users,
      idempotency_key text NOT NULL,
      report_id uuid NOT NULL REFERENCES incidents ON DELETE CASCADE,
      outcome text NOT NULL CHECK (outcome IN ('created', 'merged', 'duplicate')),
      PRIMARY KEY (user_id, idempotency_key)
    );
    CREATE INDEX report_submissions_report_index ON report_submissions (report_id);

    CREATE TABLE votes (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      incident_id uuid NOT NULL REFERENCES incidents ON DELETE CASCADE,
      user_id uuid REFERENCES users,
      type text NOT NULL CHECK (type IN ('thank', 'cleared', 'flag')),
      reason text CHECK (reason IN ('false', 'duplicate', 'offensive')),
      is_dismissed boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL,
      UNIQUE (incident_id, user_id, type),
      CHECK ((type = 'flag') = (reason IS NOT NULL))
    );
    CREATE INDEX votes_user_index ON votes (user_id);

    CREATE TABLE blocks (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      blocker_id uuid NOT NULL REFERENCES users,
      blocked_id uuid NOT NULL REFERENCES users,
      report_kind text NOT NULL,
      report_created_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (blocker_id, blocked_id)
    );
    CREATE INDEX blocks_blocked_index ON blocks (blocked_id);

    CREATE TABLE audit_entries (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      action text NOT NULL,
      moderator_id uuid REFERENCES users,
      target_id uuid NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX audit_entries_time_index ON audit_entries (created_at, id);
  `.execute(database);
}
