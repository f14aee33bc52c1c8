import type { Incident } from '../api/incident.ts';
import type { VoteType } from '../api/reports.ts';

const CLEARED_VOTE_THRESHOLD = 3;
const FLAG_THRESHOLD = 5;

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

/** Returns the status that `voteCount` votes of one type give an active incident. */
export function getStatusByVotes(
  incident: Pick<Incident, 'summary'>,
  voteType: VoteType,
  voteCount: number,
): 'active' | 'cleared' | 'hidden' {
  if (isCriticalIncident(incident)) return 'active';
  if (voteType === 'cleared' && voteCount >= CLEARED_VOTE_THRESHOLD) return 'cleared';
  return voteType === 'flag' && voteCount >= FLAG_THRESHOLD ? 'hidden' : 'active';
}
