import { getDate, type CommunityContext } from '../community/community-context.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import { findUser } from '../users/user-repository.ts';
import { recordVote } from '../votes/vote-counting.ts';
import { listMergedReports, updateIncident } from './report-repository.ts';

/** The oldest merged report that has not expired takes over, and the others count as its thanks. */
async function promoteMergedReport(
  transaction: CommunityContext,
  removedId: string,
): Promise<void> {
  const { database } = transaction;
  const updatedAt = getDate(transaction);
  const mergedReports = await listMergedReports(database, removedId);
  const [oldest, ...others] = mergedReports.filter(({ expiresAt }) => expiresAt > updatedAt);
  if (!oldest) return;
  let successor = await updateIncident(database, oldest.id, {
    status: 'active',
    mergedIntoId: null,
    updatedAt,
  });
  for (const { id, authorId } of others) {
    await updateIncident(database, id, { mergedIntoId: successor.id, updatedAt });
    const author = authorId === null ? undefined : await findUser(database, 'id', authorId);
    if (!author) continue;
    successor = (await recordVote(transaction, author, successor, { type: 'thank' })) ?? successor;
  }
}

/** `transaction` is an incident transaction. */
export async function removeIncident(
  transaction: CommunityContext,
  incident: IncidentRow,
  changes: Partial<Pick<IncidentRow, 'text' | 'photoId'>> = {},
): Promise<void> {
  await updateIncident(transaction.database, incident.id, {
    ...changes,
    status: 'removed',
    mergedIntoId: null,
    updatedAt: getDate(transaction),
  });
  // Cleared votes say that the event itself is over, for its merged reports too.
  if (incident.status !== 'cleared' && incident.status !== 'removed') {
    await promoteMergedReport(transaction, incident.id);
  }
}
