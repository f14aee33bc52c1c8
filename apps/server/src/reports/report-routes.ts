import { reportEndpoints } from '@traffic/core/api/reports';
import type { CommunityContext } from '../community/community-context.ts';
import type { AddEndpoints } from '../community/endpoint-router.ts';
import { toPublicIncident } from '../incidents/public-incident.ts';
import { loadIncidentDetail } from './incident-detail.ts';
import { requireVisibleIncident } from './incident-visibility.ts';
import { listOwnReports } from './report-repository.ts';
import type { ReportService } from './report-service.ts';

export function addReportRoutes(
  addEndpoints: AddEndpoints,
  context: CommunityContext,
  reports: ReportService,
): void {
  addEndpoints(reportEndpoints, {
    createIncident: ({ caller, body }) => reports.createIncident(caller, body),
    editNote: ({ caller, params, body }) => reports.editNote(caller, params.id, body.note),
    deleteIncident: ({ caller, params }) => reports.deleteIncident(caller, params.id),
    async getIncident({ caller, params }) {
      const incident = await requireVisibleIncident(context.database, params.id, caller);
      return loadIncidentDetail(context, incident, caller);
    },
    async listOwnReports({ caller, query }) {
      const { rows, nextCursor } = await listOwnReports(context.database, caller.id, query.cursor);
      return { reports: rows.map(toPublicIncident), nextCursor };
    },
  });
}
