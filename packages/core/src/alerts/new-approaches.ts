/** Removes an alert from the announced log when the driver approaches it anew. */
import { getDistanceM } from '../geo/geometry.ts';
import type { Alert } from './alert.ts';
import type { AlertState } from './alert-state.ts';
import { isAnnounced } from './announced-log.ts';

/** Anything less is the same approach: a U-turn beside a camera, or a small correction. */
const MIN_APPROACH_M = 400;

/** As on the way back. A driver remembers a passed incident, but not where each camera stands. */
function isCameraMetAgain(alert: Alert, { announcedLog }: AlertState): boolean {
  return alert.type === 'camera' && !alert.isLastStepOnly && isAnnounced(announcedLog, alert.id, 0);
}

/** An edit moved the incident further along the road: a corrected milepost, or moving roadworks. */
function hasMovedAhead(alert: Alert, { watched, surroundings }: AlertState): boolean {
  if (alert.type !== 'incident') return false;
  const earlier = watched.activeIncidents.find(({ id }) => id === alert.id);
  if (earlier === undefined || getDistanceM(earlier, alert.incident) < MIN_APPROACH_M) return false;
  const earlierDistanceM = surroundings?.alerts.find(({ id }) => id === alert.id)?.distanceM ?? 0;
  // The tail of a traffic queue moves with every edit.
  return (
    alert.incident.kind !== 'congestion' && alert.distanceM - earlierDistanceM >= MIN_APPROACH_M
  );
}

export function resetNewApproaches(state: AlertState, previous: AlertState): AlertState {
  if (state.surroundings === null || state.surroundings === previous.surroundings) return state;
  const haveIncidentsChanged = state.inputs.incidents !== previous.inputs.incidents;
  const ids = state.surroundings.alerts
    .filter(
      (alert) =>
        alert.relation === 'path' &&
        alert.distanceM >= MIN_APPROACH_M &&
        (isCameraMetAgain(alert, state) ||
          (haveIncidentsChanged && hasMovedAhead(alert, previous))) &&
        isAnnounced(state.announcedLog, alert.id),
    )
    .map(({ id }) => id);
  if (ids.length === 0) return state;
  return {
    ...state,
    announcedLog: state.announcedLog.filter(({ incidentId }) => !ids.includes(incidentId)),
  };
}
