/** The audit log holds ids only, so account deletion leaves it whole. */
import type { AuditEntry } from '@traffic/core/api/moderation';
import type { Generated, Insertable, Selectable } from 'kysely';
import { selectPage, type Page } from '../community/pagination.ts';
import type { Database } from '../database/database.ts';

interface AuditEntryTable extends Pick<AuditEntry, 'action' | 'moderatorId' | 'targetId'> {
  id: Generated<string>;
  createdAt: Date;
}

declare module '../database/database.ts' {
  interface Tables {
    auditEntries: AuditEntryTable;
  }
}

export async function insertAuditEntry(
  transaction: Database,
  entry: Insertable<AuditEntryTable>,
): Promise<void> {
  await transaction.insertInto('auditEntries').values(entry).execute();
}

export function listAuditEntries(
  database: Database,
  cursor: string | undefined,
): Promise<Page<Selectable<AuditEntryTable>>> {
  return selectPage(database.selectFrom('auditEntries').selectAll(), 'auditEntries', cursor);
}
