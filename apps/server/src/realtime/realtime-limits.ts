import { z } from 'zod';

const MEBIBYTE = 1024 * 1024;

export const DEFAULT_REALTIME_LIMITS = {
  maxConnectionCount: 60_000,
  /** Above the 2,000 phones that a carrier NAT can put behind one address. */
  maxConnectionsPerAddress: 5000,
  maxMessageBytes: 4096,
  /** The period of the next three limits, and the deadline of the `subscribe` message. */
  windowMs: 10_000,
  maxMessagesPerWindow: 50,
  /** A 100-byte message can request every incident of Taiwan. */
  maxReplyBytesPerWindow: 16 * MEBIBYTE,
  /** An address gets this many reply bytes for each connection that it is allowed. */
  addressQuotaBytesPerConnection: 64 * 1024,
  maxBufferedBytesPerConnection: 8 * MEBIBYTE,
  maxBufferedBytesPerNode: 256 * MEBIBYTE,
  /** A node that has not read its database for this long is stale, and not ready. */
  maxDataAgeMs: 10_000,
};
export type RealtimeLimits = typeof DEFAULT_REALTIME_LIMITS;

const countSchema = z.coerce.number().int().positive();

export const realtimeEnvironmentSchema = z.object({
  MAX_CONNECTIONS: countSchema
    .default(DEFAULT_REALTIME_LIMITS.maxConnectionCount)
    .describe('WebSocket connections that a node accepts; keep it below the open file limit'),
  MAX_CONNECTIONS_PER_ADDRESS: countSchema
    .default(DEFAULT_REALTIME_LIMITS.maxConnectionsPerAddress)
    .describe('WebSocket connections that a node accepts from one IPv4 address or IPv6 /64'),
});

export function toRealtimeLimits(
  environment: z.infer<typeof realtimeEnvironmentSchema>,
): Partial<RealtimeLimits> {
  return {
    maxConnectionCount: environment.MAX_CONNECTIONS,
    maxConnectionsPerAddress: environment.MAX_CONNECTIONS_PER_ADDRESS,
  };
}
