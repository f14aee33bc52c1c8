/** Paths are most of the bytes of real incidents, and an encoded polyline is a fifth of their JSON. */
import polyline from '@mapbox/polyline';
import type { Incident } from '../api/incident.ts';
import { INCIDENT_DEFAULTS, type EncodedIncident } from '../api/realtime.ts';
import type { LonLat } from '../geo/geometry.ts';

/** Decimal places. Stored paths have no more, so the encoding is lossless. */
const PRECISION = 6;

const encodePath = (path: LonLat[]): string =>
  polyline.encode(
    path.map(([lon, lat]) => [lat, lon]),
    PRECISION,
  );
const decodePath = (text: string): LonLat[] =>
  polyline.decode(text, PRECISION).map(([lat, lon]) => [lon, lat]);

export function encodeIncident(incident: Incident): EncodedIncident {
  if (incident.lat === null) return incident;
  const { extent, oppositePlacement: opposite } = incident;
  const encodeExtent = (value: typeof extent) =>
    value && { ...value, path: encodePath(value.path) };
  return {
    ...incident,
    extent: encodeExtent(extent),
    oppositePlacement: opposite && { ...opposite, extent: encodeExtent(opposite.extent) },
  };
}

/** Returns the JSON that `encodedIncidentSchema` parses. */
export function serializeIncident(incident: Incident): string {
  const defaults: Record<string, unknown> = INCIDENT_DEFAULTS;
  const entries = Object.entries(encodeIncident(incident));
  return JSON.stringify(
    Object.fromEntries(entries.filter(([name, value]) => value !== defaults[name])),
  );
}

export function decodeIncident(incident: EncodedIncident): Incident {
  if (incident.lat === null) return incident;
  const { extent, oppositePlacement: opposite } = incident;
  const decodeExtent = (value: typeof extent) =>
    value && { ...value, path: decodePath(value.path) };
  return {
    ...incident,
    extent: decodeExtent(extent),
    oppositePlacement: opposite && { ...opposite, extent: decodeExtent(opposite.extent) },
  };
}
