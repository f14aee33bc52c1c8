import { MAX_SECTION_SPEED_AGE_MS } from '@traffic/core/api/conditions';
import { MINUTE_MS, SECOND_MS } from '@traffic/core/time/clock';
import type { ServerContext } from '../server-context.ts';
import type { ConditionsCache } from './conditions-cache.ts';
import type { SectionSpeedFeed } from './section-speed-feed.ts';
import { claimPoll, writeSectionSpeeds } from './section-speed-repository.ts';

/** The publisher's terms require more than 40 s between requests. */
const MIN_POLL_INTERVAL_MS = 41 * SECOND_MS;
/** All stored speeds share the newest time, so a reading that lags it by more is dropped. */
const MAX_READING_LAG_MS = 3 * MINUTE_MS;
/** Finer differences are noise, and each one would be sent to every subscriber. */
const SPEED_STEP_KMH = 5;

/** A failed poll changes nothing: the stored speeds become stale by their own age. */
export async function pollSectionSpeeds(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  feed: SectionSpeedFeed,
  conditionsCache: ConditionsCache,
): Promise<void> {
  const { sectionIds } = await conditionsCache.getConditions();
  if (sectionIds.size === 0) return;
  if (!(await claimPoll(database, clock.now(), MIN_POLL_INTERVAL_MS))) return;
  const allReadings = await feed.fetchReadings();
  const nowMs = clock.now();
  const readings = allReadings.filter(
    ({ sectionId, measuredAt }) =>
      sectionIds.has(sectionId) && Math.abs(nowMs - measuredAt) <= MAX_SECTION_SPEED_AGE_MS,
  );
  if (readings.length === 0) {
    throw new Error(
      `None of ${allReadings.length} speed readings is recent and has a known section`,
    );
  }
  const newestAt = Math.min(nowMs, Math.max(...readings.map(({ measuredAt }) => measuredAt)));
  const entries = readings
    .filter(({ measuredAt }) => newestAt - measuredAt <= MAX_READING_LAG_MS)
    .map(({ sectionId, speedKmh }) => {
      const stepCount = Math.max(1, Math.round(speedKmh / SPEED_STEP_KMH));
      return [sectionId, stepCount * SPEED_STEP_KMH] as const;
    });
  await writeSectionSpeeds(database, {
    measuredAt: newestAt,
    speedsKmh: Object.fromEntries(entries),
  });
}
