import type { Position } from '../geo/geometry.ts';

/** One GPS reading. Adapters normalize each platform's "unknown" value to null. */
export interface LocationFix extends Position {
  /** Milliseconds since the Unix epoch, on the device's clock or in GPS time. */
  timeMs: number;
  speedMps: number | null;
  heading: number | null;
  accuracyM: number | null;
}
