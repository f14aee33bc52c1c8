import type { ServerMessage, Snapshot } from '@traffic/core/api/realtime';
import type { ActiveIncident } from '../incidents/active-incidents.ts';

type WithActiveIncidents<Message> = Message extends { incidents: unknown }
  ? Omit<Message, 'incidents'> & { incidents: readonly ActiveIncident[] }
  : Message;

export type OutgoingSnapshot = WithActiveIncidents<Snapshot>;
export type OutgoingMessage = WithActiveIncidents<ServerMessage>;

const SEPARATOR = Buffer.from(',');
const SUFFIX = Buffer.from(']}');

/** Returns UTF-8 JSON, into which the incidents' existing serializations are copied. */
export function encodeMessage(message: OutgoingMessage | OutgoingSnapshot): Buffer {
  if (!('incidents' in message)) return Buffer.from(JSON.stringify(message));
  const { incidents, ...fields } = message;
  const parts: Uint8Array[] = [Buffer.from(`${JSON.stringify(fields).slice(0, -1)},"incidents":[`)];
  for (const { json } of incidents) {
    if (parts.length > 1) parts.push(SEPARATOR);
    parts.push(json);
  }
  parts.push(SUFFIX);
  return Buffer.concat(parts);
}
