import type { IncidentKind } from '@traffic/core/api/incident';
import type { Generated, Insertable, Selectable } from 'kysely';
import type { Database } from '../database/database.ts';

interface BlockTable {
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
    .selectAll()
    .where('blockerId', '=', blockerId)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function insertBlock(database: Database, block: Insertable<BlockTable>): Promise<BlockRow> {
  return database.insertInto('blocks').values(block).returningAll().executeTakeFirstOrThrow();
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
