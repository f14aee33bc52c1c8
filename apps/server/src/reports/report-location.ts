import { UNKNOWN_ROAD_NAME } from '@traffic/core/api/incident';
import type { ReportDraft } from '@traffic/core/api/reports';
import { normalizeHeading } from '@traffic/core/geo/geometry';
import type { Logger } from 'pino';
import type { NamedRoadPosition, RoadNamer } from '../roads/road-namer.ts';

/** Snaps a report to its road. A failed lookup costs the road name, never the report. */
export async function locateReport(
  roadNamer: RoadNamer,
  draft: ReportDraft,
  logger: Logger,
): Promise<NamedRoadPosition> {
  const heading = draft.heading === null ? null : normalizeHeading(Math.round(draft.heading));
  const position = { lat: draft.lat, lon: draft.lon, heading };
  try {
    return await roadNamer.nameRoad({ ...position, osmWayId: draft.osmWayId });
  } catch (error) {
    logger.error({ err: error }, 'road lookup failed');
    return {
      ...position,
      osmWayId: null,
      roadName: UNKNOWN_ROAD_NAME,
      roadNameEn: UNKNOWN_ROAD_NAME,
      direction: null,
      milepostKm: null,
      county: null,
    };
  }
}
