import type { Role } from '@traffic/core/api/users';
import type { Generated, Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../database/database.ts';

interface UserTable {
  id: Generated<string>;
  displayName: string;
  email: string | null;
  appleSubject: string | null;
  /** Apple's refresh token, which account deletion must revoke. */
  encryptedAppleToken: string | null;
  role: Generated<Role>;
  /** Unlike `id`, it passes to a new account of the same identity. */
  rateLimitSubject: Generated<string>;
  referralCode: string;
  referredBy: string | null;
  redemptionEndsAt: Date;
  adFree: Generated<boolean>;
  /** Thanks received. A counter, because votes are deleted with their past incidents. */
  thankCount: Generated<number>;
  createdAt: Date;
  suspendedAt: Date | null;
  deletedAt: Date | null;
}

declare module '../database/database.ts' {
  interface Tables {
    users: UserTable;
  }
}

export type UserRow = Selectable<UserTable>;

/** Ignores deleted accounts. */
export function findUser(
  database: Database,
  column: 'id' | 'email' | 'appleSubject' | 'referralCode',
  value: string,
): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

/** Returns undefined when `referralCode` is taken. */
export function insertUser(
  database: Database,
  user: Insertable<UserTable>,
): Promise<UserRow | undefined> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('referralCode').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Returns undefined, and writes nothing, when the account is deleted. */
export function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<UserTable>,
): Promise<UserRow | undefined> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
}
