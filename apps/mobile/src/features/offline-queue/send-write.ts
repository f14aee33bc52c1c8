import { reportEndpoints, type CreateIncidentResponse } from '@traffic/core/api/reports';
import type { Clock } from '@traffic/core/time/clock';
import type { CallEndpoint } from '../../api/call-endpoint';
import type { RequestOptions } from '../../api/http-client';
import type { QueuedWrite } from './queued-write';

export interface WriteReceipt {
  outcome: CreateIncidentResponse['outcome'] | 'expired' | 'edited' | 'deleted';
  reportId: string;
  /** Differs from `reportId` when the report was merged into another incident. */
  incidentId: string;
}

interface SendOptions extends Pick<RequestOptions, 'timeoutMs' | 'signal'> {
  callEndpoint: CallEndpoint;
  clock: Clock;
  photoBase64: string | null;
}

export async function sendWrite(
  { id, operation, createdAt }: QueuedWrite,
  { callEndpoint, clock, photoBase64, ...requestOptions }: SendOptions,
): Promise<WriteReceipt> {
  if (operation.type === 'report') {
    const { kind, lat, lon, heading, osmWayId, note } = operation;
    const ageMs = Math.max(0, clock.now() - createdAt);
    const { outcome, reportId, incident } = await callEndpoint(reportEndpoints.createIncident, {
      ...requestOptions,
      body: { idempotencyKey: id, kind, lat, lon, heading, osmWayId, note, ageMs, photoBase64 },
    });
    return {
      outcome: incident.status === 'expired' ? 'expired' : outcome,
      reportId,
      incidentId: incident.id,
    };
  }

  const { incidentId } = operation;
  const input = { ...requestOptions, params: { id: incidentId } };
  if (operation.type === 'edit') {
    await callEndpoint(reportEndpoints.editNote, { ...input, body: { note: operation.note } });
    return { outcome: 'edited', reportId: incidentId, incidentId };
  }
  await callEndpoint(reportEndpoints.deleteIncident, input);
  return { outcome: 'deleted', reportId: incidentId, incidentId };
}
