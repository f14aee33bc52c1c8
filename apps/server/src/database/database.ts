import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { IncidentTable } from '../incidents/incident-table.ts';

/** Each feature adds its tables by module augmentation, beside its repository. */
export interface Tables {
  incidents: IncidentTable;
  incidentChangeCounter: { version: number };
}

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

// Way ids, versions and counts are all below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    ...options,
  });
  // A lost connection emits 'error', which ends the process when it has no listener. The pool
  // discards that connection, and any query on it rejects with the same error.
  const ignoreError = (): void => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/**
 * Ends a connection that is in use for longer than `timeoutMs`, which rejects its query. After a
 * failover the old server sends nothing, and TCP takes a quarter of an hour to report that.
 */
export function limitCheckoutDuration(pool: pg.Pool, timeoutMs: number): void {
  const timerByClient = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    timerByClient.set(client, setTimeout(() => void client.end(), timeoutMs).unref());
  });
  pool.on('release', (_error, client) => clearTimeout(timerByClient.get(client)));
}

/** `destroy()` on the result ends `pool`. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Runs `operation` on a pool that is closed afterwards. */
export async function withDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database, pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl);
  try {
    return await operation(createDatabase(pool), pool);
  } finally {
    await pool.end();
  }
}
