import type { Database } from '../database/database.ts';

interface EmailCode {
  emailHash: string;
  codeHash: string;
  longCodeHash: string | null;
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

export async function hasValidEmailCode(
  database: Database,
  emailHash: string,
  now: Date,
): Promise<boolean> {
  const row = await database
    .selectFrom('emailCodes')
    .select('emailHash')
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return row !== undefined;
}

/** Deletes the code if either form matches. Of any number of parallel calls, one returns true. */
export async function consumeEmailCode(
  database: Database,
  { emailHash, codeHash }: Pick<EmailCode, 'emailHash' | 'codeHash'>,
  now: Date,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('emailCodes')
    .where('emailHash', '=', emailHash)
    .where((builder) => builder.or({ codeHash, longCodeHash: codeHash }))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
