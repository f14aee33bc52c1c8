/** The last data received from the server, and its stored copy for a launch without a network. */
import { NO_SECTION_SPEEDS, sectionSpeedsSchema } from '@traffic/core/api/conditions';
import { incidentSchema, type Incident } from '@traffic/core/api/incident';
import { boxesSchema } from '@traffic/core/api/realtime';
import { getIncidentFootprint, isFootprintInBox } from '@traffic/core/realtime/incident-footprint';
import { z } from 'zod';
import { createPersistedStore } from '../../application/persisted-store';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';

const receivedDataSchema = z.object({
  boxes: boxesSchema,
  incidents: z.array(incidentSchema),
  sectionSpeeds: sectionSpeedsSchema,
  lastDataAt: z.number().nullable(),
  feedUpdatedAt: z.number().nullable(),
  serverClockOffsetMs: z.number(),
});
export type ReceivedData = z.infer<typeof receivedDataSchema>;

interface ReceivedDataStorage {
  initialData: ReceivedData;
  saveData: (data: ReceivedData) => void;
}

/** Android cannot read a stored value above 2 MB, and a launch parses the whole value. */
const MAX_STORED_INCIDENT_COUNT = 600;

/** Prefers the incidents of the first box, which is the vehicle's, and then the newest. */
function selectIncidentsToStore({ incidents, boxes: [firstBox] }: ReceivedData): Incident[] {
  if (incidents.length <= MAX_STORED_INCIDENT_COUNT) return incidents;
  const getPriority = (incident: Incident): number =>
    firstBox && incident.lat !== null && isFootprintInBox(getIncidentFootprint(incident), firstBox)
      ? 1
      : 0;
  return incidents
    .map((incident) => ({ incident, priority: getPriority(incident) }))
    .sort(
      (first, second) =>
        second.priority - first.priority || second.incident.updatedAt - first.incident.updatedAt,
    )
    .slice(0, MAX_STORED_INCIDENT_COUNT)
    .map(({ incident }) => incident);
}

export async function openReceivedDataStorage(
  storage: KeyValueStorage,
): Promise<ReceivedDataStorage> {
  const store = await createPersistedStore({
    storage,
    key: 'incident-cache',
    version: 1,
    schema: receivedDataSchema,
    initialState: {
      boxes: [],
      incidents: [],
      sectionSpeeds: NO_SECTION_SPEEDS,
      lastDataAt: null,
      feedUpdatedAt: null,
      serverClockOffsetMs: 0,
    },
  });
  return {
    initialData: store.getState(),
    saveData: (data) => store.setState({ ...data, incidents: selectIncidentsToStore(data) }),
  };
}
