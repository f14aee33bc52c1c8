import { NO_SECTION_SPEEDS } from '../api/conditions.ts';
import { SYNCHRONIZED_CLOCK } from '../roads/receiver-clock.ts';
import { createTileCache, type TileCache } from '../roads/tile-cache.ts';
import type { RoadNetwork } from '../roads/turn-model.ts';
import type { Tracking } from '../roads/vehicle-track.ts';
import type { Settings } from '../settings/settings.ts';
import type { AlertEffect, AlertInputs } from './alert-events.ts';
import type { AlertView } from './alert-view.ts';
import type { AnnouncedLog } from './announced-log.ts';
import type { DrivingSession } from './driving-session.ts';
import type { LiveActivityUpdate } from './live-activity.ts';
import type { Speech } from './speech.ts';
import type { Surroundings } from './surroundings.ts';
import { updateWatchedItems, type WatchedItems } from './watched-items.ts';

/** The app reads `view`. The other fields are the engine's own. */
export interface AlertState extends Tracking {
  view: AlertView;
  inputs: AlertInputs;
  tiles: TileCache;
  watched: WatchedItems;
  surroundings: Surroundings | null;
  announcedLog: AnnouncedLog;
  speech: Speech;
  session: DrivingSession | null;
  /** The last update of a running Live Activity. */
  liveActivity: LiveActivityUpdate | null;
}

export interface AlertTransition {
  state: AlertState;
  effects: AlertEffect[];
}

export function createAlertState(settings: Settings, announcedLog: AnnouncedLog = []): AlertState {
  const inputs: AlertInputs = {
    settings,
    incidents: [],
    cameras: [],
    sections: [],
    sectionSpeeds: NO_SECTION_SPEEDS,
    routes: [],
    serverClockOffsetMs: 0,
    lastDataAt: null,
    areTimersRunning: true,
    audioLeadMs: 0,
  };
  return {
    view: {
      vehicle: null,
      currentRoad: null,
      isSlowFallback: false,
      activeIncidents: [],
      visibleIncidents: [],
      nearestIncidents: [],
      nextAlert: null,
      vehicleBox: null,
    },
    inputs,
    tiles: createTileCache(),
    track: null,
    receiverClock: SYNCHRONIZED_CLOCK,
    watched: updateWatchedItems(null, inputs, null, 0),
    surroundings: null,
    announcedLog,
    speech: { status: 'idle', utteranceId: 0, startedAt: 0 },
    session: null,
    liveActivity: null,
  };
}

export function getRoadNetwork({ tiles, inputs }: AlertState): RoadNetwork {
  return { graph: tiles.graph, vehicleType: inputs.settings.vehicleType };
}
