import { reportEndpoints } from '@traffic/core/api/reports';
import { buildIncident } from '../../../../packages/core/test/support/incident-factory';
import type { FakeServer } from './fake-server';

export const REPORT = buildIncident({ id: 'report-1', source: 'community', kind: 'accident' });

export const REPORT_DETAIL = {
  incident: REPORT,
  photoPath: null,
  isOwn: false,
  hasPoster: true,
  ownVotes: [],
};

export const CREATED_RESPONSE = { outcome: 'created', reportId: REPORT.id, incident: REPORT };

export function createReportOperation(note = '') {
  const position = { lat: 25, lon: 121.5, heading: null, osmWayId: null };
  return { type: 'report', kind: 'congestion', ...position, note } as const;
}

export function acceptReports(server: FakeServer) {
  return server.handleEndpoint(reportEndpoints.createIncident, () => CREATED_RESPONSE);
}
