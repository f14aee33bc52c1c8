/** `incidentsInBox`: the messages of the WebSocket subscription, and the equivalent HTTP query. */
import { z } from 'zod';
import type { BoundingBox } from '../geo/geometry.ts';
import { MINUTE_MS } from '../time/clock.ts';
import { sectionSpeedsSchema } from './conditions.ts';
import { errorResponseSchema } from './errors.ts';
import {
  locatedIncidentSchema,
  roadPlacementSchema,
  textOnlyIncidentSchema,
  type Incident,
} from './incident.ts';

export const PROTOCOL_VERSION = 1;
export const SUBSCRIPTION_PATH = '/v1/subscription';
export const INCIDENTS_IN_BOX_PATH = '/v1/incidents';

/** The server closes a connection whose client has sent nothing for this long. */
export const IDLE_TIMEOUT_MS = 4 * MINUTE_MS;

const MAX_BOX_COUNT = 2;
const MAX_BOX_SPAN_DEGREES = 10;

const latSchema = z.number().min(-90).max(90);
const lonSchema = z.number().min(-180).max(180);
const boxSchema = z
  .object({ west: lonSchema, south: latSchema, east: lonSchema, north: latSchema })
  .refine(
    ({ west, south, east, north }) =>
      [east - west, north - south].every((span) => span >= 0 && span <= MAX_BOX_SPAN_DEGREES),
    `east - west and north - south must be between 0 and ${MAX_BOX_SPAN_DEGREES} degrees`,
  );
export const boxesSchema = z.array(boxSchema).max(MAX_BOX_COUNT);

export const TOPICS = ['text_only', 'section_speeds'] as const;
export type Topic = (typeof TOPICS)[number];
const topicsSchema = z.array(z.enum(TOPICS)).max(TOPICS.length);

/** The value of the database's incident change counter. It is comparable across API nodes. */
const versionSchema = z.int().min(0);

/** What the client already holds, so that a snapshot need not repeat it. */
const resumePointSchema = z.object({ version: versionSchema, boxes: boxesSchema });
export type ResumePoint = z.infer<typeof resumePointSchema>;

/** The part of the first message that every protocol version shares. */
export const protocolVersionSchema = z.object({ protocolVersion: z.int() });

const subscribeMessageSchema = z.object({
  type: z.literal('subscribe'),
  protocolVersion: z.literal(PROTOCOL_VERSION),
  /** In a message, not in the URL, which proxies log. */
  token: z.string().optional(),
  boxes: boxesSchema,
  topics: topicsSchema,
  resume: resumePointSchema.optional(),
});
export type SubscribeMessage = z.infer<typeof subscribeMessageSchema>;
export type SnapshotRequest = Pick<SubscribeMessage, 'boxes' | 'topics' | 'resume'>;

/** The replies are `snapshot`, `boxes_changed` and `pong` respectively. */
export const clientMessageSchema = z.discriminatedUnion('type', [
  subscribeMessageSchema,
  z.object({ type: z.literal('set_boxes'), boxes: boxesSchema }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

const encodedExtentSchema = roadPlacementSchema.shape.extent
  .unwrap()
  .extend({ path: z.string().describe('An encoded polyline of precision 6') })
  .nullable();

/** An encoded incident omits a field that has its default value. */
export const INCIDENT_DEFAULTS = {
  status: 'active',
  endMilepostKm: null,
  causeIncidentId: null,
  photoId: null,
  thankCount: 0,
  clearedVoteCount: 0,
} as const satisfies Partial<Incident>;

const { shape } = textOnlyIncidentSchema;
const omissibleFields = {
  status: shape.status.default(INCIDENT_DEFAULTS.status),
  endMilepostKm: shape.endMilepostKm.default(INCIDENT_DEFAULTS.endMilepostKm),
  causeIncidentId: shape.causeIncidentId.default(INCIDENT_DEFAULTS.causeIncidentId),
  photoId: shape.photoId.default(INCIDENT_DEFAULTS.photoId),
  thankCount: shape.thankCount.default(INCIDENT_DEFAULTS.thankCount),
  clearedVoteCount: shape.clearedVoteCount.default(INCIDENT_DEFAULTS.clearedVoteCount),
};

/** An `Incident` whose paths are encoded polylines. */
export const encodedIncidentSchema = z.union([
  locatedIncidentSchema.extend({
    ...omissibleFields,
    extent: encodedExtentSchema,
    oppositePlacement: roadPlacementSchema.extend({ extent: encodedExtentSchema }).nullable(),
  }),
  textOnlyIncidentSchema.extend(omissibleFields),
]);
export type EncodedIncident = z.infer<typeof encodedIncidentSchema>;

const serverStatusSchema = z.object({
  sentAt: z.int(),
  /** When the official data last changed; null before the first successful poll. */
  feedUpdatedAt: z.int().nullable(),
  /** The node cannot read its database, and serves the last state that it read. */
  isStale: z.boolean(),
});
export type ServerStatus = z.infer<typeof serverStatusSchema>;

export const snapshotSchema = z.object({
  version: versionSchema,
  status: serverStatusSchema,
  incidents: z.array(encodedIncidentSchema),
  /** The rest of the snapshot: incidents that have not changed since the resume point. */
  unchangedIds: z.array(z.string()),
  sectionSpeeds: sectionSpeedsSchema.optional(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** What a vote or a longer lifetime changes. Such changes outnumber all others. */
const incidentRevisionSchema = z
  .tuple([z.string(), z.int(), z.int(), z.int(), z.int()])
  .describe('[id, thankCount, clearedVoteCount, updatedAt, expiresAt]');
export type IncidentRevision = z.infer<typeof incidentRevisionSchema>;

const incidentChangesSchema = z.object({
  version: versionSchema,
  /** New or changed, or newly inside the boxes. */
  incidents: z.array(encodedIncidentSchema),
  /** For incidents that the client holds, and whose other fields are unchanged. */
  revisions: z.array(incidentRevisionSchema).optional(),
  /** Ended, blocked or no longer inside the boxes. */
  removedIds: z.array(z.string()),
});
export type IncidentChanges = z.infer<typeof incidentChangesSchema>;

const sectionSpeedChangesSchema = sectionSpeedsSchema.extend({
  /** Sections whose speed has become unknown. */
  removedIds: z.array(z.string()),
});
export type SectionSpeedChanges = z.infer<typeof sectionSpeedChangesSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  snapshotSchema.extend({ type: z.literal('snapshot') }),
  incidentChangesSchema.extend({ type: z.literal('changes') }),
  incidentChangesSchema.extend({ type: z.literal('boxes_changed') }),
  sectionSpeedChangesSchema.extend({ type: z.literal('section_speed_changes') }),
  z.object({ type: z.literal('pong'), status: serverStatusSchema }),
  /** Sent when `feedUpdatedAt` or `isStale` changes. */
  z.object({ type: z.literal('status'), status: serverStatusSchema }),
  /** The signed-in user's role, suspension, ad-free status or blocks may have changed. */
  z.object({ type: z.literal('account_changed') }),
  /** The server closes the connection after it. */
  errorResponseSchema.extend({ type: z.literal('error') }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;

const boxesParameterSchema = z
  .string()
  .max(400)
  .regex(/^((-?[\d.]+,){3}-?[\d.]+(;|$))*$/, 'Expected west,south,east,north')
  .transform((text) =>
    splitList(text, ';').map((boxText) => {
      const [west = NaN, south = NaN, east = NaN, north = NaN] = boxText.split(',').map(Number);
      return { west, south, east, north };
    }),
  )
  .pipe(boxesSchema);

export const incidentsInBoxQuerySchema = z.object({
  bbox: boxesParameterSchema.describe('west,south,east,north; a semicolon separates two boxes'),
  topics: z
    .string()
    .transform((text) => splitList(text, ','))
    .pipe(topicsSchema)
    .optional()
    .describe(`A comma-separated subset of: ${TOPICS.join(', ')}`),
  resumeVersion: z.coerce.number().pipe(versionSchema).optional(),
  resumeBbox: boxesParameterSchema.optional(),
});

/** Returns the query parameters that `incidentsInBoxQuerySchema` parses. */
export function toIncidentsInBoxQuery(request: SnapshotRequest): Record<string, string> {
  const { boxes, topics, resume } = request;
  return {
    bbox: formatBoxes(boxes),
    topics: topics.join(','),
    ...(resume && { resumeVersion: String(resume.version), resumeBbox: formatBoxes(resume.boxes) }),
  };
}

export function formatBoxes(boxes: readonly BoundingBox[]): string {
  return boxes.map((box) => `${box.west},${box.south},${box.east},${box.north}`).join(';');
}

function splitList(text: string, separator: string): string[] {
  return text === '' ? [] : text.split(separator);
}
