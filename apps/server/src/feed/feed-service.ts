/** Polls the official feed, and keeps `incidents` in step with its records and the clock. */
import { DAY_MS } from '@traffic/core/time/clock';
import type { ServerContext } from '../server-context.ts';
import { createEventReader } from './event-reader.ts';
import { createFeedMonitor } from './feed-monitor.ts';
import { getFeedState, withFeedLock } from './feed-state-repository.ts';
import { planIncidents } from './plan-incidents.ts';
import { saveIncidentStatuses } from './publication-repository.ts';
import { publishIncidents } from './publish-incidents.ts';
import { deleteRecordsAbsentSince } from './record-repository.ts';
import { isResponseTruncated, storeResponse } from './store-response.ts';
import type { FeedResponse, TrafficFeed } from './traffic-feed.ts';

export interface FeedService {
  /** A failed poll is logged and counted, and is no absence of any record. */
  pollFeed(): Promise<void>;
  /** Applies what changes with no new response: schedules, lifetimes and the road data. */
  applySchedules(): Promise<void>;
  deleteOldRecords(): Promise<void>;
}

const ABSENT_RECORD_RETENTION_MS = 30 * DAY_MS;

export function createFeedService(
  context: Pick<ServerContext, 'database' | 'clock' | 'logger' | 'metrics'>,
  trafficFeed: TrafficFeed,
): FeedService {
  const { database, clock } = context;
  const monitor = createFeedMonitor(context);
  const listEvents = createEventReader(context, monitor);

  async function updateIncidents(): Promise<void> {
    const nowMs = clock.now();
    await publishIncidents(database, planIncidents(await listEvents(nowMs), nowMs), nowMs);
  }

  /** Returns whether any stored record changed. */
  async function acceptResponse(response: FeedResponse): Promise<boolean> {
    const state = await getFeedState(database);
    if (isResponseTruncated(response, state, clock.now())) {
      const { records, malformedRecords } = response;
      const counts = `${records.length} valid and ${malformedRecords.length} malformed records`;
      monitor.reportFailedPoll(
        new Error(`The response has ${counts}; the last had ${state.recordCount}`),
      );
      return false;
    }
    const { editedRecords, hasChanges } = await storeResponse(
      database,
      response,
      state,
      clock.now(),
    );
    monitor.reportPoll(response, editedRecords);
    return hasChanges;
  }

  return {
    async pollFeed() {
      const response = await trafficFeed
        .fetchResponse()
        .catch((error) => monitor.reportFailedPoll(error));
      if (!response) return;
      await withFeedLock(database, async () => {
        if (await acceptResponse(response)) await updateIncidents();
      });
    },
    applySchedules: () => withFeedLock(database, updateIncidents),
    deleteOldRecords: () =>
      withFeedLock(database, async () => {
        await saveIncidentStatuses(database);
        await deleteRecordsAbsentSince(
          database,
          new Date(clock.now() - ABSENT_RECORD_RETENTION_MS),
        );
      }),
  };
}
