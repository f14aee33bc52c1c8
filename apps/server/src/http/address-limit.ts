/** Identifies a client by its network address, and limits the request rate of each address. */
import type { IncomingMessage } from 'node:http';
import proxyAddress from '@fastify/proxy-addr';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { ApiError } from '@traffic/core/api/errors';
import { MINUTE_MS } from '@traffic/core/time/clock';
import type { FastifyInstance } from 'fastify';
import type { HttpOptions } from './http-options.ts';

declare module 'fastify' {
  interface FastifyInstance {
    /** The client's IPv4 address or IPv6 /64, behind any trusted proxies. Never log it. */
    getClientAddress(request: IncomingMessage): string;
  }
}

const MAX_TRACKED_ADDRESS_COUNT = 50_000;

export async function registerAddressLimit(
  http: FastifyInstance,
  options: HttpOptions,
): Promise<void> {
  const isTrustedProxy = proxyAddress.compile(options.trustedProxies);
  http.decorate('getClientAddress', (request: IncomingMessage) =>
    // A socket that is already closed has no address.
    request.socket.remoteAddress ? normalizeIP(proxyAddress(request, isTrustedProxy)) : '',
  );

  await http.register(rateLimit, {
    global: false,
    max: options.maxRequestsPerAddressPerMinute,
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_ADDRESS_COUNT,
    keyGenerator: (request) => http.getClientAddress(request.raw),
  });
  // One hook covers unknown paths too, and adds no per-client header to responses that a CDN caches.
  const countRequest = http.createRateLimit();
  http.addHook('onRequest', async (request) => {
    const limit = await countRequest(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    const message = `More than ${limit.max} requests per minute from this address`;
    throw new ApiError('rate_limited', message, limit.ttlInSeconds);
  });
}
