import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** A frozen node must release its locks, because each request that waits holds a connection. */
const IDLE_LOCK_TIMEOUT = '15s';

/** Takes an advisory lock per key until the transaction ends, in an order that cannot deadlock. */
export async function lockKeys(transaction: Database, keys: readonly string[]): Promise<void> {
  await sql`
    SELECT pg_advisory_xact_lock(hashtextextended(key, 0)),
      set_config('idle_in_transaction_session_timeout', ${IDLE_LOCK_TIMEOUT}, true)
    FROM unnest(${keys.toSorted()}::text[]) AS key
  `.execute(transaction);
}
