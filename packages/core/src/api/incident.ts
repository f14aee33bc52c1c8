/** The public form of an incident. It has no author id, which would reveal a person's commute. */
import { z } from 'zod';

export const INCIDENT_KINDS = [
  'accident',
  'roadworks',
  'congestion',
  'safety',
  'speed_enforcement',
  'temporary',
] as const;
export const incidentKindSchema = z.enum(INCIDENT_KINDS);
export type IncidentKind = z.infer<typeof incidentKindSchema>;

/** `merged` is a retained duplicate report, which only its author sees. */
export const incidentStatusSchema = z.enum([
  'active',
  'cleared',
  'expired',
  'hidden',
  'removed',
  'merged',
]);
export type IncidentStatus = z.infer<typeof incidentStatusSchema>;

/** The signed direction of a route (北上, 南下, 東向, 西向), which is not a compass bearing. */
export const routeDirectionSchema = z.enum(['north', 'south', 'east', 'west']);
export type RouteDirection = z.infer<typeof routeDirectionSchema>;

export const UNKNOWN_ROAD_NAME = 'Unknown road';

const lonLatSchema = z.tuple([z.number(), z.number()]);

/** `en` contains no Chinese characters, so that an English voice can read it. */
export const bilingualNameSchema = z.object({ zh: z.string(), en: z.string() });
export type BilingualName = z.infer<typeof bilingualNameSchema>;

const extentSchema = z.object({
  /** The road's simplified geometry, in the direction of travel. */
  path: z.array(lonLatSchema).min(2),
  lengthM: z.number(),
  /** The ways under `path`, which distinguish a viaduct from the road below it. */
  osmWayIds: z.array(z.int()),
});
export type Extent = z.infer<typeof extentSchema>;

/** Where something lies on one carriageway. With an extent, the position is the start of its path. */
export const roadPlacementSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  /** The heading of the affected traffic; null when unknown or when both directions of the way are. */
  heading: z.number().nullable(),
  osmWayId: z.int().nullable(),
  extent: extentSchema.nullable(),
});
export type RoadPlacement = z.infer<typeof roadPlacementSchema>;

const incidentSubjectSchema = z.enum([
  'wrong_way_vehicle',
  'overturned_vehicle',
  'vehicle_fire',
  'broken_down_vehicle',
  'stopped_vehicle',
  'dangerous_vehicle',
  'obstacle',
  'animal',
  'pedestrian',
  'prohibited_vehicle',
  'spill',
  'road_damage',
  'landslide',
  'fallen_tree',
  'flooding',
  'fog',
  'fire',
  'smoke',
  'heavy_rain',
  'strong_wind',
  'ice',
  'signal_fault',
  'lighting_fault',
  'mobile_roadworks',
]);
export type IncidentSubject = z.infer<typeof incidentSubjectSchema>;

const laneSchema = z.enum(['inner', 'middle', 'outer', 'shoulder', 'entrance_ramp', 'exit_ramp']);
export type Lane = z.infer<typeof laneSchema>;

/** What an official text means. The list and the voice render it in the user's language. */
const incidentSummarySchema = z.object({
  subject: incidentSubjectSchema.optional(),
  lanes: z.array(laneSchema).optional(),
  /** Every lane of the carriageway is shut. A lane, shoulder or ramp closure is not a closure. */
  isClosure: z.boolean().optional(),
  hasAlternatingTraffic: z.boolean().optional(),
  trafficQueueLengthM: z.number().optional(),
  /** The interchange, tunnel, bridge or cross street that the text names. */
  landmark: bilingualNameSchema.optional(),
  endLandmark: bilingualNameSchema.optional(),
});
export type IncidentSummary = z.infer<typeof incidentSummarySchema>;

const incidentFieldsSchema = z.object({
  id: z.string(),
  source: z.enum(['official', 'community']),
  kind: incidentKindSchema,
  status: incidentStatusSchema,
  /** 國道1號, 台61線, a street name or `UNKNOWN_ROAD_NAME`. */
  roadName: z.string(),
  /** Contains no Chinese characters. */
  roadNameEn: z.string(),
  direction: z.enum([...routeDirectionSchema.options, 'both']).nullable(),
  milepostKm: z.number().nullable(),
  endMilepostKm: z.number().nullable(),
  /** Spelled with 台: 台北市, 宜蘭縣. */
  county: z.string().nullable(),
  /** The cleaned official text, or the community note. Displayed, never spoken. */
  text: z.string(),
  summary: incidentSummarySchema,
  /** For a traffic queue, the incident that causes it. */
  causeIncidentId: z.string().nullable(),
  photoId: z.string().nullable(),
  thankCount: z.int(),
  clearedVoteCount: z.int(),
  createdAt: z.int(),
  updatedAt: z.int(),
  expiresAt: z.int(),
});

export const locatedIncidentSchema = incidentFieldsSchema.extend({
  ...roadPlacementSchema.shape,
  /** The radius within which the event lies; 0 when the position is exact. */
  accuracyM: z.number(),
  /** The same event for traffic in the opposite direction, when it applies to both. */
  oppositePlacement: roadPlacementSchema.nullable(),
  /** The ways that the position fits about equally well, when there are several. */
  candidateOsmWayIds: z.array(z.int()).optional(),
});
export type LocatedIncident = z.infer<typeof locatedIncidentSchema>;

/** An official incident that could not be geocoded with confidence. */
export const textOnlyIncidentSchema = incidentFieldsSchema.extend({ lat: z.null(), lon: z.null() });
export type TextOnlyIncident = z.infer<typeof textOnlyIncidentSchema>;

export const incidentSchema = z.union([locatedIncidentSchema, textOnlyIncidentSchema]);
export type Incident = z.infer<typeof incidentSchema>;
