/** Keeps a node's memory current. `NOTIFY` only signals a read, and each read is also polled. */
import { VIEWER_CHANGES_CHANNEL } from '../auth/viewer-directory.ts';
import { SECTION_SPEEDS_CHANNEL } from '../conditions/section-speed-repository.ts';
import { listenForNotifications } from '../database/notification-listener.ts';
import { INCIDENT_CHANGES_CHANNEL } from '../incidents/incident-repository.ts';
import type { ServerContext } from '../server-context.ts';
import type { LiveData } from './live-data.ts';
import type { RealtimeLimits } from './realtime-limits.ts';
import type { RealtimeMetrics } from './realtime-metrics.ts';
import { startRefreshLoop } from './refresh-loop.ts';
import type { SubscriptionHub } from './subscription-hub.ts';
import type { SubscriptionService } from './subscription-service.ts';
import type { ViewerMonitor } from './viewer-monitor.ts';

export interface DatabaseFollower {
  synchronize(): Promise<void>;
  stop(): Promise<void>;
}

interface FollowerDependencies {
  hub: SubscriptionHub;
  liveData: LiveData;
  viewers: ViewerMonitor;
  service: SubscriptionService;
  limits: RealtimeLimits;
  metrics: RealtimeMetrics;
}

// Changes within one interval share a query, and one socket write per subscriber. A node with few
// subscribers has little to save, so it adds little latency.
const BATCH_INTERVAL_MS_PER_SUBSCRIBER = 0.02;
const MAX_BATCH_INTERVAL_MS = 200;
const POLL_INTERVAL_MS = 2000;
const SECTION_SPEEDS_POLL_INTERVAL_MS = 20_000;
const VIEWER_POLL_INTERVAL_MS = 300_000;

export async function startDatabaseFollower(
  context: ServerContext,
  { hub, liveData, viewers, service, limits, metrics }: FollowerDependencies,
): Promise<DatabaseFollower> {
  await liveData.refreshIncidents();
  await liveData.refreshSectionSpeeds();
  await liveData.refreshFeedStatus();

  const startLoop = (
    name: string,
    refresh: () => Promise<void>,
    pollIntervalMs = POLL_INTERVAL_MS,
  ) =>
    startRefreshLoop(context.logger, {
      name,
      refresh,
      pollIntervalMs,
      getMinIntervalMs: () =>
        Math.min(
          MAX_BATCH_INTERVAL_MS,
          BATCH_INTERVAL_MS_PER_SUBSCRIBER * hub.getSubscriberCount(),
        ),
    });
  const incidentLoop = startLoop('incidents', liveData.refreshIncidents);
  const viewerLoop = startLoop('viewers', () => viewers.refreshViewers(service.applyViewer));
  const speedLoop = startLoop(
    'speeds',
    liveData.refreshSectionSpeeds,
    SECTION_SPEEDS_POLL_INTERVAL_MS,
  );
  const loops = [
    incidentLoop,
    viewerLoop,
    speedLoop,
    startLoop('feed', liveData.refreshFeedStatus),
  ];

  const viewerTimer = setInterval(() => viewers.invalidateAllUsers(), VIEWER_POLL_INTERVAL_MS);
  const stalenessTimer = setInterval(() => {
    const dataAgeMs = incidentLoop.getAgeMs();
    metrics.dataAgeS.set(dataAgeMs / 1000);
    liveData.setStale(dataAgeMs > limits.maxDataAgeMs);
  }, limits.maxDataAgeMs / 10);

  async function synchronize(): Promise<void> {
    viewers.invalidateAllUsers();
    await Promise.all(loops.map((loop) => loop.requestRefresh()));
  }

  const stopController = new AbortController();
  const handlerByChannel = {
    [INCIDENT_CHANGES_CHANNEL]: () => void incidentLoop.requestRefresh(),
    [SECTION_SPEEDS_CHANNEL]: () => void speedLoop.requestRefresh(),
    [VIEWER_CHANGES_CHANNEL](userId: string) {
      viewers.invalidateUser(userId);
      void viewerLoop.requestRefresh();
    },
  };
  const listenerCompletion = listenForNotifications(
    context,
    { handlerByChannel, onListening: () => void synchronize() },
    stopController.signal,
  );

  return {
    synchronize,
    async stop() {
      clearInterval(viewerTimer);
      clearInterval(stalenessTimer);
      stopController.abort();
      await Promise.all([listenerCompletion, ...loops.map((loop) => loop.stop())]);
    },
  };
}
