/** Logs and metrics from which an operator notices an outage or a change of format. */
import { SECOND_MS } from '@traffic/core/time/clock';
import { Counter, Gauge } from 'prom-client';
import type { IncidentLocation } from '../geocoding/incident-location.ts';
import type { ServerContext } from '../server-context.ts';
import { getFeedState } from './feed-state-repository.ts';
import { findUnknownValues } from './parsing/unknown-values.ts';
import type { FeedRecord, FeedResponse } from './traffic-feed.ts';

export interface FeedMonitor {
  reportFailedPoll(error: unknown): void;
  reportPoll(response: FeedResponse, changedRecords: readonly FeedRecord[]): void;
  /** `newLocations` were just computed; `currentLocations` are those of all current records. */
  reportGeocoding(
    newLocations: readonly IncidentLocation[],
    currentLocations: readonly IncidentLocation[],
  ): void;
}

const AGE_GAUGES = [
  ['feed_age_seconds', 'updatedAt', 'Time since the official data last changed; NaN when unknown'],
  ['feed_poll_age_seconds', 'polledAt', 'Time since the last successful poll; NaN when unknown'],
] as const;

const MAX_LOGGED_EXAMPLE_COUNT = 10;
const LOW_GEOCODED_RATIO = 0.6;
const MIN_RATIO_SAMPLE_SIZE = 20;

export function createFeedMonitor({
  database,
  clock,
  logger,
  metrics,
}: Pick<ServerContext, 'database' | 'clock' | 'logger' | 'metrics'>): FeedMonitor {
  const registers = [metrics];
  const createCounter = (name: string, help: string, ...labelNames: string[]): Counter =>
    new Counter({ name, help, labelNames, registers });
  const polls = createCounter('feed_polls_total', 'Polls of the official feed', 'result');
  const malformedRecords = createCounter(
    'feed_malformed_records_total',
    'Records skipped, in each poll',
  );
  const unknownValues = createCounter(
    'feed_unknown_values_total',
    'Unknown field values in new and edited records',
    'field',
  );
  const geocodings = createCounter(
    'feed_geocodings_total',
    'Geocoding results',
    'location_type',
    'result',
  );
  const geocodedRatio = new Gauge({
    name: 'feed_geocoded_ratio',
    help: 'Share of the current records that have a position, as this node last saw it',
    registers,
  });
  geocodedRatio.set(NaN);
  for (const [name, column, help] of AGE_GAUGES) {
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        // The other metrics are most needed during a database outage.
        const state = await getFeedState(database).catch(() => null);
        this.set((clock.now() - (state?.[column]?.getTime() ?? NaN)) / SECOND_MS);
      },
    });
  }

  function logExamples(examples: readonly object[], message: string): void {
    if (examples.length === 0) return;
    logger.warn(
      { count: examples.length, examples: examples.slice(0, MAX_LOGGED_EXAMPLE_COUNT) },
      message,
    );
  }

  return {
    reportFailedPoll(error) {
      polls.inc({ result: 'failure' });
      logger.warn({ err: error }, 'feed poll failed');
    },
    reportPoll(response, changedRecords) {
      polls.inc({ result: 'success' });
      malformedRecords.inc(response.malformedRecords.length);
      logExamples(response.malformedRecords, 'malformed feed records skipped');
      const values = changedRecords.flatMap(findUnknownValues);
      for (const { field } of values) unknownValues.inc({ field });
      logExamples(values, 'unknown values in feed records');
      logger.info(
        { recordCount: response.records.length, changedCount: changedRecords.length },
        'feed polled',
      );
    },
    reportGeocoding(newLocations, currentLocations) {
      for (const { type, placement } of newLocations) {
        geocodings.inc({
          location_type: type,
          result: placement === null ? 'text_only' : 'geocoded',
        });
      }
      const recordCount = currentLocations.length;
      const ratio =
        currentLocations.filter(({ placement }) => placement !== null).length / recordCount;
      geocodedRatio.set(ratio);
      if (newLocations.length === 0) return;
      const fields = { recordCount, geocodedRatio: ratio };
      if (recordCount < MIN_RATIO_SAMPLE_SIZE || ratio >= LOW_GEOCODED_RATIO) {
        logger.info(fields, 'feed records geocoded');
      } else {
        logger.warn(fields, 'few feed records geocoded: run data:import, or check the feed format');
      }
    },
  };
}
