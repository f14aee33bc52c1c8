import type { Database } from '../database/database.ts';

interface EmailCode {
  emailHash: string;
  codeHash: string;
  expiresAt: Date;
}

declare module '../database/database.ts' {
  interface Tables {
    emailCodes: EmailCode;
  }
}

/** An address has one valid code at most. */
export async function replaceEmailCode(database: Database, code: EmailCode): Promise<void> {
  await database
    .insertInto('emailCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(code))
    .execute();
}

/** Deletes a matching code. Of any number of parallel calls, one returns true. */
export async function consumeEmailCode(
  database: Database,
  hashes: Pick<EmailCode, 'emailHash' | 'codeHash'>,
  now: Date,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('emailCodes')
    .where((builder) => builder.and(hashes))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
