/** An image element cannot send a bearer token, so a photo that is not public has a signed path. */
import { HOUR_MS } from '@traffic/core/time/clock';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import { isPublicStatus } from '../reports/incident-visibility.ts';

type PhotoReference = Pick<IncidentRow, 'photoId' | 'status'>;

/** Only for a caller who may see the report. */
export async function getPhotoPath(
  context: CommunityContext,
  { photoId, status }: PhotoReference,
): Promise<string | null> {
  if (photoId === null) return null;
  const path = `/v1/photos/${photoId}`;
  if (isPublicStatus(status)) return path;
  // A whole hour keeps the path the same between requests, so the app does not reload the image.
  const expiresAt = new Date((Math.ceil(context.clock.now() / HOUR_MS) + 1) * HOUR_MS);
  const signature = await context.keyring.signToken('photo', { sub: photoId }, expiresAt);
  return `${path}?signature=${signature}`;
}

export async function canReadPhoto(
  context: CommunityContext,
  { photoId, status }: PhotoReference,
  signature: string | undefined,
): Promise<boolean> {
  if (isPublicStatus(status)) return true;
  if (signature === undefined) return false;
  const claims = await context.keyring.verifyToken('photo', signature, getDate(context));
  return claims?.sub === photoId;
}
