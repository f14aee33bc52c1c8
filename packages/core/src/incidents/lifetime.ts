import type { Incident, IncidentKind } from '../api/incident.ts';
import { HOUR_MS, MINUTE_MS } from '../time/clock.ts';

export const DEFAULT_LIFETIME_MS: Record<IncidentKind, number> = {
  accident: 60 * MINUTE_MS,
  congestion: 30 * MINUTE_MS,
  speed_enforcement: 90 * MINUTE_MS,
  safety: 120 * MINUTE_MS,
  temporary: 120 * MINUTE_MS,
  roadworks: 12 * HOUR_MS,
};

/** The lifetime of an official item that states no end time. */
export const DEFAULT_OFFICIAL_LIFETIME_MS = 60 * MINUTE_MS;

const THANK_EXTENSION_MS = 15 * MINUTE_MS;

type ThankedIncident = Pick<Incident, 'source' | 'kind' | 'createdAt' | 'expiresAt' | 'thankCount'>;

/** The default lifetime with each thank's extension, capped at twice the default. */
function getDefaultExpiry(
  { source, kind, createdAt }: ThankedIncident,
  thankCount: number,
): number {
  const lifetimeMs =
    source === 'official' ? DEFAULT_OFFICIAL_LIFETIME_MS : DEFAULT_LIFETIME_MS[kind];
  return createdAt + Math.min(lifetimeMs + thankCount * THANK_EXTENSION_MS, 2 * lifetimeMs);
}

/** Returns `expiresAt` after the incident's count of thanks changes to `thankCount`. */
export function getExpiryAfterThanks(incident: ThankedIncident, thankCount: number): number {
  const { expiresAt } = incident;
  if (expiresAt === getDefaultExpiry(incident, incident.thankCount)) {
    return getDefaultExpiry(incident, thankCount);
  }
  // The feed set this expiry, so thanks may extend it but never shorten it.
  const extendedExpiry = expiresAt + (thankCount - incident.thankCount) * THANK_EXTENSION_MS;
  return Math.max(expiresAt, Math.min(extendedExpiry, getDefaultExpiry(incident, Infinity)));
}
