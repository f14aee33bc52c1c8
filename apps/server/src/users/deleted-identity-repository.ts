import type { Database } from '../database/database.ts';
import type { UserRow } from './user-repository.ts';

declare module '../database/database.ts' {
  interface Tables {
    deletedIdentities: { identityHash: string; userId: string; expiresAt: Date };
  }
}

const INHERITED_COLUMNS = [
  'suspendedAt',
  'rateLimitSubject',
  'referredBy',
  'redemptionEndsAt',
  'adFree',
] as const;

export async function insertDeletedIdentities(
  database: Database,
  identityHashes: readonly string[],
  values: { userId: string; expiresAt: Date },
): Promise<void> {
  await database
    .insertInto('deletedIdentities')
    .values(identityHashes.map((identityHash) => ({ identityHash, ...values })))
    .onConflict((conflict) => conflict.column('identityHash').doUpdateSet(values))
    .execute();
}

/** Returns what a new account inherits from a deleted one, preferring one that was suspended. */
export function findDeletedUser(
  database: Database,
  identityHashes: readonly string[],
  now: Date,
): Promise<Pick<UserRow, (typeof INHERITED_COLUMNS)[number]> | undefined> {
  return database
    .selectFrom('deletedIdentities')
    .innerJoin('users', 'users.id', 'userId')
    .select(INHERITED_COLUMNS)
    .where('identityHash', 'in', identityHashes)
    .where('expiresAt', '>', now)
    .orderBy('suspendedAt', (order) => order.asc().nullsLast())
    .orderBy('deletedAt', 'desc')
    .executeTakeFirst();
}
