import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../database/database.ts';

const PAGE_SIZE = 50;

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** Keyset pagination, newest first. `cursor` is the id of the last row of the previous page. */
export async function selectPage<Table extends keyof Tables, Row extends { id: string }>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  table: Table,
  cursor: string | undefined,
): Promise<Page<Row>> {
  const isAfterCursor = sql<boolean>`
    (created_at, id) < (SELECT created_at, id FROM ${sql.table(table)} WHERE id = ${cursor})`;
  const rows = (await (cursor === undefined ? query : query.where(isAfterCursor))
    .orderBy(sql`created_at`, 'desc')
    .orderBy(sql`id`, 'desc')
    .limit(PAGE_SIZE + 1)
    .execute()) as Row[];
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { rows: rows.slice(0, PAGE_SIZE), nextCursor: lastRow?.id ?? null };
}
