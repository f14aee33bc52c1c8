/** The server sends the difference between two sets of section speeds, and the client applies it. */
import type { SectionSpeeds } from '../api/conditions.ts';
import type { SectionSpeedChanges } from '../api/realtime.ts';

/** Returns null when `previous` equals `next`. */
export function compareSectionSpeeds(
  previous: SectionSpeeds,
  next: SectionSpeeds,
): SectionSpeedChanges | null {
  const changedEntries = Object.entries(next.speedsKmh).filter(
    ([id, speedKmh]) => previous.speedsKmh[id] !== speedKmh,
  );
  const removedIds = Object.keys(previous.speedsKmh).filter((id) => !(id in next.speedsKmh));
  const changeCount = changedEntries.length + removedIds.length;
  if (changeCount === 0 && previous.measuredAt === next.measuredAt) return null;
  return { measuredAt: next.measuredAt, speedsKmh: Object.fromEntries(changedEntries), removedIds };
}

export function applySectionSpeedChanges(
  previous: SectionSpeeds,
  changes: SectionSpeedChanges,
): SectionSpeeds {
  const speedsKmh = { ...previous.speedsKmh, ...changes.speedsKmh };
  for (const id of changes.removedIds) delete speedsKmh[id];
  return { measuredAt: changes.measuredAt, speedsKmh };
}
