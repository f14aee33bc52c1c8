import { sql, type GeneratedAlways } from 'kysely';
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

type ConsumptionResult = { keyHash: string } & (
  { eventId: number; releaseTime: null } | { eventId: null; releaseTime: Date }
);

/** Inserts all of `events`, or none and returns the release time of each key at its `maxCount`. */
export async function insertEventsWithinLimits(
  database: Database,
  events: readonly (RateLimitEvent & { maxCount: number })[],
  now: Date,
): Promise<ConsumptionResult[]> {
  // An event that commits alone is not worth a wait for the disk: a crash loses under a second.
  const commitMode = database.isTransaction
    ? sql``
    : sql`, set_config('synchronous_commit', 'off', true)`;
  const { rows } = await sql<ConsumptionResult>`
    SELECT * ${commitMode} FROM consume_rate_limits(
      ${events.map((event) => event.keyHash)},
      ${events.map((event) => event.maxCount)},
      ${events.map((event) => event.expiresAt)},
      ${now})
  `.execute(database);
  return rows;
}

export async function insertRateLimitEvents(
  database: Database,
  keyHashes: readonly string[],
  expiresAt: Date,
): Promise<void> {
  await sql`
    INSERT INTO rate_limit_events (key_hash, expires_at)
    SELECT unnest(${keyHashes}::text[]), ${expiresAt}
  `.execute(database);
}

export async function deleteRateLimitEvents(
  database: Database,
  eventIds: readonly number[],
): Promise<void> {
  await database.deleteFrom('rateLimitEvents').where('id', 'in', eventIds).execute();
}
