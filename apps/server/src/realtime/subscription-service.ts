/** The server's side of the subscription protocol. */
import { ApiError } from '@traffic/core/api/errors';
import {
  clientMessageSchema,
  PROTOCOL_VERSION,
  protocolVersionSchema,
  type ClientMessage,
  type SubscribeMessage,
} from '@traffic/core/api/realtime';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { Viewer } from '../auth/viewer-directory.ts';
import type { AddressQuota } from './address-quota.ts';
import { countChanges } from './incident-view.ts';
import type { LiveData } from './live-data.ts';
import { encodeMessage, type OutgoingMessage } from './message-encoding.ts';
import type { MessageSender } from './message-sender.ts';
import type { SubscriptionHub } from './subscription-hub.ts';
import type { ViewerHandler, ViewerMonitor } from './viewer-monitor.ts';

export interface Connection {
  socket: WebSocket;
  address: string;
  hasSentSubscribe: boolean;
  /** The counters of the current rate window. */
  messageCount: number;
  replyByteCount: number;
  idleWindowCount: number;
}

export interface SubscriptionService {
  /** Rejects with the error that must close the connection. */
  handleMessage(connection: Connection, text: string): Promise<void>;
  handleClose(socket: WebSocket): void;
  applyViewer: ViewerHandler;
}

interface SubscriptionDependencies {
  hub: SubscriptionHub;
  liveData: LiveData;
  quota: AddressQuota;
  sender: MessageSender;
  viewers: ViewerMonitor;
}

const compiledMessageSchema = z.compile(clientMessageSchema, { strict: true });

function parseClientMessage(text: string): ClientMessage {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ApiError('invalid_request', 'The message is not valid JSON');
  }
  const result = compiledMessageSchema.safeParse(json);
  if (result.success) return result.data;
  const version = protocolVersionSchema.safeParse(json).data?.protocolVersion ?? PROTOCOL_VERSION;
  if (version !== PROTOCOL_VERSION) {
    throw new ApiError('upgrade_required', `protocolVersion must be ${PROTOCOL_VERSION}`);
  }
  throw new ApiError(
    'invalid_request',
    z.prettifyError({ issues: result.error.issues.slice(0, 3) }),
  );
}

export function createSubscriptionService({
  hub,
  liveData,
  quota,
  sender,
  viewers,
}: SubscriptionDependencies): SubscriptionService {
  function sendReply(connection: Connection, message: OutgoingMessage): void {
    const payload = encodeMessage(message);
    const byteCount = Buffer.byteLength(payload);
    connection.replyByteCount += byteCount;
    quota.consumeBytes(connection.address, byteCount);
    sender.sendPayload(connection.socket, payload);
  }

  async function startSubscription(connection: Connection, message: SubscribeMessage) {
    const { token, boxes, topics, resume } = message;
    if (connection.hasSentSubscribe) {
      throw new ApiError('invalid_request', 'A connection takes one subscribe message');
    }
    connection.hasSentSubscribe = true;
    const sendSnapshot = (viewer?: Viewer): void => {
      const view = { boxes, topics, blockedUserIds: viewer?.blockedUserIds ?? [] };
      hub.setView(connection.socket, view);
      sendReply(connection, { type: 'snapshot', ...liveData.listIncidentsInBox(view, resume) });
    };
    if (token === undefined) sendSnapshot();
    else await viewers.addSocket(connection.socket, token, sendSnapshot);
  }

  return {
    async handleMessage(connection, text) {
      const message = parseClientMessage(text);
      // Pings are exempt, so that one client cannot disconnect the others behind its NAT.
      const refusal = message.type !== 'ping' && quota.findRefusal(connection.address);
      if (refusal) throw refusal;
      if (message.type === 'subscribe') return startSubscription(connection, message);
      const view = hub.getView(connection.socket);
      if (view === undefined) {
        throw new ApiError('invalid_request', `${message.type} is valid only after the snapshot`);
      }
      if (message.type === 'ping') {
        return sendReply(connection, { type: 'pong', status: liveData.getStatus() });
      }
      const nextView = { ...view, boxes: message.boxes };
      hub.setView(connection.socket, nextView);
      sendReply(connection, { type: 'boxes_changed', ...liveData.getViewChanges(view, nextView) });
    },
    handleClose(socket) {
      hub.removeSubscriber(socket);
      viewers.removeSocket(socket);
      sender.releaseSocket(socket);
    },
    applyViewer(socket, viewer, isNotified) {
      if (viewer === undefined) {
        const error = new ApiError('unauthenticated', 'The authentication session has ended');
        return sender.closeWithError(socket, error);
      }
      if (isNotified) sender.sendPayload(socket, encodeMessage({ type: 'account_changed' }));
      const { blockedUserIds } = viewer;
      const view = hub.getView(socket);
      if (view === undefined || view.blockedUserIds.join() === blockedUserIds.join()) return;
      const nextView = { ...view, blockedUserIds };
      hub.setView(socket, nextView);
      const changes = liveData.getViewChanges(view, nextView);
      if (countChanges(changes) === 0) return;
      sender.sendPayload(socket, encodeMessage({ type: 'changes', ...changes }));
    },
  };
}
