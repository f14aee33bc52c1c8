import type { IncidentKind } from '@traffic/core/api/incident';
import { sql, type Generated, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../database/database.ts';

interface BlockTable {
  /** A block has one row per account of the blocked identity, and these rows share their id. */
  id: Generated<string>;
  blockerId: string;
  blockedId: string;
  /** Copied from the report, which retention deletes. */
  reportKind: IncidentKind;
  reportCreatedAt: Date;
  createdAt: Date;
}

declare module '../database/database.ts' {
  interface Tables {
    blocks: BlockTable;
  }
}

export type BlockRow = Selectable<BlockTable>;

export function findBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<BlockRow | undefined> {
  return database
    .selectFrom('blocks')
    .selectAll()
    .where((builder) => builder.and({ blockerId, blockedId }))
    .executeTakeFirst();
}

export function listBlocks(database: Database, blockerId: string): Promise<BlockRow[]> {
  return database
    .selectFrom('blocks')
    .distinctOn(['createdAt', 'id'])
    .selectAll()
    .where('blockerId', '=', blockerId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function insertBlock(database: Database, block: Insertable<BlockTable>): Promise<BlockRow> {
  return database.insertInto('blocks').values(block).returningAll().executeTakeFirstOrThrow();
}

/** Applies the blocks against `deletedUserIds` to `userId` too. Returns the blockers' ids. */
export async function inheritBlocks(
  transaction: Database,
  userId: string,
  deletedUserIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<Pick<BlockRow, 'blockerId'>>`
    INSERT INTO blocks (id, blocker_id, blocked_id, report_kind, report_created_at, created_at)
    SELECT id, blocker_id, ${userId}, report_kind, report_created_at, created_at
    FROM blocks WHERE blocked_id = ANY(${deletedUserIds}::uuid[])
    ON CONFLICT DO NOTHING RETURNING blocker_id
  `.execute(transaction);
  return rows.map((row) => row.blockerId);
}

/** Returns false when `blockerId` has no such block. */
export async function deleteBlock(
  database: Database,
  blockerId: string,
  id: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('blocks')
    .where((builder) => builder.and({ blockerId, id }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
