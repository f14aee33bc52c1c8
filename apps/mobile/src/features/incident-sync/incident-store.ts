/** Turns the realtime client's cache into the state that the screens and the alert engine read. */
import type { Incident, LocatedIncident, TextOnlyIncident } from '@traffic/core/api/incident';
import type { BoundingBox } from '@traffic/core/geo/geometry';
import type { IncidentCache } from '@traffic/core/realtime/incident-cache';
import type { ConnectionState } from '@traffic/core/realtime/realtime-client';
import { MINUTE_MS, SECOND_MS, type Clock } from '@traffic/core/time/clock';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { BaseServices } from '../../application/base-services';
import { openReceivedDataStorage, type ReceivedData } from './received-data';

/** Times are on the server's clock, which is `serverClockOffsetMs` ahead of the device's. */
export interface IncidentSyncState extends Omit<ReceivedData, 'boxes' | 'incidents'> {
  incidents: LocatedIncident[];
  textOnlyIncidents: TextOnlyIncident[];
  connectionState: ConnectionState;
  /** At `lastDataAt`, the official data was more than 90 minutes old. */
  isFeedStale: boolean;
}

interface IncidentStore {
  store: StoreApi<IncidentSyncState>;
  serverClock: Clock;
  storedBoxes: BoundingBox[];
  receiveCache: (cache: IncidentCache) => void;
  /** Drops the incidents that have expired, and saves the data when that is due. */
  checkDeadlines: () => void;
}

const MAX_FEED_AGE_MS = 90 * MINUTE_MS;
/** A smaller change of the measured offset is network latency. */
const CLOCK_OFFSET_TOLERANCE_MS = 2 * SECOND_MS;
/** A save encodes every incident, so a larger cache is saved less often. */
const SAVE_INTERVAL_MS_PER_INCIDENT = 200;
const MAX_SAVE_INTERVAL_MS = MINUTE_MS;

export async function createIncidentStore({
  clock,
  storage,
}: Pick<BaseServices, 'clock' | 'storage'>): Promise<IncidentStore> {
  const { initialData, saveData } = await openReceivedDataStorage(storage);
  let data = initialData;
  let savedData = initialData;
  let savedAtMs = -Infinity;
  let previousCache: IncidentCache | null = null;
  let nextExpiryAt = Infinity;
  const serverClock: Clock = { now: () => clock.now() + data.serverClockOffsetMs };

  function deriveState(previous?: IncidentSyncState): IncidentSyncState {
    const { sectionSpeeds, lastDataAt, feedUpdatedAt, serverClockOffsetMs } = data;
    const nowMs = serverClock.now();
    const unexpired = data.incidents.filter(({ expiresAt }) => expiresAt > nowMs);
    nextExpiryAt = unexpired.reduce((time, { expiresAt }) => Math.min(time, expiresAt), Infinity);
    const located = unexpired.filter((incident) => incident.lat !== null);
    const textOnly = unexpired.filter((incident) => incident.lat === null);
    return {
      incidents: reuseIfEqual(previous?.incidents, located),
      textOnlyIncidents: reuseIfEqual(previous?.textOnlyIncidents, textOnly),
      connectionState: previous?.connectionState ?? 'connecting',
      isFeedStale: feedUpdatedAt !== null && (lastDataAt ?? 0) - feedUpdatedAt > MAX_FEED_AGE_MS,
      sectionSpeeds,
      lastDataAt,
      feedUpdatedAt,
      serverClockOffsetMs,
    };
  }

  const store = createStore(() => deriveState());

  function measureClockOffsetMs({ status }: IncidentCache): number {
    const offsetMs = status.sentAt - clock.now();
    const hasChanged =
      status !== previousCache?.status &&
      Math.abs(offsetMs - data.serverClockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS;
    return hasChanged ? offsetMs : data.serverClockOffsetMs;
  }

  return {
    store,
    serverClock,
    storedBoxes: initialData.boxes,
    receiveCache(cache) {
      const { boxes, incidentById, sectionSpeeds, status } = cache;
      const serverClockOffsetMs = measureClockOffsetMs(cache);
      const receivedAt = clock.now() + serverClockOffsetMs;
      const hasSameIncidents = incidentById === previousCache?.incidentById;
      data = {
        boxes,
        incidents: hasSameIncidents ? data.incidents : [...incidentById.values()],
        sectionSpeeds,
        lastDataAt: status.isStale ? (data.lastDataAt ?? receivedAt) : receivedAt,
        feedUpdatedAt: status.feedUpdatedAt,
        serverClockOffsetMs,
      };
      previousCache = cache;
      store.setState(deriveState);
    },
    checkDeadlines() {
      if (serverClock.now() >= nextExpiryAt) store.setState(deriveState);
      const saveIntervalMs =
        data.incidents === savedData.incidents
          ? MAX_SAVE_INTERVAL_MS
          : Math.min(
              MAX_SAVE_INTERVAL_MS,
              savedData.incidents.length * SAVE_INTERVAL_MS_PER_INCIDENT,
            );
      if (data === savedData || Math.abs(clock.now() - savedAtMs) < saveIntervalMs) return;
      savedData = data;
      savedAtMs = clock.now();
      saveData(data);
    },
  };
}

function reuseIfEqual<Item extends Incident>(previous: Item[] | undefined, next: Item[]): Item[] {
  return previous && shallow(previous, next) ? previous : next;
}
