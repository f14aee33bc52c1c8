/** Reads the stored records as events, geocoding those that are new, edited, or older than the road data. */
import { setImmediate } from 'node:timers/promises';
import { HOUR_MS } from '@traffic/core/time/clock';
import pLimit from 'p-limit';
import { createGeocoder, type Geocoder } from '../geocoding/geocoder.ts';
import type { IncidentLocation } from '../geocoding/incident-location.ts';
import { findDatasetVersion } from '../roads/road-repository.ts';
import type { ServerContext } from '../server-context.ts';
import { createFeedEvent, type FeedEvent } from './feed-event.ts';
import type { FeedMonitor } from './feed-monitor.ts';
import { parseRecord } from './parsing/parse-record.ts';
import { listCurrentRecords, saveLocations, type StoredRecord } from './record-repository.ts';

/** An ended record is read this much longer, because its duplicate may still use its incident. */
const ENDED_RECORD_MARGIN_MS = HOUR_MS;
/** Leaves most of the connection pool to requests. */
const GEOCODING_CONCURRENCY = 3;

export function createEventReader(
  { database, logger }: Pick<ServerContext, 'database' | 'logger'>,
  monitor: FeedMonitor,
): (nowMs: number) => Promise<FeedEvent[]> {
  let roadData: { datasetVersion: number | null; geocoder: Geocoder } | undefined;

  return async (nowMs) => {
    const datasetVersion = await findDatasetVersion(database);
    if (roadData?.datasetVersion !== datasetVersion) {
      roadData = { datasetVersion, geocoder: createGeocoder(database) };
    }
    const { geocoder } = roadData;
    const newLocations: { officialRef: string; location: IncidentLocation; locationKey: string }[] =
      [];

    async function readEvent(stored: StoredRecord): Promise<FeedEvent> {
      // This process also serves the WebSocket connections.
      await setImmediate();
      const locationKey = `${datasetVersion}/${stored.contentHash}`;
      const description = parseRecord(stored.record, stored);
      let location = stored.locationKey === locationKey ? stored.location : null;
      if (location === null) {
        location = await geocoder.geocodeRecord(stored.record, description);
        newLocations.push({ officialRef: stored.officialRef, location, locationKey });
      }
      return createFeedEvent(stored, description, location, nowMs);
    }

    const records = await listCurrentRecords(database, new Date(nowMs - ENDED_RECORD_MARGIN_MS));
    const results = await pLimit(GEOCODING_CONCURRENCY).map(records, (stored) =>
      readEvent(stored).catch((error: unknown) => {
        logger.error(
          { err: error, officialRef: stored.officialRef },
          'feed record skipped until the next run',
        );
        return null;
      }),
    );
    const events = results.filter((event) => event !== null);
    await saveLocations(database, newLocations);
    monitor.reportGeocoding(
      newLocations.map(({ location }) => location),
      events.filter(({ description }) => description.kind !== null).map(({ location }) => location),
    );
    return events;
  };
}
