import {
  INCIDENTS_IN_BOX_PATH,
  snapshotSchema,
  SUBSCRIPTION_PATH,
} from '@traffic/core/api/realtime';
import {
  REPLY_TIMEOUT_MS,
  type RealtimeTransport,
} from '@traffic/core/realtime/realtime-transport';
import type { BaseServices } from '../../application/base-services';

export function createRealtimeTransport({
  httpClient,
  createWebSocket,
}: Pick<BaseServices, 'httpClient' | 'createWebSocket'>): RealtimeTransport {
  return {
    openSocket: () => createWebSocket(httpClient.getUrl(SUBSCRIPTION_PATH).replace(/^http/, 'ws')),
    fetchSnapshot(query, token) {
      const controller = new AbortController();
      const response = httpClient.requestJson(snapshotSchema, {
        path: INCIDENTS_IN_BOX_PATH,
        query,
        token,
        timeoutMs: REPLY_TIMEOUT_MS,
        signal: controller.signal,
      });
      return { response, abort: () => controller.abort() };
    },
  };
}
