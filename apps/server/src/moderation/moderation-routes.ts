import { moderationEndpoints } from '@traffic/core/api/moderation';
import type { CommunityContext } from '../community/community-context.ts';
import type { AddEndpoints } from '../community/endpoint-router.ts';
import { requireIncident } from '../reports/incident-visibility.ts';
import type { UserRow } from '../users/user-repository.ts';
import { listAuditEntries } from './audit-repository.ts';
import { loadIncidentReviews, toAccountSummary } from './incident-review.ts';
import { listHiddenIncidents, listSuspendedUsers } from './moderation-repository.ts';
import { applyModeratorAction } from './moderation-service.ts';

export function addModerationRoutes(addEndpoints: AddEndpoints, context: CommunityContext): void {
  const { database } = context;
  const createActionHandler =
    (action: Parameters<typeof applyModeratorAction>[2]) =>
    ({ caller, params }: { caller: UserRow; params: { id: string } }) =>
      applyModeratorAction(context, caller, action, params.id);

  addEndpoints(moderationEndpoints, {
    restoreIncident: createActionHandler('restore_incident'),
    removeIncident: createActionHandler('remove_incident'),
    suspendUser: createActionHandler('suspend_user'),
    reinstateUser: createActionHandler('reinstate_user'),
    async listHiddenReports({ query }) {
      const { rows, nextCursor } = await listHiddenIncidents(database, query.cursor);
      return { reviews: await loadIncidentReviews(context, rows), nextCursor };
    },
    async getIncidentReview({ params }) {
      const incident = await requireIncident(database, params.id);
      const [review] = await loadIncidentReviews(context, [incident]);
      return review!;
    },
    async listSuspendedUsers({ query }) {
      const { rows, nextCursor } = await listSuspendedUsers(database, query.cursor);
      return { users: rows.map(toAccountSummary), nextCursor };
    },
    async listAuditEntries({ query }) {
      const { rows, nextCursor } = await listAuditEntries(database, query.cursor);
      const entries = rows.map((row) => ({ ...row, createdAt: row.createdAt.getTime() }));
      return { entries, nextCursor };
    },
  });
}
