/** Staff operations. Only these responses name the accounts behind reports and votes. */
import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, pageQuerySchema, type Endpoint } from './endpoint.ts';
import { incidentSchema } from './incident.ts';
import { flagReasonSchema } from './votes.ts';

const accountSummarySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  isSuspended: z.boolean(),
  createdAt: z.int(),
});
export type AccountSummary = z.infer<typeof accountSummarySchema>;

/** An account is null once it is deleted. */
const incidentReviewSchema = z.object({
  incident: incidentSchema,
  /** Relative to the server's URL, and valid without a header for at least an hour. */
  photoPath: z.string().nullable(),
  poster: accountSummarySchema.nullable(),
  flags: z.array(z.object({ reason: flagReasonSchema, voter: accountSummarySchema.nullable() })),
  clearedVoters: z.array(accountSummarySchema),
});
export type IncidentReview = z.infer<typeof incidentReviewSchema>;

const auditEntrySchema = z.object({
  id: z.string(),
  action: z.enum([
    'restore_incident',
    'remove_incident',
    'suspend_user',
    'reinstate_user',
    'grant_moderator',
    'revoke_moderator',
  ]),
  /** Null for the operator's command. */
  moderatorId: z.string().nullable(),
  /** An incident id or a user id, as `action` implies. */
  targetId: z.string(),
  createdAt: z.int(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

const action = {
  access: 'moderator',
  params: idParamsSchema,
  response: emptyResponseSchema,
} as const;
const page = { method: 'GET', access: 'moderator', query: pageQuerySchema } as const;
const nextCursor = z.string().nullable();

export const moderationEndpoints = {
  listHiddenReports: {
    ...page,
    path: '/v1/moderation/incidents',
    summary: 'List hidden reports, newest first',
    response: z.object({ reviews: z.array(incidentReviewSchema), nextCursor }),
  },
  getIncidentReview: {
    method: 'GET',
    path: '/v1/moderation/incidents/:id',
    summary: 'Get any incident with its poster and voters',
    access: 'moderator',
    params: idParamsSchema,
    response: incidentReviewSchema,
  },
  restoreIncident: {
    ...action,
    method: 'POST',
    path: '/v1/moderation/incidents/:id/restore',
    summary: 'Publish a hidden report again and dismiss its flags',
  },
  removeIncident: {
    ...action,
    method: 'POST',
    path: '/v1/moderation/incidents/:id/remove',
    summary: 'Remove any incident',
  },
  listSuspendedUsers: {
    ...page,
    path: '/v1/moderation/suspensions',
    summary: 'List suspended accounts, newest account first',
    response: z.object({ users: z.array(accountSummarySchema), nextCursor }),
  },
  suspendUser: {
    ...action,
    method: 'PUT',
    path: '/v1/moderation/suspensions/:id',
    summary: 'Suspend an account, reverse its votes and remove its active reports',
  },
  reinstateUser: {
    ...action,
    method: 'DELETE',
    path: '/v1/moderation/suspensions/:id',
    summary: 'End a suspension',
  },
  listAuditEntries: {
    ...page,
    path: '/v1/moderation/audit-log',
    summary: 'List moderator and operator actions, newest first',
    response: z.object({ entries: z.array(auditEntrySchema), nextCursor }),
  },
} as const satisfies Record<string, Endpoint>;
