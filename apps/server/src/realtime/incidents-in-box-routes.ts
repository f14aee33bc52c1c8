import {
  INCIDENTS_IN_BOX_PATH,
  incidentsInBoxQuerySchema,
  snapshotSchema,
} from '@traffic/core/api/realtime';
import type { ViewerDirectory } from '../auth/viewer-directory.ts';
import type { HttpServer } from '../http/http-server.ts';
import type { AddressQuota } from './address-quota.ts';
import type { LiveData } from './live-data.ts';
import { encodeMessage } from './message-encoding.ts';
import { authenticateViewer } from './viewer-monitor.ts';

interface RouteDependencies {
  liveData: LiveData;
  viewerDirectory: ViewerDirectory;
  quota: AddressQuota;
}

export function registerIncidentsInBoxRoute(
  http: HttpServer,
  { liveData, viewerDirectory, quota }: RouteDependencies,
): void {
  const schema = {
    operationId: 'incidentsInBox',
    summary: 'List the active incidents in a box, without those of posters that the caller blocks',
    security: [{}, { bearerToken: [] }] as Record<string, string[]>[],
    querystring: incidentsInBoxQuerySchema,
    // For the OpenAPI document only: the handler returns JSON that is already serialized.
    response: { 200: snapshotSchema } as unknown,
  };
  http.get(INCIDENTS_IN_BOX_PATH, { schema }, async (request, reply) => {
    const { bbox: boxes, topics = [], resumeVersion, resumeBbox = boxes } = request.query;
    const address = http.getClientAddress(request.raw);
    const refusal = quota.findRefusal(address);
    if (refusal) throw refusal;
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    const viewer = token === undefined ? null : await authenticateViewer(viewerDirectory, token);
    const snapshot = liveData.listIncidentsInBox(
      { boxes, topics, blockedUserIds: viewer?.blockedUserIds ?? [] },
      resumeVersion === undefined ? undefined : { version: resumeVersion, boxes: resumeBbox },
    );
    const payload = Buffer.from(encodeMessage(snapshot));
    quota.consumeBytes(address, payload.length);
    reply.type('application/json; charset=utf-8');
    return payload;
  });
}
