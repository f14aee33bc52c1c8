import type { IncidentDetail } from '@traffic/core/api/reports';
import type { CommunityContext } from '../community/community-context.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import { toPublicIncident } from '../incidents/public-incident.ts';
import { getPhotoPath } from '../photos/photo-access.ts';
import type { UserRow } from '../users/user-repository.ts';
import { listVoteTypes } from '../votes/vote-repository.ts';

/** The caller has checked that `viewer` may see `incident`. */
export async function loadIncidentDetail(
  context: CommunityContext,
  incident: IncidentRow,
  viewer: UserRow | null,
): Promise<IncidentDetail> {
  return {
    incident: toPublicIncident(incident),
    photoPath: await getPhotoPath(context, incident),
    isOwn: incident.authorId === viewer?.id,
    hasPoster: incident.authorId !== null,
    ownVotes: viewer ? await listVoteTypes(context.database, incident.id, viewer.id) : [],
  };
}
