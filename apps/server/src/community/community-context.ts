import type { Clock } from '@traffic/core/time/clock';
import type { Keyring } from '../auth/keyring.ts';
import type { Database } from '../database/database.ts';

/** What every account and community operation needs. `database` may be a transaction. */
export interface CommunityContext {
  database: Database;
  clock: Clock;
  keyring: Keyring;
}

/** Joins the transaction of `context`, or opens one. */
export function runTransaction<Result>(
  context: CommunityContext,
  operation: (transaction: CommunityContext) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) return operation(context);
  return context.database.transaction().execute((database) => operation({ ...context, database }));
}

/** Returns the clock's time plus `offsetMs`. */
export function getDate({ clock }: { clock: Clock }, offsetMs = 0): Date {
  return new Date(clock.now() + offsetMs);
}
