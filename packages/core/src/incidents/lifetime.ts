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

/**
 * Returns `expiresAt` extended by `thankCount` thanks, to at most twice the default lifetime. An
 * expiry that the feed has set beyond that cap stays.
 */
export function extendExpiry(
  {
    source,
    kind,
    createdAt,
    expiresAt,
  }: Pick<Incident, 'source' | 'kind' | 'createdAt' | 'expiresAt'>,
  thankCount: number,
): number {
  const lifetimeMs =
    source === 'official' ? DEFAULT_OFFICIAL_LIFETIME_MS : DEFAULT_LIFETIME_MS[kind];
  const extendedExpiry = expiresAt + thankCount * THANK_EXTENSION_MS;
  return Math.max(expiresAt, Math.min(extendedExpiry, createdAt + 2 * lifetimeMs));
}
