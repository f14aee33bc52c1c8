/** Wires accounts, reports, votes, blocks, moderation, referrals, photos and notifications. */
import type { AppleClient } from '../auth/apple-client.ts';
import { createAppleSignInService } from '../auth/apple-sign-in-service.ts';
import { addAuthRoutes } from '../auth/auth-routes.ts';
import { createEmailSignInService } from '../auth/email-sign-in-service.ts';
import { createKeyring } from '../auth/keyring.ts';
import type { Mailer } from '../auth/mailer.ts';
import { createViewerDirectory } from '../auth/session-service.ts';
import type { ViewerDirectory } from '../auth/viewer-directory.ts';
import { addBlockRoutes } from '../blocks/block-routes.ts';
import { addModerationRoutes } from '../moderation/moderation-routes.ts';
import { createNotificationService } from '../notifications/notification-service.ts';
import type { NotifierByPlatform } from '../notifications/notifier.ts';
import { addPhotoRoutes } from '../photos/photo-routes.ts';
import { createPhotoService } from '../photos/photo-service.ts';
import type { PhotoStore } from '../photos/photo-store.ts';
import { addReferralRoutes } from '../referrals/referral-routes.ts';
import { addReportRoutes } from '../reports/report-routes.ts';
import { createReportService } from '../reports/report-service.ts';
import type { RoadNamer } from '../roads/road-namer.ts';
import type { ServerContext } from '../server-context.ts';
import { addUserRoutes } from '../users/user-routes.ts';
import { createUserService } from '../users/user-service.ts';
import { addVoteRoutes } from '../votes/vote-routes.ts';
import { createVoteService } from '../votes/vote-service.ts';
import { createContentFilter } from './content-filter.ts';
import { createDependencyGuard } from './dependency-guard.ts';
import { createEndpointRouter } from './endpoint-router.ts';
import { listRetentionJobs } from './retention-jobs.ts';

/** Below the app's own request timeout, so that the user sees the real reason. */
const DEFAULT_DEPENDENCY_TIMEOUT_MS = 8000;

export interface CommunityAdapters {
  /** The same on every node. */
  authSecret: string;
  mailer: Mailer;
  photoStore: PhotoStore;
  notifiers: NotifierByPlatform;
  /** Without it, Sign in with Apple is refused. */
  appleClient?: AppleClient;
  /** Refused in notes and display names, in addition to the built-in lists. */
  blockedTerms?: readonly string[];
  dependencyTimeoutMs?: number;
}

export function registerCommunity(
  server: ServerContext,
  dependencies: CommunityAdapters & { roadNamer: RoadNamer },
): ViewerDirectory {
  const { http, database, clock, logger } = server;
  const { authSecret, mailer, photoStore, notifiers, appleClient, roadNamer } = dependencies;
  const { blockedTerms = [], dependencyTimeoutMs = DEFAULT_DEPENDENCY_TIMEOUT_MS } = dependencies;
  const context = { database, clock, keyring: createKeyring(authSecret) };

  const callDependency = createDependencyGuard(server, dependencyTimeoutMs);
  const contentFilter = createContentFilter(blockedTerms);
  const photos = createPhotoService(context, photoStore, callDependency);
  const notifications = createNotificationService(server, notifiers, callDependency);
  const emailSignIn = createEmailSignInService(context, mailer, callDependency);
  const appleSignIn = createAppleSignInService(context, {
    appleClient,
    contentFilter,
    callDependency,
  });
  const users = createUserService(context, { contentFilter, photos, appleSignIn });
  const reports = createReportService(context, {
    roadNamer,
    photos,
    contentFilter,
    notifications,
    logger,
  });

  const addEndpoints = createEndpointRouter(http, context);
  addAuthRoutes(addEndpoints, context, { emailSignIn, appleSignIn });
  addUserRoutes(addEndpoints, context, users);
  addReferralRoutes(addEndpoints, context);
  addReportRoutes(addEndpoints, context, reports);
  addVoteRoutes(addEndpoints, createVoteService(context, notifications));
  addBlockRoutes(addEndpoints, context);
  addModerationRoutes(addEndpoints, context);
  addPhotoRoutes(http, photos);

  for (const job of listRetentionJobs(context, { photos, appleSignIn })) server.scheduleJob(job);
  http.addHook('onClose', () => notifications.close());
  return createViewerDirectory(context);
}
