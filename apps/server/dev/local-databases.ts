/** Databases that development, tests and benchmarks create beside the one that DATABASE_URL names. */
import { userInfo } from 'node:os';
import { sql } from 'kysely';
import { CommandError } from '../src/commands/run-command.ts';
import { withDatabase } from '../src/database/database.ts';

const SERVER_URL =
  process.env.DATABASE_URL ??
  `postgres://${process.env.PGUSER ?? userInfo().username}@127.0.0.1:5432/postgres`;

function assertNotUserDatabase(databaseName: string): void {
  if (new URL(SERVER_URL).pathname === `/${databaseName}`) {
    throw new CommandError(
      `DATABASE_URL names the reserved database ${databaseName}. Name another one.`,
    );
  }
}

function getDatabaseUrl(databaseName: string): string {
  assertNotUserDatabase(databaseName);
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function listDatabaseNames(): Promise<string[]> {
  const { rows } = await withDatabase(SERVER_URL, (database) =>
    sql<{ datname: string }>`SELECT datname FROM pg_database`.execute(database),
  );
  return rows.map((row) => row.datname);
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string, templateName?: string): Promise<string> {
  const databaseUrl = getDatabaseUrl(databaseName);
  if ((await listDatabaseNames()).includes(databaseName)) return databaseUrl;
  await withDatabase(SERVER_URL, (database) =>
    sql`CREATE DATABASE ${sql.id(databaseName)} TEMPLATE ${sql.id(templateName ?? 'template0')}
      ENCODING 'UTF8'`.execute(database.withoutPlugins()),
  );
  return databaseUrl;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  assertNotUserDatabase(databaseName);
  await withDatabase(SERVER_URL, (database) =>
    sql`DROP DATABASE IF EXISTS ${sql.id(databaseName)} WITH (FORCE)`.execute(
      database.withoutPlugins(),
    ),
  );
}
