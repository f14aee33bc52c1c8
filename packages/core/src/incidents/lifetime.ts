import type { IncidentKind } from '../api/incident.ts';
import { HOUR_MS, MINUTE_MS } from '../time/clock.ts';

export const DEFAULT_LIFETIME_MS: Record<IncidentKind, number> = {
  accident: 60 * MINUTE_MS,
  congestion: 30 * MINUTE_MS,
  speed_enforcement: 90 * MINUTE_MS,
  safety: 120 * MINUTE_MS,
  temporary: 120 * MINUTE_MS,
  roadworks: 12 * HOUR_MS,
};
