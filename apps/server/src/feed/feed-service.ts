/** Polls the official feed, and keeps `incidents` in step with its records and the clock. */
import { DAY_MS, HOUR_MS } from '@traffic/core/time/clock';
import { createGeocoder, type Geocoder } from '../geocoding/geocoder.ts';
import { findDatasetVersion } from '../roads/road-repository.ts';
import type { ServerContext } from '../server-context.ts';
import { createFeedEvent, type FeedEvent } from './feed-event.ts';
import { createFeedMonitor } from './feed-monitor.ts';
import { getFeedState, withFeedLock } from './feed-state-repository.ts';
import { parseRecord } from './parsing/parse-record.ts';
import { planIncidents } from './plan-incidents.ts';
import { saveIncidentStatuses } from './publication-repository.ts';
import { publishIncidents } from './publish-incidents.ts';
import {
  deleteRecordsAbsentSince,
  listCurrentRecords,
  saveLocations,
} from './record-repository.ts';
import { isResponseTruncated, storeResponse } from './store-response.ts';
import type { FeedResponse, TrafficFeed } from './traffic-feed.ts';

export interface FeedService {
  /** A failed poll is logged and counted, and is no absence of any record. */
  pollFeed(): Promise<void>;
  /** Activates the stored records whose schedule has begun. It needs no response. */
  applySchedules(): Promise<void>;
  deleteOldRecords(): Promise<void>;
}

/** An ended record is read this much longer, because its duplicate may still use its incident. */
const ENDED_RECORD_MARGIN_MS = HOUR_MS;
const ABSENT_RECORD_RETENTION_MS = 30 * DAY_MS;

export function createFeedService(
  context: Pick<ServerContext, 'database' | 'clock' | 'logger' | 'metrics'>,
  trafficFeed: TrafficFeed,
): FeedService {
  const { database, clock, logger } = context;
  const monitor = createFeedMonitor(context);
  let roadData: { datasetVersion: number | null; geocoder: Geocoder } | undefined;

  /** Geocodes the records that are new, edited, or older than the road data. */
  async function listEvents(nowMs: number): Promise<FeedEvent[]> {
    const datasetVersion = await findDatasetVersion(database);
    if (roadData?.datasetVersion !== datasetVersion) {
      roadData = { datasetVersion, geocoder: createGeocoder(database) };
    }
    const events: FeedEvent[] = [];
    const newLocations = [];
    for (const stored of await listCurrentRecords(
      database,
      new Date(nowMs - ENDED_RECORD_MARGIN_MS),
    )) {
      const { officialRef, record } = stored;
      const locationKey = `${datasetVersion}/${stored.contentHash}`;
      try {
        const description = parseRecord(record, stored);
        let location = stored.locationKey === locationKey ? stored.location : null;
        if (location === null) {
          location = await roadData.geocoder.geocodeRecord(record, description);
          newLocations.push({ officialRef, location, locationKey });
        }
        events.push(createFeedEvent(stored, description, location, nowMs));
      } catch (error) {
        logger.error({ err: error, officialRef }, 'feed record skipped until the next run');
      }
    }
    await saveLocations(database, newLocations);
    monitor.reportGeocoding(
      newLocations.map(({ location }) => location),
      events.filter(({ description }) => description.kind !== null).map(({ location }) => location),
    );
    return events;
  }

  async function updateIncidents(): Promise<void> {
    const nowMs = clock.now();
    await publishIncidents(database, planIncidents(await listEvents(nowMs), nowMs), nowMs);
  }

  async function acceptResponse(response: FeedResponse): Promise<void> {
    const state = await getFeedState(database);
    if (isResponseTruncated(response, state, clock.now())) {
      const { records, malformedRecords } = response;
      const counts = `${records.length} valid and ${malformedRecords.length} malformed records`;
      monitor.reportFailedPoll(
        new Error(`The response has ${counts}; the last had ${state.recordCount}`),
      );
    } else {
      monitor.reportPoll(response, await storeResponse(database, response, state, clock.now()));
    }
  }

  return {
    async pollFeed() {
      const response = await trafficFeed
        .fetchResponse()
        .catch((error) => monitor.reportFailedPoll(error));
      await withFeedLock(database, async () => {
        if (response) await acceptResponse(response);
        await updateIncidents();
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
