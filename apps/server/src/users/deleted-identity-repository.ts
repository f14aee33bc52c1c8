import type { Database } from '../database/database.ts';
import type { UserRow } from './user-repository.ts';

declare module '../database/database.ts' {
  interface Tables {
    deletedIdentities: { identityHash: string; userId: string; expiresAt: Date };
  }
}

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

/** Returns the deleted accounts of an identity: a suspended one first, then the latest. */
export function listDeletedUsers(
  database: Database,
  identityHashes: readonly string[],
  now: Date,
): Promise<UserRow[]> {
  return database
    .selectFrom('deletedIdentities')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('users')
    .where('identityHash', 'in', identityHashes)
    .where('expiresAt', '>', now)
    .orderBy('suspendedAt', (order) => order.asc().nullsLast())
    .orderBy('deletedAt', 'desc')
    .execute();
}
