import type { ViewerDirectory } from '../auth/viewer-directory.ts';
import { expireIncidents } from '../incidents/incident-repository.ts';
import type { ServerContext } from '../server-context.ts';
import { createAddressQuota } from './address-quota.ts';
import { startDatabaseFollower, type DatabaseFollower } from './database-follower.ts';
import { registerIncidentsInBoxRoute } from './incidents-in-box-routes.ts';
import { createLiveData } from './live-data.ts';
import { createMessageSender } from './message-sender.ts';
import { DEFAULT_REALTIME_LIMITS, type RealtimeLimits } from './realtime-limits.ts';
import { createRealtimeMetrics } from './realtime-metrics.ts';
import { createSubscriptionHub } from './subscription-hub.ts';
import { createSubscriptionService } from './subscription-service.ts';
import { createViewerMonitor } from './viewer-monitor.ts';
import { registerWebSocketServer } from './websocket-server.ts';

interface RealtimeDependencies {
  viewerDirectory: ViewerDirectory;
  limits?: Partial<RealtimeLimits> | undefined;
}

interface Realtime {
  /** Whether the node has recently read the incidents from its database. */
  isReady: () => boolean;
  /** Resolves when the node has read and published all that was committed before the call. */
  synchronize: () => Promise<void>;
}

/** Serves `incidentsInBox` over WebSocket and HTTP, and expires incidents. */
export function registerRealtime(
  context: ServerContext,
  { viewerDirectory, limits: limitOverrides }: RealtimeDependencies,
): Realtime {
  const limits = { ...DEFAULT_REALTIME_LIMITS, ...limitOverrides };
  const metrics = createRealtimeMetrics(context.metrics);
  const quota = createAddressQuota(limits);
  const sender = createMessageSender(limits, metrics);
  const hub = createSubscriptionHub(sender, metrics);
  const liveData = createLiveData(context, hub);
  const viewers = createViewerMonitor(viewerDirectory);
  const service = createSubscriptionService({ hub, liveData, quota, sender, viewers });

  registerIncidentsInBoxRoute(context.http, { liveData, viewerDirectory, quota });
  registerWebSocketServer(context, { service, sender, quota, limits, metrics });
  context.scheduleJob({
    name: 'expire-incidents',
    cron: '* * * * *',
    runsAtStartup: true,
    run: () => expireIncidents(context.database, context.clock.now()),
  });

  let follower: DatabaseFollower | undefined;
  context.http.addHook('onReady', async () => {
    follower = await startDatabaseFollower(context, {
      hub,
      liveData,
      viewers,
      service,
      limits,
      metrics,
    });
  });
  context.http.addHook('preClose', async () => follower?.stop());

  return {
    isReady: () => follower !== undefined && !liveData.getStatus().isStale,
    synchronize: async () => follower?.synchronize(),
  };
}
