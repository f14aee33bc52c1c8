/** Detects that the vehicle passed an incident or a camera, after which it is not announced. */
import { getDistanceM } from '../geo/geometry.ts';
import type { AlertState, AlertTransition } from './alert-state.ts';
import { appendToAnnouncedLog, isAnnounced } from './announced-log.ts';
import type { Surroundings } from './surroundings.ts';

/** An incident beside the lane leaves the sector this far before the vehicle reaches it. */
const PASSING_TOLERANCE_M = 30;
/** After a longer move, as on a resume, the driver no longer remembers what they passed. */
const MAX_OBSERVED_MOVE_M = 500;
const MAX_RECKONED_M = 200;

export function recordPassedIncidents(
  state: AlertState,
  previous: Surroundings | null,
  nowMs: number,
): AlertTransition {
  const current = state.surroundings;
  if (previous === null || current === null || current === previous) return { state, effects: [] };
  const movedM = getDistanceM(previous.viewpoint.vehicle, current.viewpoint.vehicle);
  // Dead reckoning runs ahead of a vehicle that has slowed down.
  if (current.estimate.reckonedM > MAX_RECKONED_M || movedM === 0 || movedM > MAX_OBSERVED_MOVE_M)
    return { state, effects: [] };

  const passedAlerts = previous.alerts.filter(
    (alert) =>
      alert.type !== 'sections' &&
      alert.relation !== 'nearby' &&
      alert.endDistanceM <= movedM + PASSING_TOLERANCE_M &&
      !current.alerts.some(({ id, relation }) => id === alert.id && relation !== 'nearby') &&
      !isAnnounced(state.announcedLog, alert.id, 0),
  );
  if (passedAlerts.length === 0) return { state, effects: [] };
  const ids = passedAlerts.map(({ id }) => id);
  return {
    state: { ...state, announcedLog: appendToAnnouncedLog(state.announcedLog, ids, 0, nowMs) },
    effects: passedAlerts
      .flatMap((alert) => (alert.type === 'incident' ? alert.incident : []))
      .filter(({ source }) => source === 'community' && state.inputs.settings.stillTherePromptOn)
      .map((incident) => ({ type: 'prompt_still_there', incident })),
  };
}
