import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

/** Takes an advisory lock per key until the transaction ends, in an order that cannot deadlock. */
export async function lockKeys(transaction: Database, keys: readonly string[]): Promise<void> {
  await sql`
    SELECT pg_advisory_xact_lock(hashtextextended(key, 0))
    FROM unnest(${keys.toSorted()}::text[]) AS key
  `.execute(transaction);
}
