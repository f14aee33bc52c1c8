import { SECOND_MS } from '@traffic/core/time/clock';
import { Gauge } from 'prom-client';
import type { ServerContext } from '../server-context.ts';
import { createConditionsCache } from './conditions-cache.ts';
import { registerConditionsRoutes } from './conditions-routes.ts';
import type { SectionSpeedFeed } from './section-speed-feed.ts';
import { readSectionSpeeds } from './section-speed-repository.ts';
import { pollSectionSpeeds } from './section-speed-service.ts';

export function registerConditions(
  context: ServerContext,
  { sectionSpeedFeed }: { sectionSpeedFeed: SectionSpeedFeed | null },
): void {
  const { http, database, clock, metrics, scheduleJob } = context;
  const conditionsCache = createConditionsCache(database);
  registerConditionsRoutes(http, conditionsCache);
  if (sectionSpeedFeed === null) return;
  scheduleJob({
    name: 'poll-section-speeds',
    cron: '* * * * *',
    runsAtStartup: true,
    run: () => pollSectionSpeeds(context, sectionSpeedFeed, conditionsCache),
  });
  new Gauge({
    name: 'section_speeds_age_seconds',
    help: 'Time since the stored freeway speeds were measured',
    registers: [metrics],
    async collect() {
      // The other metrics must stay readable while the database is unreachable.
      const speeds = await readSectionSpeeds(database).catch(() => null);
      this.set(speeds === null ? NaN : (clock.now() - speeds.measuredAt) / SECOND_MS);
    },
  });
}
