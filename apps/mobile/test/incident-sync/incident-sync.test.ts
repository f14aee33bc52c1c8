import { TAIWAN_BOX } from '@traffic/core/geo/geometry';
import { encodeIncident } from '@traffic/core/realtime/incident-encoding';
import { HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';
import { createStore } from 'zustand';
import {
  buildSnapshot,
  createFakeSocket,
} from '../../../../packages/core/test/realtime/fake-socket';
import { buildIncident } from '../../../../packages/core/test/support/incident-factory';
import { createHttpClient } from '../../src/api/http-client';
import { createEventChannel } from '../../src/application/event-channel';
import { createIncidentSync } from '../../src/features/incident-sync/incident-sync';
import { createMemoryStorage } from '../support/memory-storage';

const VEHICLE_BOX = { west: 121.45, south: 24.95, east: 121.6, north: 25.1 };
const SERVER_TIME_MS = Date.UTC(2026, 2, 2);
const status = { sentAt: SERVER_TIME_MS };

/** The device's clock is five hours fast. */
async function launchSync(storage = createMemoryStorage()) {
  let timeMs = SERVER_TIME_MS + 5 * HOUR_MS;
  const socket = createFakeSocket();
  const ticks = createEventChannel<number>();
  const device = createStore(() => ({ isOnline: true, isForeground: true }));
  const fetch = jest.fn().mockRejectedValue(new Error('No network'));
  const createWebSocket = jest.fn(() => socket);
  const sync = await createIncidentSync({
    clock: { now: () => timeMs },
    httpClient: createHttpClient({ serverUrl: 'https://traffic.example', fetch }),
    addDisposer: () => {},
    storage,
    createWebSocket,
    device,
    ticks,
  });
  sync.setToken(null);
  const advanceTime = (durationMs) => ticks.emit((timeMs += durationMs));
  return { ...sync, socket, device, storage, fetch, createWebSocket, advanceTime };
}

test("expires incidents by the server's clock", async () => {
  const { store, socket, serverClock, createWebSocket, advanceTime } = await launchSync();
  const located = buildIncident({ expiresAt: SERVER_TIME_MS + 5000 });
  const textOnly = buildIncident({ id: 'text-only', lat: null, lon: null });
  socket.acceptSubscription({ status, incidents: [located, textOnly] });
  expect(createWebSocket).toHaveBeenCalledWith('wss://traffic.example/v1/subscription');
  expect(serverClock.now()).toBe(SERVER_TIME_MS);
  const { incidents, textOnlyIncidents } = store.getState();
  expect([incidents, textOnlyIncidents]).toMatchObject([[located], [{ id: 'text-only' }]]);

  advanceTime(5000);
  expect(store.getState().incidents).toEqual([]);
  expect(store.getState().textOnlyIncidents).toBe(textOnlyIncidents);
  socket.emitMessage({ type: 'changes', version: 2, incidents: [], removedIds: ['text-only'] });
  expect(serverClock.now()).toBe(SERVER_TIME_MS + 5000);
});

test.each([
  [90, false],
  [91, true],
])('official data that is %i minutes old is stale: %s', async (ageMinutes, expected) => {
  const { store, socket } = await launchSync();
  const feedUpdatedAt = SERVER_TIME_MS - ageMinutes * MINUTE_MS;
  socket.acceptSubscription({ status: { ...status, feedUpdatedAt } });
  expect(store.getState().isFeedStale).toBe(expected);
});

test.each([
  [true, [VEHICLE_BOX, TAIWAN_BOX]],
  [false, [VEHICLE_BOX]],
])("keeps the vehicle's box while browsing, with isForeground %s", async (isForeground, boxes) => {
  const { socket, device, setVehicleBox, setBrowsedBox } = await launchSync();
  setVehicleBox(VEHICLE_BOX);
  setBrowsedBox(TAIWAN_BOX);
  device.setState({ isForeground });
  socket.emitEvent('open');
  expect(socket.sentMessages).toMatchObject([{ boxes }]);
});

test("relaunches offline with the stored incidents, the vehicle's first", async () => {
  const first = await launchSync();
  first.setVehicleBox(VEHICLE_BOX);
  const path = [
    [121.5, 25],
    [121.512345, 24.987654],
  ];
  const near = buildIncident({ extent: { path, lengthM: 1850, osmWayIds: [1] } });
  const distant = Array.from({ length: 5000 }, (_value, index) =>
    buildIncident({ id: `distant-${index}`, lat: 23, updatedAt: 1 }),
  );
  first.socket.acceptSubscription({
    status,
    incidents: [...distant, encodeIncident(near)],
  });
  first.advanceTime(1000);

  const { store, device, serverClock } = await launchSync(first.storage);
  device.setState({ isOnline: false });
  const { incidents, connectionState, lastDataAt } = store.getState();
  expect([incidents[0], connectionState]).toEqual([near, 'offline']);
  expect(incidents.length).toBeGreaterThan(1000);
  expect(Buffer.byteLength(first.storage.values.get('incident-cache'))).toBeLessThan(1_000_000);
  expect([lastDataAt, serverClock.now()]).toEqual([SERVER_TIME_MS, SERVER_TIME_MS]);
});

test('falls back to the HTTP query', async () => {
  const { store, socket, fetch, setVehicleBox, advanceTime } = await launchSync();
  const incidents = [buildIncident()];
  fetch.mockResolvedValue({ ok: true, json: async () => buildSnapshot({ status, incidents }) });
  setVehicleBox(VEHICLE_BOX);
  socket.emitEvent('error');
  advanceTime(2000);
  await new Promise((resolve) => store.subscribe(resolve));
  expect(fetch.mock.calls[0][0]).toContain('/v1/incidents?bbox=121.45%2C24.95%2C121.6%2C25.1');
  expect(store.getState()).toMatchObject({ connectionState: 'polling', incidents });
});
