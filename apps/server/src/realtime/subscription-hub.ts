/**
 * Fans changes out to subscribers. Clients snap their boxes to a grid, so many have the same view.
 * They form a group, for which a batch of changes is filtered and encoded once, as one message.
 */
import { formatBoxes, type Topic } from '@traffic/core/api/realtime';
import type { WebSocket } from 'ws';
import type { IncidentChange } from '../incidents/active-incidents.ts';
import { createGridIndex } from '../incidents/grid-index.ts';
import { countChanges, filterChanges, listViewAreas, type IncidentView } from './incident-view.ts';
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
  sockets: Set<WebSocket>;
}

/** Coarse, because a view of all Taiwan is entered in every cell. */
const CELLS_PER_DEGREE = 4;

export function createSubscriptionHub(
  sender: MessageSender,
  metrics: RealtimeMetrics,
): SubscriptionHub {
  const groupByKey = new Map<string, SubscriberGroup>();
  const groupIndex = createGridIndex<SubscriberGroup>(CELLS_PER_DEGREE);
  const groupBySocket = new Map<WebSocket, SubscriberGroup>();

  function removeSubscriber(socket: WebSocket): void {
    const group = groupBySocket.get(socket);
    groupBySocket.delete(socket);
    group?.sockets.delete(socket);
    if (group?.sockets.size !== 0) return;
    groupByKey.delete(group.key);
    groupIndex.removeItem(group, listViewAreas(group.view));
  }

  function createGroup(key: string, view: IncidentView): SubscriberGroup {
    const group = { key, view, sockets: new Set<WebSocket>() };
    groupByKey.set(key, group);
    groupIndex.addItem(group, listViewAreas(view));
    return group;
  }

  return {
    getSubscriberCount: () => groupBySocket.size,
    getView: (socket) => groupBySocket.get(socket)?.view,
    setView(socket, view) {
      removeSubscriber(socket);
      const key = [formatBoxes(view.boxes), view.topics, view.blockedUserIds].join('|');
      const group = groupByKey.get(key) ?? createGroup(key, view);
      group.sockets.add(socket);
      groupBySocket.set(socket, group);
    },
    removeSubscriber,
    publishChanges(version, changes) {
      let deliveryCount = 0;
      const areas = changes
        .flatMap(({ previous, current }) => [previous, current])
        .filter((incident) => incident !== undefined)
        .map(({ footprint }) => footprint);
      for (const { view, sockets } of groupIndex.findCandidates(areas)) {
        const difference = filterChanges(changes, view);
        if (countChanges(difference) === 0) continue;
        const payload = encodeMessage({ type: 'changes', version, ...difference });
        for (const socket of sockets) sender.sendPayload(socket, payload);
        deliveryCount += countChanges(difference) * sockets.size;
      }
      metrics.deliveries.inc(deliveryCount);
    },
    broadcastMessage(message, topic) {
      const payload = encodeMessage(message);
      for (const [socket, { view }] of groupBySocket) {
        if (topic === undefined || view.topics.includes(topic)) sender.sendPayload(socket, payload);
      }
    },
  };
}
