import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A block has one row per account of the blocked identity, and these rows share their id.
    ALTER TABLE blocks
      DROP CONSTRAINT blocks_pkey,
      DROP CONSTRAINT blocks_blocker_id_blocked_id_key,
      ADD PRIMARY KEY (blocker_id, blocked_id);
  `.execute(database);
}
