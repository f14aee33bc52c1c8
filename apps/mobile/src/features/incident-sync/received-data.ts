/** The last data received from the server, and its stored copy for a launch without a network. */
import { NO_SECTION_SPEEDS, sectionSpeedsSchema } from '@traffic/core/api/conditions';
import type { Incident } from '@traffic/core/api/incident';
import {
  boxesSchema,
  encodedIncidentSchema,
  type EncodedIncident,
} from '@traffic/core/api/realtime';
import { decodeIncident, encodeIncident } from '@traffic/core/realtime/incident-encoding';
import { getIncidentFootprint, isFootprintInBox } from '@traffic/core/realtime/incident-footprint';
import { z } from 'zod';
import { createPersistedStore } from '../../application/persisted-store';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';

const storedDataSchema = z.object({
  boxes: boxesSchema,
  incidents: z.array(encodedIncidentSchema),
  sectionSpeeds: sectionSpeedsSchema,
  lastDataAt: z.number().nullable(),
  feedUpdatedAt: z.number().nullable(),
  serverClockOffsetMs: z.number(),
});

export interface ReceivedData extends Omit<z.infer<typeof storedDataSchema>, 'incidents'> {
  incidents: Incident[];
}

interface ReceivedDataStorage {
  initialData: ReceivedData;
  saveData: (data: ReceivedData) => void;
}

/** Android cannot read a stored value above 2 MB, and a launch parses the whole value. */
const MAX_STORED_CHARACTER_COUNT = 600_000;

/** Prefers the incidents of the first box, which is the vehicle's, and then the newest. */
function selectIncidentsToStore({ incidents, boxes: [firstBox] }: ReceivedData): EncodedIncident[] {
  const getPriority = (incident: Incident): number =>
    firstBox && incident.lat !== null && isFootprintInBox(getIncidentFootprint(incident), firstBox)
      ? 1
      : 0;
  const rankedIncidents = incidents
    .map((incident) => ({ incident, priority: getPriority(incident) }))
    .sort(
      (first, second) =>
        second.priority - first.priority || second.incident.updatedAt - first.incident.updatedAt,
    );
  const selectedIncidents: EncodedIncident[] = [];
  let characterCount = 0;
  for (const { incident } of rankedIncidents) {
    const encodedIncident = encodeIncident(incident);
    characterCount += JSON.stringify(encodedIncident).length;
    if (characterCount > MAX_STORED_CHARACTER_COUNT) break;
    selectedIncidents.push(encodedIncident);
  }
  return selectedIncidents;
}

export async function openReceivedDataStorage(
  storage: KeyValueStorage,
): Promise<ReceivedDataStorage> {
  const store = await createPersistedStore({
    storage,
    key: 'incident-cache',
    version: 1,
    schema: storedDataSchema,
    initialState: {
      boxes: [],
      incidents: [],
      sectionSpeeds: NO_SECTION_SPEEDS,
      lastDataAt: null,
      feedUpdatedAt: null,
      serverClockOffsetMs: 0,
    },
  });
  const storedData = store.getState();
  return {
    initialData: { ...storedData, incidents: storedData.incidents.map(decodeIncident) },
    saveData: (data) => store.setState({ ...data, incidents: selectIncidentsToStore(data) }),
  };
}
