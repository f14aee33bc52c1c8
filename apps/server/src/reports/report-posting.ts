/** Stores a report as a new incident, or merges it into an existing one. */
import type { IncidentKind } from '@traffic/core/api/incident';
import { getBoxAround } from '@traffic/core/geo/geometry';
import { DEFAULT_LIFETIME_MS } from '@traffic/core/incidents/lifetime';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import type { NamedRoadPosition } from '../roads/road-namer.ts';
import type { UserRow } from '../users/user-repository.ts';
import { recordVote } from '../votes/vote-counting.ts';
import { getStatusByExpiry } from './incident-visibility.ts';
import { findMergeTarget, MERGE_RADIUS_M } from './merge-rule.ts';
import {
  insertReport,
  listMergeCandidates,
  listMergedReports,
  updateIncident,
} from './report-repository.ts';
import type { Submission } from './submission-repository.ts';

/** Wider than the merge radius, because a candidate can match through its opposite placement. */
const SEARCH_RADIUS_M = 2 * MERGE_RADIUS_M;

interface NewReport extends NamedRoadPosition {
  kind: IncidentKind;
  text: string;
  photoId: string | null;
  /** When the phone captured the position. The lifetime counts from here. */
  createdAt: Date;
}

export interface PostedReport extends Submission {
  thankedIncident?: IncidentRow;
}

/** `transaction` is an incident transaction, so simultaneous reports of one event merge. */
export async function postReport(
  transaction: CommunityContext,
  author: UserRow,
  newReport: NewReport,
): Promise<PostedReport> {
  const { database } = transaction;
  const { kind, createdAt } = newReport;
  const now = getDate(transaction);
  const expiresAt = new Date(createdAt.getTime() + DEFAULT_LIFETIME_MS[kind]);
  const row = {
    ...newReport,
    source: 'community',
    status: getStatusByExpiry(expiresAt, now),
    authorId: author.id,
    updatedAt: now,
    expiresAt,
  } as const;

  const query = { kind, box: getBoxAround(row, SEARCH_RADIUS_M), viewerId: author.id, now };
  const candidates = row.status === 'active' ? await listMergeCandidates(database, query) : [];
  const target = findMergeTarget(row, candidates);
  if (!target) return { outcome: 'created', report: await insertReport(database, row) };

  const eventReports = [target, ...(await listMergedReports(database, target.id))];
  const ownReport = eventReports.find(({ authorId }) => authorId === author.id);
  if (ownReport) {
    // A driver often taps first, and reports again with a photo or a note once stopped.
    const report = await updateIncident(database, ownReport.id, {
      text: ownReport.text || row.text,
      photoId: ownReport.photoId ?? row.photoId,
      updatedAt: now,
    });
    return { outcome: 'duplicate', report };
  }

  return {
    outcome: 'merged',
    report: await insertReport(database, { ...row, status: 'merged', mergedIntoId: target.id }),
    thankedIncident: await recordVote(transaction, author, target, { type: 'thank' }),
  };
}
