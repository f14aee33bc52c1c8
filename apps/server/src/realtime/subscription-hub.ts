/**
 * Fans changes out to subscribers. Clients snap their boxes to a grid, so many have the same view.
 * They form a group, for which a batch of changes is filtered once. Groups with the same result
 * share one payload.
 */
import { formatBoxes, type Topic } from '@traffic/core/api/realtime';
import type { WebSocket } from 'ws';
import type { IncidentChange } from '../incidents/active-incidents.ts';
import { createGridIndex } from '../incidents/grid-index.ts';
import {
  countChanges,
  filterChanges,
  getDifferenceKey,
  listViewAreas,
  type IncidentView,
} from './incident-view.ts';
import { encodeMessage, type OutgoingMessage } from './message-encoding.ts';
import type { MessageSender } from './message-sender.ts';
import type { RealtimeMetrics } from './realtime-metrics.ts';

export interface SubscriptionHub {
  getSubscriberCount(): number;
  /** Returns undefined for a socket that has not subscribed. */
  getView(socket: WebSocket): IncidentView | undefined;
  setView(socket: WebSocket, view: IncidentView): void;
  removeSubscriber(socket: WebSocket): void;
  publishChanges(version: number, changes: readonly IncidentChange[]): void;
  /** Sends to the subscribers of `topic`, or to all without one. */
  broadcastMessage(message: OutgoingMessage, topic?: Topic): void;
}

interface SubscriberGroup {
  key: string;
  view: IncidentView;
  subscriberCount: number;
  /** Set only during `publishChanges`. */
  payload: Buffer | null;
}

/** Coarse, because a view of all Taiwan is entered in every cell. */
const CELLS_PER_DEGREE = 8;

export function createSubscriptionHub(
  sender: MessageSender,
  metrics: RealtimeMetrics,
): SubscriptionHub {
  const groupByKey = new Map<string, SubscriberGroup>();
  const groupIndex = createGridIndex<SubscriberGroup>(CELLS_PER_DEGREE);
  const groupBySocket = new Map<WebSocket, SubscriberGroup>();

  function leaveGroup(socket: WebSocket): void {
    const group = groupBySocket.get(socket);
    if (group === undefined || --group.subscriberCount > 0) return;
    groupByKey.delete(group.key);
    groupIndex.removeItem(group, listViewAreas(group.view));
  }

  function createGroup(key: string, view: IncidentView): SubscriberGroup {
    const group = { key, view, subscriberCount: 0, payload: null };
    groupByKey.set(key, group);
    groupIndex.addItem(group, listViewAreas(view));
    return group;
  }

  return {
    getSubscriberCount: () => groupBySocket.size,
    getView: (socket) => groupBySocket.get(socket)?.view,
    setView(socket, view) {
      leaveGroup(socket);
      const key = [formatBoxes(view.boxes), view.topics, view.blockedUserIds].join('|');
      const group = groupByKey.get(key) ?? createGroup(key, view);
      group.subscriberCount++;
      groupBySocket.set(socket, group);
    },
    removeSubscriber(socket) {
      leaveGroup(socket);
      groupBySocket.delete(socket);
    },
    publishChanges(version, changes) {
      const areas = changes
        .flatMap(({ previous, current }) => [previous, current])
        .filter((incident) => incident !== undefined)
        .map(({ footprint }) => footprint);
      const groups = groupIndex.findCandidates(areas);
      const payloadByKey = new Map<string, Buffer>();
      let deliveryCount = 0;
      for (const group of groups) {
        const difference = filterChanges(changes, group.view);
        if (countChanges(difference) === 0) continue;
        const key = getDifferenceKey(difference);
        group.payload =
          payloadByKey.get(key) ??
          Buffer.from(encodeMessage({ type: 'changes', version, ...difference }));
        payloadByKey.set(key, group.payload);
        deliveryCount += countChanges(difference) * group.subscriberCount;
      }
      // Writes take less CPU in the order of subscription than in the order of groups.
      groupBySocket.forEach(({ payload }, socket) => {
        if (payload !== null) sender.sendPayload(socket, payload);
      });
      for (const group of groups) group.payload = null;
      metrics.deliveries.inc(deliveryCount);
    },
    broadcastMessage(message, topic) {
      const payload = Buffer.from(encodeMessage(message));
      for (const [socket, { view }] of groupBySocket) {
        if (topic === undefined || view.topics.includes(topic)) sender.sendPayload(socket, payload);
      }
    },
  };
}
