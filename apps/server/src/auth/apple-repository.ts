import type { Database } from '../database/database.ts';

declare module '../database/database.ts' {
  interface Tables {
    appleNonces: { nonceHash: string; expiresAt: Date };
    /** Refresh tokens of deleted accounts, kept until Apple confirms their revocation. */
    appleRevocations: { encryptedToken: string; expiresAt: Date };
  }
}

export async function insertAppleNonce(
  database: Database,
  nonceHash: string,
  expiresAt: Date,
): Promise<void> {
  await database.insertInto('appleNonces').values({ nonceHash, expiresAt }).execute();
}

/** Deletes the nonce. Of any number of parallel calls, one returns true. */
export async function consumeAppleNonce(
  database: Database,
  nonceHash: string,
  now: Date,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('appleNonces')
    .where('nonceHash', '=', nonceHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function insertAppleRevocation(
  database: Database,
  encryptedToken: string,
  expiresAt: Date,
): Promise<void> {
  await database.insertInto('appleRevocations').values({ encryptedToken, expiresAt }).execute();
}

/** Returns encrypted tokens, newest first, so that a token that always fails starves no other. */
export async function listAppleRevocations(database: Database, limit: number): Promise<string[]> {
  const rows = await database
    .selectFrom('appleRevocations')
    .select('encryptedToken')
    .orderBy('expiresAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => row.encryptedToken);
}

export async function deleteAppleRevocation(
  database: Database,
  encryptedToken: string,
): Promise<void> {
  await database
    .deleteFrom('appleRevocations')
    .where('encryptedToken', '=', encryptedToken)
    .execute();
}
