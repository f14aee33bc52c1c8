import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** A node that freezes or loses its network while it holds the lock must not block the others. */
const IDLE_TRANSACTION_TIMEOUT = '15s';

/**
 * Runs `operation` in a transaction that holds the change counter's lock. When `database` is a
 * transaction, it takes the lock there and keeps it until that transaction ends.
 *
 * Every write to `incidents` needs that lock to get its version. Taking it first rules out
 * deadlocks, and makes read-then-write rules (merge, limits, vote counts) safe across nodes. Do
 * slow work, such as geocoding and image encoding, before the call.
 */
export function runIncidentTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  async function runWithLock(transaction: Database): Promise<Result> {
    await sql`
      SELECT set_config('idle_in_transaction_session_timeout', ${IDLE_TRANSACTION_TIMEOUT}, true)
      FROM incident_change_counter FOR UPDATE`.execute(transaction);
    return operation(transaction);
  }
  return database.isTransaction
    ? runWithLock(database)
    : database.transaction().execute(runWithLock);
}
