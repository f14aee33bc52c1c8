import { DAY_MS } from '@traffic/core/time/clock';
import type { AppleSignInService } from '../auth/apple-sign-in-service.ts';
import { runIncidentTransaction } from '../incidents/incident-transaction.ts';
import type { ScheduledJob } from '../jobs/job-scheduler.ts';
import type { PhotoService } from '../photos/photo-service.ts';
import { getDate, type CommunityContext } from './community-context.ts';
import { deleteEndedIncidents, deleteExpiredRows } from './retention-repository.ts';

const INCIDENT_RETENTION_MS = 30 * DAY_MS;
/** Small, because reports and votes wait for the lock that each batch holds. */
const DELETION_BATCH_SIZE = 250;

async function deletePastIncidents(context: CommunityContext): Promise<void> {
  const endedBefore = getDate(context, -INCIDENT_RETENTION_MS);
  let deletedCount;
  do {
    deletedCount = await runIncidentTransaction(context.database, (transaction) =>
      deleteEndedIncidents(transaction, endedBefore, DELETION_BATCH_SIZE),
    );
  } while (deletedCount === DELETION_BATCH_SIZE);
}

export function listRetentionJobs(
  context: CommunityContext,
  { photos, appleSignIn }: { photos: PhotoService; appleSignIn: AppleSignInService },
): ScheduledJob[] {
  return [
    {
      name: 'delete-expired-rows',
      cron: '7 * * * *',
      run: () => deleteExpiredRows(context.database, getDate(context)),
    },
    { name: 'delete-past-incidents', cron: '17 * * * *', run: () => deletePastIncidents(context) },
    {
      name: 'delete-detached-photos',
      cron: '27 * * * *',
      run: () => photos.deleteDetachedPhotos(),
    },
    {
      name: 'revoke-apple-tokens',
      cron: '47 * * * *',
      run: () => appleSignIn.revokePendingTokens(),
    },
  ];
}
