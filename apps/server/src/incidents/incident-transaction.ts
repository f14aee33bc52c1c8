import type { Database } from '../database/database.ts';

/**
 * Runs `operation` in a transaction that holds the change counter's lock.
 *
 * Every write to `incidents` needs that lock to get its version. Taking it first rules out
 * deadlocks, and makes read-then-write rules (merge, limits, vote counts) safe across nodes. Do
 * slow work, such as geocoding and image encoding, before the call.
 */
export function runIncidentTransaction<Result>(
  database: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('incidentChangeCounter').select('version').forUpdate().execute();
    return operation(transaction);
  });
}
