import type { Incident } from '../api/incident.ts';

export const CLEARED_VOTE_THRESHOLD = 3;

/** A closure or a wrong-way vehicle. */
export function isCriticalIncident({ summary }: Pick<Incident, 'summary'>): boolean {
  return summary.isClosure === true || summary.subject === 'wrong_way_vehicle';
}

/** Votes never remove a critical incident; it is labelled instead. */
export function isReportedCleared(
  incident: Pick<Incident, 'summary' | 'clearedVoteCount'>,
): boolean {
  return isCriticalIncident(incident) && incident.clearedVoteCount >= CLEARED_VOTE_THRESHOLD;
}
