/** Traffic conditions: fixed speed cameras, freeway section speeds and route overviews. */
import { z } from 'zod';
import { MINUTE_MS } from '../time/clock.ts';
import { bilingualNameSchema, roadPlacementSchema, routeDirectionSchema } from './incident.ts';

// These responses change only with the dataset. They need no token and carry an ETag.
export const SPEED_CAMERAS_PATH = '/v1/speed-cameras';
export const ROAD_SECTIONS_PATH = '/v1/road-sections';
export const ROUTE_OVERVIEWS_PATH = '/v1/route-overviews';

/**
 * A camera on one carriageway. A null `heading` means both directions of an undivided road; a
 * two-way camera on a divided road is two items. An average-speed zone is placed at its entry, and
 * has an `extent` when its ends are known.
 */
const speedCameraSchema = roadPlacementSchema.extend({
  id: z.string(),
  speedLimitKmh: z.int().nullable(),
  isAverageSpeedZone: z.boolean(),
  /** Above 0 when the position is approximate, as for a zone whose entry is unknown. */
  accuracyM: z.number(),
});
export type SpeedCamera = z.infer<typeof speedCameraSchema>;

export const speedCamerasResponseSchema = z.object({ cameras: z.array(speedCameraSchema) });

/** One carriageway between two interchanges. The position is the start of `extent.path`. */
const roadSectionSchema = roadPlacementSchema.extend({
  id: z.string(),
  extent: roadPlacementSchema.shape.extent.unwrap(),
  /** `route.zh` equals the `roadName` of incidents on the route. */
  route: bilingualNameSchema,
  direction: routeDirectionSchema,
  /** Short names in the order of travel, such as 桃園 and 內壢. */
  startName: bilingualNameSchema,
  endName: bilingualNameSchema,
  startKm: z.number(),
  endKm: z.number(),
});
export type RoadSection = z.infer<typeof roadSectionSchema>;

export const roadSectionsResponseSchema = z.object({ sections: z.array(roadSectionSchema) });

export const sectionSpeedsSchema = z.object({
  /** The publisher's time of measurement; 0 when no speeds have been received. */
  measuredAt: z.int(),
  /** Keyed by section id, and rounded to 5 km/h. A section with an unknown speed has no key. */
  speedsKmh: z.record(z.string(), z.int()),
});
export type SectionSpeeds = z.infer<typeof sectionSpeedsSchema>;

export const NO_SECTION_SPEEDS: SectionSpeeds = { measuredAt: 0, speedsKmh: {} };

export const MAX_SECTION_SPEED_AGE_MS = 10 * MINUTE_MS;

/** Returns null for a missing or stale speed, which is neither free flow nor a traffic queue. */
export function getSectionSpeedKmh(
  speeds: SectionSpeeds,
  sectionId: string,
  serverTimeMs: number,
): number | null {
  if (serverTimeMs - speeds.measuredAt > MAX_SECTION_SPEED_AGE_MS) return null;
  return speeds.speedsKmh[sectionId] ?? null;
}

const routeFacilitySchema = z.object({
  kind: z.enum(['interchange', 'service_area']),
  /** The full name, such as 內壢交流道. */
  name: bilingualNameSchema,
  km: z.number(),
  /** Where the exit ramp leaves this carriageway; null when this direction has no exit. */
  exit: roadPlacementSchema.omit({ extent: true }).extend({ km: z.number() }).nullable(),
});
export type RouteFacility = z.infer<typeof routeFacilitySchema>;

/** Every field is in the order of travel, so `startKm` exceeds `endKm` in one of two directions. */
const carriagewayOverviewSchema = z.object({
  direction: routeDirectionSchema,
  startKm: z.number(),
  endKm: z.number(),
  facilities: z.array(routeFacilitySchema),
  sectionIds: z.array(z.string()),
});
export type CarriagewayOverview = z.infer<typeof carriagewayOverviewSchema>;

const routeOverviewSchema = z.object({
  /** `name.zh` (國道1號, 國道1號高架, 國道3甲, 台61線) equals the `roadName` of incidents on it. */
  name: bilingualNameSchema,
  routeClass: z.enum(['freeway', 'expressway']),
  /** The text of the route's shield: 1, 3甲, 61. */
  ref: z.string(),
  /** The direction of increasing kilometres comes first. */
  carriageways: z.array(carriagewayOverviewSchema),
});
export type RouteOverview = z.infer<typeof routeOverviewSchema>;

export const routeOverviewsResponseSchema = z.object({ routes: z.array(routeOverviewSchema) });
