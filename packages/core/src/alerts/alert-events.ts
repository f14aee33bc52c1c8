/** The inputs and outputs of `reduceAlertState`. */
import type { RoadSection, RouteOverview, SectionSpeeds, SpeedCamera } from '../api/conditions.ts';
import type { LocatedIncident } from '../api/incident.ts';
import type { LocationFix } from '../roads/location-fix.ts';
import type { RoadTile } from '../roads/road-tile.ts';
import type { TileId } from '../roads/tile-grid.ts';
import type { Language, Settings } from '../settings/settings.ts';
import type { LiveActivityContent } from './alert-view.ts';
import type { AnnouncedLog } from './announced-log.ts';

/** Data that the app owns and the engine reads. Lists are compared by reference. */
export interface AlertInputs {
  settings: Settings;
  /** The whole incident cache, of any status and kind. */
  incidents: readonly LocatedIncident[];
  cameras: readonly SpeedCamera[];
  sections: readonly RoadSection[];
  sectionSpeeds: SectionSpeeds;
  routes: readonly RouteOverview[];
  /** The server's clock minus the device's. */
  serverClockOffsetMs: number;
  /** When the server last confirmed `incidents`, heartbeats included, on the server's clock. */
  lastDataAt: number | null;
  /** False while ticks come only with location fixes, as on Android in the background. */
  areTimersRunning: boolean;
  /** The usual delay from `acquire_audio` to `audio_ready`. Announcements start that much earlier. */
  audioLeadMs: number;
}

export type UntimedAlertEvent =
  | { type: 'fixes_received'; fixes: readonly LocationFix[] }
  | { type: 'tick' }
  | { type: 'inputs_changed'; inputs: Partial<AlertInputs> }
  /** Replaces a tile with the same id, such as one of an earlier dataset version. */
  | { type: 'road_tile_loaded'; tile: RoadTile }
  /** Requests every tile again. The loaded ones stay in use until they are replaced. */
  | { type: 'dataset_changed' }
  | { type: 'audio_ready' }
  /** The utterance finished or failed. */
  | { type: 'utterance_ended'; utteranceId: number }
  /** `startedAt` is earlier than `nowMs` when a driving session resumes after a relaunch. */
  | { type: 'session_started'; startedAt: number }
  | { type: 'session_stopped' };

/** `nowMs` is on the device's clock. */
export type AlertEvent = UntimedAlertEvent & { nowMs: number };

export interface Utterance {
  id: number;
  text: string;
  language: Language;
  volume: number;
  /** Null for a warning about lost location or data. `distanceM` is not rounded. */
  announcement: { incidentId: string; distanceStepM: number; distanceM: number } | null;
}

export type AlertEffect =
  /** Duck other audio. Answer with `audio_ready`, which a phone call may delay. Repeats until then. */
  | { type: 'acquire_audio' }
  /** Never overlaps another utterance. Answer with `utterance_ended`. */
  | { type: 'speak'; utterance: Utterance }
  /** The utterance timed out, or the voice was turned off. */
  | { type: 'cancel_speech' }
  /** The utterance queue is empty: stop ducking other audio, or stop acquiring it. */
  | { type: 'release_audio' }
  /** Answer with `road_tile_loaded`. A tile that does not arrive is requested again. */
  | { type: 'load_road_tiles'; tileIds: TileId[] }
  | { type: 'persist_announced_log'; announcedLog: AnnouncedLog }
  /** The first one follows `session_started` at once. */
  | { type: 'update_live_activity'; content: LiveActivityContent }
  | { type: 'end_live_activity' }
  /** The engine ended the driving session because the vehicle is parked. */
  | { type: 'stop_session' }
  /** The vehicle passed a community incident, and the "Still there?" setting is on. */
  | { type: 'prompt_still_there'; incident: LocatedIncident };
