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

/** Serializes polls until `transaction` ends. */
export function lockFeedState(transaction: Database): Promise<FeedState> {
  return transaction.selectFrom('feedState').selectAll().forUpdate().executeTakeFirstOrThrow();
}

export async function saveFeedState(database: Database, state: FeedState): Promise<void> {
  await database.updateTable('feedState').set(state).execute();
}

/** Returns the time of the newest official data, or null before the first successful poll. */
export async function getFeedUpdatedAt(database: Database): Promise<number | null> {
  const state = await database.selectFrom('feedState').select('updatedAt').executeTakeFirst();
  return state?.updatedAt?.getTime() ?? null;
}
