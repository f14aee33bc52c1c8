import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** Each row of these tables is of no use after its `expiresAt`. */
const EXPIRING_TABLES = [
  'emailCodes',
  'appleNonces',
  'appleRevocations',
  'authenticationSessions',
  'deletedIdentities',
  'rateLimitEvents',
] as const;

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  // Without an identity hash, no new account can inherit the blocks against a deleted one.
  await sql`
    DELETE FROM blocks USING users
    WHERE users.id = blocked_id AND deleted_at IS NOT NULL
      AND NOT EXISTS (SELECT FROM deleted_identities WHERE user_id = blocked_id)
  `.execute(database);
}

/** Deletes up to `limit` incidents with their votes and merged reports. Returns the count. */
export async function deleteEndedIncidents(
  transaction: Database,
  endedBefore: Date,
  limit: number,
): Promise<number> {
  const { numAffectedRows } = await sql`
    DELETE FROM incidents WHERE id = ANY(ARRAY(
      SELECT id FROM incidents
      WHERE status <> 'active' AND greatest(updated_at, expires_at) < ${endedBefore}
      ORDER BY greatest(updated_at, expires_at) LIMIT ${limit}
    ))
  `.execute(transaction);
  return Number(numAffectedRows);
}
