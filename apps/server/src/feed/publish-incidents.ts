/**
 * Writes plans to `incidents`. Votes and moderators change the same rows, so the feed writes only
 * when its own plan has changed, and then keeps what they did.
 */
import type { IncidentStatus } from '@traffic/core/api/incident';
import { isCriticalIncident } from '@traffic/core/incidents/severity';
import type { Database } from '../database/database.ts';
import { runIncidentTransaction } from '../incidents/incident-transaction.ts';
import type { IncidentPlan } from './plan-incidents.ts';
import {
  deleteClearedVotes,
  endIncidents,
  findPublishedIncidents,
  upsertIncidents,
  type PublishedIncident,
} from './publication-repository.ts';
import { hashContent } from './record-history.ts';

type ActivePlan = Extract<IncidentPlan, { status: 'active' }>;

function needsWrite(
  plan: IncidentPlan,
  published: PublishedIncident | undefined,
  now: Date,
): boolean {
  if (published?.status !== 'active') return plan.status === 'active';
  if (plan.status === 'active') {
    return (
      published.incidentStatus === 'expired' ||
      published.expiresAt.getTime() !== plan.expiresAt ||
      published.contentHash !== hashContent(plan.content)
    );
  }
  // An incident that has run its course is left to the expiry job: thanks may have extended it.
  if (plan.status === 'inactive') return published.expiresAt > now;
  return published.incidentStatus === 'active' || (published.incidentExpiresAt ?? now) > now;
}

function selectStatus(plan: ActivePlan, published: PublishedIncident | undefined): IncidentStatus {
  const status = published?.incidentStatus;
  if (status === 'removed') return status;
  // Votes never remove a critical incident, not even those cast before it became critical.
  if (isCriticalIncident(plan.content)) return 'active';
  if (status === 'hidden') return status;
  const isClearedByVotes = status === 'cleared' && published?.status !== 'cleared';
  return isClearedByVotes && plan.revision <= (published?.revision ?? 0) ? 'cleared' : 'active';
}

function selectExpiry(plan: ActivePlan, published: PublishedIncident | undefined): Date {
  const currentExpiry = published?.incidentExpiresAt;
  const isExtended = currentExpiry && currentExpiry > published.expiresAt;
  return new Date(Math.max(plan.expiresAt, isExtended ? currentExpiry.getTime() : 0));
}

function toWrite(plan: ActivePlan, published: PublishedIncident | undefined, now: Date) {
  const { incidentId, officialRef, recordRef, content, status } = plan;
  return {
    incident: {
      ...content,
      id: incidentId,
      source: 'official' as const,
      officialRef,
      status: selectStatus(plan, published),
      createdAt: new Date(plan.createdAt),
      updatedAt: now,
      expiresAt: selectExpiry(plan, published),
    },
    publication: {
      incidentId,
      recordRef,
      status,
      contentHash: hashContent(content),
      revision: Math.max(plan.revision, published?.revision ?? 0),
      expiresAt: new Date(plan.expiresAt),
    },
  };
}

export async function publishIncidents(
  database: Database,
  plans: readonly IncidentPlan[],
  nowMs: number,
): Promise<void> {
  const now = new Date(nowMs);
  const getIds = (somePlans: readonly IncidentPlan[]): string[] =>
    somePlans.map((plan) => plan.incidentId);
  const publishedBefore = await findPublishedIncidents(database, getIds(plans));
  const changedPlans = plans.filter((plan) =>
    needsWrite(plan, publishedBefore.get(plan.incidentId), now),
  );
  if (changedPlans.length === 0) return;
  await runIncidentTransaction(database, async (transaction) => {
    // Read again under the lock, in case a vote arrived meanwhile.
    const published = await findPublishedIncidents(transaction, getIds(changedPlans));
    const writes = changedPlans
      .filter((plan) => plan.status === 'active')
      .map((plan) => toWrite(plan, published.get(plan.incidentId), now));
    await upsertIncidents(transaction, writes);
    const reopenedIds = writes.flatMap(({ incident: { id, status } }) =>
      status === 'active' && published.has(id) && published.get(id)?.incidentStatus !== 'active'
        ? id
        : [],
    );
    await deleteClearedVotes(transaction, reopenedIds);
    const { cleared = [], expired = [] } = Object.groupBy(changedPlans, ({ status }) =>
      status === 'active' || status === 'cleared' ? status : 'expired',
    );
    await endIncidents(transaction, getIds(cleared), 'cleared', now);
    await endIncidents(transaction, getIds(expired), 'expired', now);
  });
}
