import type { GeneratedAlways } from 'kysely';
import type { Database } from '../database/database.ts';

interface RateLimitEvent {
  keyHash: string;
  /** When the event leaves the rolling window. */
  expiresAt: Date;
}

declare module '../database/database.ts' {
  interface Tables {
    rateLimitEvents: RateLimitEvent & { id: GeneratedAlways<number> };
  }
}

/** Returns when the key has fewer than `maxCount` events again; undefined if it has now. */
export async function findReleaseTime(
  database: Database,
  keyHash: string,
  maxCount: number,
  now: Date,
): Promise<Date | undefined> {
  const event = await database
    .selectFrom('rateLimitEvents')
    .select('expiresAt')
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .offset(maxCount - 1)
    .limit(1)
    .executeTakeFirst();
  return event?.expiresAt;
}

export async function insertRateLimitEvents(
  database: Database,
  events: readonly RateLimitEvent[],
): Promise<number[]> {
  const rows = await database
    .insertInto('rateLimitEvents')
    .values(events)
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

export async function deleteRateLimitEvents(
  database: Database,
  eventIds: readonly number[],
): Promise<void> {
  await database.deleteFrom('rateLimitEvents').where('id', 'in', eventIds).execute();
}
