/** A server with one straight two-way street that runs north. Positions are offsets along it. */
import { DATASET_PATH } from '@traffic/core/api/dataset';
import type { LocatedIncident } from '@traffic/core/api/incident';
import { movePosition, toLonLat } from '@traffic/core/geo/geometry';
import { encodeRoadTile, type RoadTileWay } from '@traffic/core/roads/road-tile-encoder';
import {
  buildSnapshot,
  createFakeSocket,
} from '../../../../packages/core/test/realtime/fake-socket';
import { buildIncident } from '../../../../packages/core/test/support/incident-factory';

export function getStreetPosition(offsetM: number) {
  return movePosition({ lat: 24.9, lon: 121.5 }, offsetM, 0);
}

const STREET: RoadTileWay = {
  osmWayId: 7,
  roadClass: 'secondary',
  isLink: false,
  isOneWay: false,
  isTunnel: false,
  isRoundabout: false,
  isScooterAllowed: true,
  name: { zh: '中山路', en: 'Zhongshan Road' },
  routeName: null,
  direction: null,
  coordinates: Array.from({ length: 60 }, (_, index) =>
    toLonLat(getStreetPosition(index * 250 - 500)),
  ),
  milepostsKm: null,
};

export function buildStreetIncident(offsetM: number, overrides: Partial<LocatedIncident> = {}) {
  const placement = { ...getStreetPosition(offsetM), heading: 0, osmWayId: STREET.osmWayId };
  return buildIncident({ id: `incident-${offsetM}`, ...placement, ...overrides });
}

export function createFakeServer(incidents: LocatedIncident[] = []) {
  function buildReply({ type }) {
    const snapshot = buildSnapshot({ status: { sentAt: Date.now() }, incidents });
    const replyTypes = { subscribe: 'snapshot', set_boxes: 'boxes_changed', ping: 'pong' };
    return { ...snapshot, removedIds: [], type: replyTypes[type] };
  }

  function createWebSocket() {
    const socket = createFakeSocket();
    const scheduleDelivery = (callback) =>
      setTimeout(() => server.isReachable && !socket.isClosed && callback());
    socket.send = (text) =>
      void scheduleDelivery(() => socket.emitMessage(buildReply(JSON.parse(text))));
    scheduleDelivery(() => socket.emitEvent('open'));
    return socket;
  }

  async function fetch(url: string, init: RequestInit) {
    if (!server.isReachable) throw new TypeError('Network request failed');
    const { datasetVersion } = server;
    if (url.endsWith(DATASET_PATH)) return { ok: true, json: async () => ({ datasetVersion }) };
    const [, version, x, y] = /road-tiles\/(\d+)\/(\d+)\/(\d+)/.exec(url)?.map(Number) ?? [];
    if (version !== datasetVersion) {
      return { ok: false, status: 404, json: async () => ({ code: 'not_found', message: url }) };
    }
    server.tileRequests.push({ url, headers: init.headers });
    const bytes = Uint8Array.from(encodeRoadTile({ x, y }, [STREET]));
    return { ok: true, arrayBuffer: async () => bytes.buffer };
  }

  const server = {
    isReachable: true,
    datasetVersion: 1,
    tileRequests: [],
    adapters: { fetch, createWebSocket },
  };
  return server;
}
