/**
 * Accepts WebSocket connections and enforces their limits. The upgrade bypasses Fastify's router,
 * whose request, reply and logger would otherwise stay in memory for as long as the connection.
 */
import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { ApiError } from '@traffic/core/api/errors';
import { IDLE_TIMEOUT_MS, SUBSCRIPTION_PATH } from '@traffic/core/api/realtime';
import { WebSocketServer, type WebSocket } from 'ws';
import { toApiError } from '../http/error-handler.ts';
import type { ServerContext } from '../server-context.ts';
import type { AddressQuota } from './address-quota.ts';
import type { MessageSender } from './message-sender.ts';
import type { RealtimeLimits } from './realtime-limits.ts';
import type { RealtimeMetrics } from './realtime-metrics.ts';
import type { Connection, SubscriptionService } from './subscription-service.ts';

interface WebSocketDependencies {
  service: SubscriptionService;
  sender: MessageSender;
  quota: AddressQuota;
  limits: RealtimeLimits;
  metrics: RealtimeMetrics;
}

/** Charged to the address's quota, which thereby limits the rate of handshakes too. */
const HANDSHAKE_COST_BYTES = 32 * 1024;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2000;
const SERVICE_RESTART_CLOSE_CODE = 1012;
const REFUSAL_BY_STATUS = {
  400: { reason: 'protocol_error', header: 'Sec-WebSocket-Version: 13' },
  429: { reason: 'connection_limit', header: 'Retry-After: 10' },
  503: { reason: 'connection_limit', header: 'Retry-After: 10' },
};

export function registerWebSocketServer(
  { http, logger }: ServerContext,
  { service, sender, quota, limits, metrics }: WebSocketDependencies,
): void {
  const serverOptions = {
    noServer: true,
    clientTracking: false,
    path: SUBSCRIPTION_PATH,
    maxPayload: limits.maxMessageBytes,
    closeTimeout: CLOSE_HANDSHAKE_TIMEOUT_MS,
  };
  const server = new WebSocketServer(serverOptions);
  const connections = new Set<Connection>();
  const connectionCountByAddress = new Map<string, number>();

  function countConnection(address: string, increment: 1 | -1): void {
    const connectionCount = (connectionCountByAddress.get(address) ?? 0) + increment;
    if (connectionCount > 0) connectionCountByAddress.set(address, connectionCount);
    else connectionCountByAddress.delete(address);
    metrics.connections.set(connections.size);
  }

  /** Counts a frame, and returns whether the connection is still open and within its limits. */
  function admitFrame(connection: Connection): boolean {
    connection.messageCount++;
    if (
      connection.messageCount > limits.maxMessagesPerWindow ||
      connection.replyByteCount > limits.maxReplyBytesPerWindow
    ) {
      const windowS = Math.ceil(limits.windowMs / 1000);
      const message = `More than ${limits.maxMessagesPerWindow} messages or ${limits.maxReplyBytesPerWindow} reply bytes in ${windowS} s`;
      sender.closeWithError(connection.socket, new ApiError('rate_limited', message, windowS));
    }
    return connection.socket.readyState === connection.socket.OPEN;
  }

  function acceptConnection(socket: WebSocket, address: string): void {
    const connection: Connection = {
      socket,
      address,
      hasSentSubscribe: false,
      messageCount: 0,
      replyByteCount: 0,
      idleWindowCount: 0,
    };
    quota.consumeBytes(address, HANDSHAKE_COST_BYTES);
    connections.add(connection);
    countConnection(address, 1);
    socket.on('message', (data: Buffer) => {
      if (!admitFrame(connection)) return;
      service.handleMessage(connection, data.toString()).catch((error: unknown) => {
        if (!(error instanceof ApiError)) logger.error({ err: error }, 'subscription failed');
        sender.closeWithError(socket, toApiError(error));
      });
    });
    socket.on('ping', () => admitFrame(connection));
    socket.on('error', countProtocolError);
    socket.on('close', () => {
      connections.delete(connection);
      countConnection(address, -1);
      service.handleClose(socket);
    });
  }

  /** `ws` itself closes a connection after an oversized or malformed frame. */
  function countProtocolError(): void {
    metrics.disconnections.inc({ reason: 'protocol_error' });
  }

  function refuseUpgrade(stream: Duplex, status: keyof typeof REFUSAL_BY_STATUS): void {
    const { reason, header } = REFUSAL_BY_STATUS[status];
    metrics.disconnections.inc({ reason });
    stream.on('error', () => stream.destroy());
    const headers = `Connection: close\r\nContent-Length: 0\r\n${header}`;
    stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n`, () =>
      stream.destroy(),
    );
  }

  function startNextWindow(): void {
    quota.startNextWindow();
    for (const connection of connections) {
      const isActive = connection.hasSentSubscribe && connection.messageCount > 0;
      connection.idleWindowCount = isActive ? 0 : connection.idleWindowCount + 1;
      connection.messageCount = 0;
      connection.replyByteCount = 0;
      const timeoutMs = connection.hasSentSubscribe ? IDLE_TIMEOUT_MS : limits.windowMs;
      if (connection.idleWindowCount * limits.windowMs <= timeoutMs) continue;
      metrics.disconnections.inc({ reason: 'idle_timeout' });
      connection.socket.terminate();
    }
  }

  // The default refusals of `ws` are `text/html` without a charset.
  server.on('wsClientError', (_error, stream) => refuseUpgrade(stream, 400));
  http.server.on('upgrade', (request, stream, head) => {
    if (server.shouldHandle(request) !== true) return refuseUpgrade(stream, 400);
    const address = http.getClientAddress(request);
    if (connections.size >= limits.maxConnectionCount) return refuseUpgrade(stream, 503);
    const connectionCount = connectionCountByAddress.get(address) ?? 0;
    if (connectionCount >= limits.maxConnectionsPerAddress || quota.findRefusal(address)) {
      return refuseUpgrade(stream, 429);
    }
    server.handleUpgrade(request, stream, head, (socket) => acceptConnection(socket, address));
  });

  const windowTimer = setInterval(startNextWindow, limits.windowMs).unref();
  http.addHook('preClose', (done) => {
    clearInterval(windowTimer);
    server.close();
    for (const { socket } of connections) socket.close(SERVICE_RESTART_CLOSE_CODE);
    done();
  });
}
