/** Multi-row `INSERT … ON CONFLICT DO UPDATE`. */
import { sql, type RawBuilder } from 'kysely';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const BATCH_ROW_COUNT = 500;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_, index) =>
    rows.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT),
  );
}

/** Returns the assignments that update every column of `rows` but `keptColumns`. */
export function referToExcluded(
  rows: readonly object[],
  keptColumns: readonly string[] = [],
): Record<string, RawBuilder<never>> {
  const columns = Object.keys(rows[0] ?? {}).filter((column) => !keptColumns.includes(column));
  return Object.fromEntries(
    columns.map((column) => [column, sql.ref<never>(`excluded.${column}`)]),
  );
}
