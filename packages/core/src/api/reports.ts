/** Community reports and the detail of any incident. */
import { z } from 'zod';
import { TAIWAN_BOX } from '../geo/geometry.ts';
import { DAY_MS } from '../time/clock.ts';
import { emptyResponseSchema, idParamsSchema, pageQuerySchema, type Endpoint } from './endpoint.ts';
import { incidentKindSchema, incidentSchema } from './incident.ts';
import { failWith, noteSchema } from './text-fields.ts';

export const MAX_PHOTO_SIZE_BYTES = 500_000;
export const MAX_PHOTO_EDGE_PX = 1280;
/** The offline queue drops an older write. */
export const MAX_REPORT_AGE_MS = DAY_MS;

export const voteTypeSchema = z.enum(['thank', 'cleared', 'flag']);
export type VoteType = z.infer<typeof voteTypeSchema>;

export const incidentDetailSchema = z.object({
  incident: incidentSchema,
  /** Relative to the server's URL. Needs no header: a photo that is not public gets a signed path. */
  photoPath: z.string().nullable(),
  isOwn: z.boolean(),
  /** False for an official incident and for the report of a deleted account. */
  hasPoster: z.boolean(),
  ownVotes: z.array(voteTypeSchema),
});
export type IncidentDetail = z.infer<typeof incidentDetailSchema>;

/** The query of `GET /v1/photos/:id`. */
export const photoQuerySchema = z.object({ signature: z.string().max(1024).optional() });

const outsideTaiwan = failWith('position_outside_taiwan');

/** What the Report screen captures. */
export const reportDraftSchema = z.object({
  kind: incidentKindSchema,
  lat: z.number().min(TAIWAN_BOX.south, outsideTaiwan).max(TAIWAN_BOX.north, outsideTaiwan),
  lon: z.number().min(TAIWAN_BOX.west, outsideTaiwan).max(TAIWAN_BOX.east, outsideTaiwan),
  heading: z.number().min(0).max(360).nullable().default(null),
  /** The way that the phone matched, which distinguishes a viaduct from the road below it. */
  osmWayId: z.int().nullable().default(null),
  note: noteSchema.default(''),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

const createIncidentRequestSchema = reportDraftSchema.extend({
  /** The id of the offline queue item. */
  idempotencyKey: z.string().regex(/^[\w-]{8,64}$/),
  /** Time since the position was captured, which does not depend on the phone's clock being right. */
  ageMs: z.number().min(0).max(MAX_REPORT_AGE_MS).default(0),
  /** A JPEG, PNG or WebP file within `MAX_PHOTO_SIZE_BYTES` and `MAX_PHOTO_EDGE_PX`. */
  photoBase64: z.base64(failWith('invalid_photo')).nullable().default(null),
});
export type CreateIncidentRequest = z.infer<typeof createIncidentRequestSchema>;

const createIncidentResponseSchema = z.object({
  /**
   * - `created`: a new incident, with status `expired` if it waited past its lifetime.
   * - `merged`: counted as a thank for an existing incident, and retained with status `merged`.
   * - `duplicate`: the caller had already reported this event.
   */
  outcome: z.enum(['created', 'merged', 'duplicate']),
  /** The caller's own report, for `editNote` and `deleteIncident`. */
  reportId: z.string(),
  /** The incident that represents the event: the report itself unless it was merged. */
  incident: incidentSchema,
});
export type CreateIncidentResponse = z.infer<typeof createIncidentResponseSchema>;

export const reportEndpoints = {
  createIncident: {
    method: 'POST',
    path: '/v1/incidents',
    summary: 'Post a report. Repeating an idempotency key repeats the first outcome',
    access: 'contributor',
    body: createIncidentRequestSchema,
    bodyLimitBytes: 2 * MAX_PHOTO_SIZE_BYTES,
    response: createIncidentResponseSchema,
  },
  getIncident: {
    method: 'GET',
    path: '/v1/incidents/:id',
    summary: "Get an incident with the caller's votes on it",
    access: 'optional',
    params: idParamsSchema,
    response: incidentDetailSchema,
  },
  editNote: {
    method: 'PATCH',
    path: '/v1/incidents/:id',
    summary: 'Replace the note of an own report',
    access: 'contributor',
    params: idParamsSchema,
    body: z.object({ note: noteSchema }),
    response: incidentDetailSchema,
  },
  deleteIncident: {
    method: 'DELETE',
    path: '/v1/incidents/:id',
    summary: 'Remove an own report. Repeating the request succeeds',
    access: 'user',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  listOwnReports: {
    method: 'GET',
    path: '/v1/me/reports',
    summary: "List the caller's reports that are not removed, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: z.object({ reports: z.array(incidentSchema), nextCursor: z.string().nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
