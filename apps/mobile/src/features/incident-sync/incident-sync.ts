/** Keeps the incidents around the vehicle and in the browsed viewport current. It needs no React. */
import type { BoundingBox } from '@traffic/core/geo/geometry';
import { createRealtimeClient } from '@traffic/core/realtime/realtime-client';
import type { Clock } from '@traffic/core/time/clock';
import type { StoreApi } from 'zustand';
import type { BaseServices } from '../../application/base-services';
import { createEventChannel, type EventSource } from '../../application/event-channel';
import { createIncidentStore, type IncidentSyncState } from './incident-store';
import { createRealtimeTransport } from './realtime-transport';

export interface IncidentSync {
  store: StoreApi<IncidentSyncState>;
  /** For ages and expiry. */
  serverClock: Clock;
  /** Only the grid cells that cover a box leave the device. */
  setVehicleBox: (box: BoundingBox | null) => void;
  setBrowsedBox: (box: BoundingBox | null) => void;
  setToken: (token: string | null) => void;
  rejectedTokens: EventSource<string>;
  /** The signed-in user's account may have changed on the server. */
  accountChanges: EventSource<void>;
}

export async function createIncidentSync(
  services: Pick<
    BaseServices,
    'clock' | 'storage' | 'httpClient' | 'createWebSocket' | 'device' | 'ticks' | 'addDisposer'
  >,
): Promise<IncidentSync> {
  const { clock, device, ticks, addDisposer } = services;
  const { store, serverClock, storedBoxes, ...incidentStore } = await createIncidentStore(services);
  const rejectedTokens = createEventChannel<string>();
  const accountChanges = createEventChannel<void>();
  const client = createRealtimeClient({
    transport: createRealtimeTransport(services),
    clock,
    getRandom: Math.random,
    onCache: incidentStore.receiveCache,
    onConnectionState: (connectionState) => store.setState({ connectionState }),
    onAccountChange: () => accountChanges.emit(),
    onTokenRejected: (token) => rejectedTokens.emit(token),
  });
  let vehicleBox: BoundingBox | null = null;
  let browsedBox: BoundingBox | null = null;

  function updateBoxes(): void {
    const visibleBox = device.getState().isForeground || vehicleBox === null ? browsedBox : null;
    const boxes = [vehicleBox, visibleBox].filter((box) => box !== null);
    // Until the first location fix, the previous launch's box keeps its incidents on the map.
    client.setBoxes(boxes.length > 0 ? boxes : storedBoxes.slice(0, 1));
  }

  updateBoxes();
  if (!device.getState().isOnline) client.setOnline(false);
  addDisposer(client.close);
  addDisposer(ticks.subscribe(client.checkDeadlines));
  addDisposer(ticks.subscribe(incidentStore.checkDeadlines));
  addDisposer(
    device.subscribe(({ isOnline }, previous) => {
      if (isOnline !== previous.isOnline) client.setOnline(isOnline);
      updateBoxes();
    }),
  );

  return {
    store,
    serverClock,
    setVehicleBox(box) {
      vehicleBox = box;
      updateBoxes();
    },
    setBrowsedBox(box) {
      browsedBox = box;
      updateBoxes();
    },
    setToken: client.setToken,
    rejectedTokens,
    accountChanges,
  };
}
