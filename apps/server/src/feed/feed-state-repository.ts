import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** One row, which describes the last successful poll. */
export interface FeedState {
  pollCount: number;
  recordCount: number;
  polledAt: Date | null;
  /** When the publisher last changed its data. It stops when a mirror serves a frozen copy. */
  updatedAt: Date | null;
}

declare module '../database/database.ts' {
  interface Tables {
    feedState: FeedState;
  }
}

/** Runs `operation` while no other feed job runs on any node. */
export function withFeedLock(database: Database, operation: () => Promise<void>): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('feed'))`.execute(transaction);
    await operation();
  });
}

export function getFeedState(database: Database): Promise<FeedState> {
  return database.selectFrom('feedState').selectAll().executeTakeFirstOrThrow();
}

export async function saveFeedState(database: Database, state: FeedState): Promise<void> {
  await database.updateTable('feedState').set(state).execute();
}

/** Returns the time of the newest official data, or null before the first successful poll. */
export async function getFeedUpdatedAt(database: Database): Promise<number | null> {
  return (await getFeedState(database)).updatedAt?.getTime() ?? null;
}
