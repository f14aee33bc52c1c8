import { MAX_SECTION_SPEED_AGE_MS, type RoadSection } from '@traffic/core/api/conditions';
import { MINUTE_MS, type Clock } from '@traffic/core/time/clock';
import type { SectionSpeedFeed } from '../src/conditions/section-speed-feed.ts';

export interface DemoSpeedFeed extends SectionSpeedFeed {
  /** While set, every reading is too old to be used. */
  isStale: boolean;
}

const SPEEDS_KMH = [100, 95, 90, 100, 70, 95, 100, 90, 55, 100, 95];

/** Invented speeds, with a traffic queue that ends at 內壢 southbound. */
export function createDemoSpeedFeed(sections: RoadSection[], clock: Clock): DemoSpeedFeed {
  return {
    isStale: false,
    fetchReadings() {
      const measuredAt = clock.now() - (this.isStale ? MAX_SECTION_SPEED_AGE_MS + MINUTE_MS : 0);
      return Promise.resolve(
        sections.map(({ id, direction, endName }, index) => {
          const isCongested = direction === 'south' && endName.zh === '內壢';
          const speedKmh = isCongested ? 25 : SPEEDS_KMH[index % SPEEDS_KMH.length]!;
          return { sectionId: id, speedKmh, measuredAt };
        }),
      );
    },
  };
}
