/** The `TrafficFeed` adapter for the Police Broadcasting Service (警廣即時路況). */
import { z } from 'zod';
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
      // The publisher answers `Accept: application/json` with HTTP 406.
      const response = await fetch(url, {
        headers: { accept: '*/*' },
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok || response.body === null) {
        await response.body?.cancel();
        throw new Error(`POLICE_FEED_URL returned HTTP ${response.status}`);
      }
      const chunks: Uint8Array[] = [];
      let sizeBytes = 0;
      for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
        sizeBytes += chunk.length;
        if (sizeBytes > maxSizeBytes) {
          throw new Error(`POLICE_FEED_URL returned more than ${maxSizeBytes} bytes`);
        }
        chunks.push(chunk);
      }
      return decodePoliceRadioResponse(Buffer.concat(chunks));
    },
  };
}
