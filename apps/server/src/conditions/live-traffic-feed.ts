/** The adapter for the Freeway Bureau's LiveTraffic.xml. */
import { DateTime } from 'luxon';
import { z } from 'zod';
import { fetchBody, type FetchLimits } from '../http/fetch-body.ts';
import { parseXmlRecords } from '../reference-data/sources/xml-records.ts';
import type { SectionSpeedFeed, SectionSpeedReading } from './section-speed-feed.ts';

/** A real response has about 250 KB. */
const DEFAULT_LIMITS: FetchLimits = { timeoutMs: 15_000, maxSizeBytes: 5_000_000 };
const MAX_SPEED_KMH = 150;

export const conditionsEnvironmentSchema = z.object({
  FREEWAY_SPEEDS_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://tisvcloud.freeway.gov.tw/history/motc20/LiveTraffic.xml')
    .describe("The Freeway Bureau's section speeds, or a mirror of them"),
});

const recordSchema = z.object({
  SectionID: z.string(),
  // The publisher writes 0 or a negative code for a section without a measurement.
  TravelSpeed: z.coerce.number().positive().max(MAX_SPEED_KMH),
  DataCollectTime: z
    .string()
    .transform((text) => DateTime.fromISO(text, { zone: 'Asia/Taipei' }).toMillis())
    .pipe(z.number()),
});

function parseLiveTraffic(text: string): SectionSpeedReading[] {
  return parseXmlRecords(text, 'LiveTrafficList.LiveTraffics.LiveTraffic')
    .flatMap((record) => recordSchema.safeParse(record).data ?? [])
    .map((record) => ({
      sectionId: record.SectionID,
      speedKmh: record.TravelSpeed,
      measuredAt: record.DataCollectTime,
    }));
}

export function createLiveTrafficFeed(url: string, limits = DEFAULT_LIMITS): SectionSpeedFeed {
  return {
    async fetchReadings() {
      return parseLiveTraffic((await fetchBody(url, 'FREEWAY_SPEEDS_URL', limits)).toString());
    },
  };
}
