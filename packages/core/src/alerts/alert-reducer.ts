/** The alert engine: one pure function that the background task, the map and the replay all run. */
import { addTile, markTilesOutdated } from '../roads/tile-cache.ts';
import {
  advanceTrack,
  applyFixes,
  isSignalBlockedByTunnel,
  retryMapMatch,
} from '../roads/vehicle-track.ts';
import type { AlertEffect, AlertEvent } from './alert-events.ts';
import { getRoadNetwork, type AlertState, type AlertTransition } from './alert-state.ts';
import { purgeAnnouncedLog } from './announced-log.ts';
import { createDrivingSession, updateDrivingSession } from './driving-session.ts';
import { updateLiveActivity } from './live-activity.ts';
import { resetNewApproaches } from './new-approaches.ts';
import { recordPassedIncidents } from './passed-incidents.ts';
import { updateSpeech } from './speech.ts';
import { updateSurroundings } from './surroundings.ts';
import { getMaxTunnelSpeedMps, recordKnownTrafficQueues } from './traffic-queues.ts';

function applyEvent(state: AlertState, event: AlertEvent): AlertState {
  const { speech } = state;
  switch (event.type) {
    case 'tick':
      return state;
    case 'fixes_received':
      return {
        ...state,
        ...applyFixes(getRoadNetwork(state), state, event.fixes, event.nowMs),
      };
    case 'inputs_changed':
      return { ...state, inputs: { ...state.inputs, ...event.inputs } };
    case 'road_tile_loaded': {
      const next = { ...state, tiles: addTile(state.tiles, event.tile) };
      return { ...next, track: next.track && retryMapMatch(getRoadNetwork(next), next.track) };
    }
    case 'dataset_changed':
      return { ...state, tiles: markTilesOutdated(state.tiles) };
    case 'audio_ready':
      return speech.status === 'acquiring'
        ? { ...state, speech: { ...speech, status: 'ready' } }
        : state;
    case 'utterance_ended':
      return speech.status === 'speaking' && speech.utteranceId === event.utteranceId
        ? { ...state, speech: { ...speech, status: 'ready' } }
        : state;
    case 'session_started':
      return {
        ...state,
        session: createDrivingSession(event.startedAt, event.nowMs),
        liveActivity: null,
      };
    case 'session_stopped':
      return { ...state, session: null };
  }
}

function advanceTime(state: AlertState, nowMs: number): AlertState {
  const track =
    state.track &&
    advanceTrack(getRoadNetwork(state), state.track, nowMs, getMaxTunnelSpeedMps(state));
  const announcedLog = purgeAnnouncedLog(state.announcedLog, nowMs);
  const isUnchanged = track === state.track && announcedLog === state.announcedLog;
  return isUnchanged ? state : { ...state, track, announcedLog };
}

export function reduceAlertState(previous: AlertState, event: AlertEvent): AlertTransition {
  const { nowMs } = event;
  // Where no ticks run, the fix at a tunnel's exit is the first event since its entrance.
  const beforeEvent = advanceTime(previous, nowMs);
  const wasInTunnel =
    beforeEvent.track !== null && isSignalBlockedByTunnel(beforeEvent.track, nowMs);
  // A fix may be old when it arrives, so time advances after the event too.
  let state = advanceTime(applyEvent(beforeEvent, event), nowMs);

  const effects: AlertEffect[] = [];
  const applyTransition = (transition: AlertTransition): void => {
    state = transition.state;
    effects.push(...transition.effects);
  };
  applyTransition(updateSurroundings(state, nowMs));
  applyTransition(recordPassedIncidents(state, previous.surroundings, nowMs));
  state = recordKnownTrafficQueues(resetNewApproaches(state, previous), nowMs);
  applyTransition(updateDrivingSession(state, previous.surroundings, wasInTunnel, nowMs));
  applyTransition(updateSpeech(state, nowMs));
  applyTransition(updateLiveActivity(state, nowMs));
  if (state.announcedLog !== previous.announcedLog) {
    effects.push({ type: 'persist_announced_log', announcedLog: state.announcedLog });
  }
  return { state, effects };
}
