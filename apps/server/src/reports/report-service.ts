import { ApiError } from '@traffic/core/api/errors';
import type {
  CreateIncidentRequest,
  CreateIncidentResponse,
  IncidentDetail,
} from '@traffic/core/api/reports';
import type { Logger } from 'pino';
import { runAsUser, runUserTransaction } from '../auth/access.ts';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import type { ContentFilter } from '../community/content-filter.ts';
import { consumeRateLimits } from '../community/rate-limit-service.ts';
import type { Database } from '../database/database.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import { toPublicIncident } from '../incidents/public-incident.ts';
import type { NotificationService } from '../notifications/notification-service.ts';
import type { PhotoService } from '../photos/photo-service.ts';
import type { RoadNamer } from '../roads/road-namer.ts';
import type { UserRow } from '../users/user-repository.ts';
import { loadIncidentDetail } from './incident-detail.ts';
import { createNotFoundError, isPublicStatus, requireIncident } from './incident-visibility.ts';
import { locateReport } from './report-location.ts';
import { postReport, type PostedReport } from './report-posting.ts';
import { removeIncident } from './report-removal.ts';
import { findIncident, updateIncident } from './report-repository.ts';
import { findSubmission, insertSubmission, type Submission } from './submission-repository.ts';

export interface ReportService {
  createIncident(caller: UserRow, request: CreateIncidentRequest): Promise<CreateIncidentResponse>;
  editNote(caller: UserRow, reportId: string, note: string): Promise<IncidentDetail>;
  deleteIncident(caller: UserRow, reportId: string): Promise<void>;
}

interface ReportDependencies {
  roadNamer: RoadNamer;
  photos: PhotoService;
  contentFilter: ContentFilter;
  notifications: NotificationService;
  logger: Logger;
}

async function requireOwnReport(
  database: Database,
  id: string,
  user: UserRow,
): Promise<IncidentRow> {
  const report = await requireIncident(database, id);
  if (report.authorId === user.id) return report;
  if (!isPublicStatus(report.status)) throw createNotFoundError(id);
  throw new ApiError('forbidden', `Incident ${id} is not a report of the caller`);
}

export function createReportService(
  context: CommunityContext,
  { roadNamer, photos, contentFilter, notifications, logger }: ReportDependencies,
): ReportService {
  async function savePhoto(caller: UserRow, photoBase64: string): Promise<string> {
    await consumeRateLimits(context, { photoUploads: caller.rateLimitSubject });
    return photos.savePhoto(Buffer.from(photoBase64, 'base64'));
  }

  async function loadResponse({ outcome, report }: Submission): Promise<CreateIncidentResponse> {
    const target =
      report.mergedIntoId && (await findIncident(context.database, report.mergedIntoId));
    const incident = target && isPublicStatus(target.status) ? target : report;
    return { outcome, reportId: report.id, incident: toPublicIncident(incident) };
  }

  return {
    async createIncident(caller, request) {
      const { idempotencyKey, kind, note, ageMs, photoBase64 } = request;
      const createdAt = getDate(context, -ageMs);
      const key = { userId: caller.id, idempotencyKey };
      const earlierSubmission = await findSubmission(context.database, key);
      if (earlierSubmission) return loadResponse(earlierSubmission);

      contentFilter.assertAllowed('note', note);
      const [roadPosition, photoId] = await Promise.all([
        locateReport(roadNamer, request, logger),
        photoBase64 === null ? null : savePhoto(caller, photoBase64),
      ]);
      const newReport = { ...roadPosition, kind, text: note, photoId, createdAt };

      async function postOnce(transaction: CommunityContext): Promise<PostedReport> {
        // A parallel request with the same key may have committed since the first check.
        const parallelSubmission = await findSubmission(transaction.database, key);
        if (parallelSubmission) return parallelSubmission;
        await consumeRateLimits(transaction, { reports: caller.rateLimitSubject });
        const posted = await runAsUser(transaction, caller, 'contributor', () =>
          postReport(transaction, caller, newReport),
        );
        await insertSubmission(transaction.database, key, posted);
        return posted;
      }
      const posted = await runUserTransaction(context, caller, postOnce).catch(
        async (error: unknown) => {
          // After any other error the commit may still succeed, so the photo must stay.
          if (error instanceof ApiError) await photos.discardPhotos([photoId]);
          throw error;
        },
      );
      if (posted.thankedIncident) notifications.notifyPoster('thanked', posted.thankedIncident);
      if (posted.report.photoId !== photoId) await photos.discardPhotos([photoId]);
      return loadResponse(posted);
    },

    async editNote(caller, reportId, note) {
      const edited = await runAsUser(context, caller, 'contributor', async (transaction, user) => {
        const report = await requireOwnReport(transaction.database, reportId, user);
        if (report.status === 'removed') throw createNotFoundError(reportId);
        if (report.text === note) return report;
        if (report.status === 'hidden') {
          throw new ApiError('report_under_review', `Report ${reportId} awaits a moderator`);
        }
        contentFilter.assertAllowed('note', note);
        await consumeRateLimits(transaction, { noteEdits: user.rateLimitSubject });
        const changes = { text: note, updatedAt: getDate(context) };
        return updateIncident(transaction.database, reportId, changes);
      });
      return loadIncidentDetail(context, edited, caller);
    },

    async deleteIncident(caller, reportId) {
      const photoId = await runAsUser(context, caller, 'user', async (transaction, user) => {
        const report = await requireOwnReport(transaction.database, reportId, user);
        // A moderator's removal keeps the note and the photo.
        if (report.status === 'removed' && !report.text && !report.photoId) return null;
        await removeIncident(transaction, report, { text: '', photoId: null });
        return report.photoId;
      });
      await photos.discardPhotos([photoId]);
    },
  };
}
