import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE email_codes ADD COLUMN long_code_hash text`.execute(database);
}
