import type { ServerMessage, Snapshot } from '@traffic/core/api/realtime';
import type { ActiveIncident } from '../incidents/active-incidents.ts';

type WithActiveIncidents<Message> = Message extends { incidents: unknown }
  ? Omit<Message, 'incidents'> & { incidents: readonly ActiveIncident[] }
  : Message;

export type OutgoingSnapshot = WithActiveIncidents<Snapshot>;
export type OutgoingMessage = WithActiveIncidents<ServerMessage>;

/** Returns JSON, into which the incidents' existing serializations are copied. */
export function encodeMessage(message: OutgoingMessage | OutgoingSnapshot): string {
  if (!('incidents' in message)) return JSON.stringify(message);
  const { incidents, ...fields } = message;
  const incidentList = incidents.map(({ json }) => json).join();
  return `${JSON.stringify(fields).slice(0, -1)},"incidents":[${incidentList}]}`;
}
