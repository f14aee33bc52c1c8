import type { ServerContext } from '../server-context.ts';
import { createFeedService } from './feed-service.ts';
import type { TrafficFeed } from './traffic-feed.ts';

export function registerFeed(
  context: ServerContext,
  { trafficFeed }: { trafficFeed: TrafficFeed },
): void {
  const service = createFeedService(context, trafficFeed);
  context.scheduleJob({
    name: 'poll-feed',
    cron: '*/2 * * * *',
    runsAtStartup: true,
    run: () => service.pollFeed(),
  });
  context.scheduleJob({
    name: 'apply-feed-schedules',
    cron: '* * * * *',
    run: () => service.applySchedules(),
  });
  context.scheduleJob({
    name: 'delete-old-feed-records',
    cron: '40 3 * * *',
    run: () => service.deleteOldRecords(),
  });
}
