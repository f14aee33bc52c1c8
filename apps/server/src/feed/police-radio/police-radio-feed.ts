/** The `TrafficFeed` adapter for the Police Broadcasting Service (警廣即時路況). */
import { z } from 'zod';
import { fetchBody } from '../../http/fetch-body.ts';
import type { TrafficFeed } from '../traffic-feed.ts';
import { decodePoliceRadioResponse } from './decode-response.ts';

export const feedEnvironmentSchema = z.object({
  POLICE_FEED_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://rtr.pbs.gov.tw/NMP103_PbsWS/resources/roadData/opendata')
    .describe('The police radio feed. Connections from outside Taiwan often time out.'),
});

interface PoliceRadioFeedOptions {
  url: string;
  /** Covers the connection and the whole body. */
  timeoutMs?: number;
  /** After decompression. A real response has about 450 KB. */
  maxSizeBytes?: number;
}

export function createPoliceRadioFeed({
  url,
  timeoutMs = 30_000,
  maxSizeBytes = 10_000_000,
}: PoliceRadioFeedOptions): TrafficFeed {
  return {
    async fetchResponse() {
      const body = await fetchBody(url, 'POLICE_FEED_URL', { timeoutMs, maxSizeBytes });
      return decodePoliceRadioResponse(body);
    },
  };
}
