/** From the description of a record to a road position. A wrong pin is worse than none. */
import { UNKNOWN_ROAD_NAME } from '@traffic/core/api/incident';
import type { Position } from '@traffic/core/geo/geometry';
import type { Database } from '../database/database.ts';
import type { LocationDescription } from '../feed/parsing/location.ts';
import type { RecordDescription } from '../feed/parsing/parse-record.ts';
import type { FeedRecord, StructuredRecord } from '../feed/traffic-feed.ts';
import { createRoadNamer } from '../roads/database-road-namer.ts';
import { getEnglishName } from '../roads/english-name.ts';
import { parseRouteDesignation } from '../roads/route-names.ts';
import { COMPASS_HEADING } from '../roads/route.ts';
import { createGazetteer } from './gazetteer.ts';
import type { IncidentLocation, LocationMatch, LocationType } from './incident-location.ts';
import { geocodeFacilities, geocodeMileposts, geocodeWholeRoute } from './route-geocoder.ts';
import { selectRoute } from './route-selection.ts';
import { findCountyAt, findSearchArea } from './search-area.ts';
import { geocodeStreet } from './street-geocoder.ts';
import { createStreetQuery } from './street-query.ts';
import { moveToSurfaceRoad } from './surface-road.ts';

export interface Geocoder {
  geocodeRecord(record: FeedRecord, description: RecordDescription): Promise<IncidentLocation>;
}

const SECTION_NUMERALS = '〇一二三四五六七八九十';

function isControlledAccessRoute(route: string | null): boolean {
  const routeClass = parseRouteDesignation(route ?? '')?.routeClass;
  return routeClass === 'freeway' || routeClass === 'expressway';
}

function hasInterchanges({ route, isFiledUnderRoute }: LocationDescription): boolean {
  return isFiledUnderRoute && isControlledAccessRoute(route);
}

/** Classifies a text whose position was not found. */
function getLocationType(location: LocationDescription): LocationType {
  const [milepost] = location.mileposts;
  if (milepost !== undefined) return milepost.endKm === null ? 'km' : 'km_range';
  if (hasInterchanges(location))
    return /\D[~至]\D/.test(location.phrase) ? 'facility_range' : 'facility';
  const streetCount =
    location.phrase.match(/(?<![道公叉])路(?![段口肩面燈況])|街|大道|橋/g)?.length ?? 0;
  return (['none', 'street'] as const)[streetCount] ?? 'intersection';
}

/** It caches road data, so create a new one after each import. */
export function createGeocoder(database: Database): Geocoder {
  const gazetteer = createGazetteer(database);
  const roadNamer = createRoadNamer(database);

  /** The heading is that of a carriageway at the position with the stated direction, if any. */
  async function keepPosition(
    { direction }: StructuredRecord,
    position: Position,
  ): Promise<LocationMatch> {
    const road =
      direction === null || direction === 'both'
        ? null
        : await roadNamer.nameRoad({ ...position, heading: COMPASS_HEADING[direction] });
    const { heading = null, osmWayId = null } = road?.direction === direction ? road : {};
    return { type: 'coordinates', placement: { ...position, heading, osmWayId, extent: null } };
  }

  async function geocodeOnRoute({
    location,
    trafficQueue,
  }: RecordDescription): Promise<LocationMatch | null> {
    const route = await selectRoute(gazetteer, location);
    if (route === null) return null;
    const match =
      geocodeMileposts(route, location, trafficQueue) ??
      geocodeFacilities(route, location, trafficQueue) ??
      geocodeWholeRoute(route, location);
    if (match === null) return null;
    const hasSurfaceRoad =
      location.isSurfaceRoad && parseRouteDesignation(route.name)?.routeClass === 'expressway';
    return {
      ...(hasSurfaceRoad ? await moveToSurfaceRoad(database, match) : match),
      route: route.name,
    };
  }

  async function geocodeOnStreet(description: RecordDescription): Promise<LocationMatch> {
    const { location } = description;
    const type = getLocationType(location);
    const area = await findSearchArea(database, location, await gazetteer.listTownships());
    if (area === null || hasInterchanges(location))
      return { type, county: area?.county ?? location.county };
    const query = await createStreetQuery(database, gazetteer, description, area);
    const streetName = query !== null && 'name' in query.street ? query.street.name : undefined;
    return {
      type,
      county: area.county,
      roadName: streetName?.replace(
        /\d+(?=段)/,
        (digits) => SECTION_NUMERALS.charAt(Number(digits)) || digits,
      ),
      ...(query && (await geocodeStreet(query))),
    };
  }

  return {
    async geocodeRecord(record, description) {
      const { direction } = description.location;
      const { route = description.location.route, ...match } =
        record.format === 'structured' && record.position !== null
          ? await keepPosition(record, record.position)
          : ((await geocodeOnRoute(description)) ?? (await geocodeOnStreet(description)));
      // A provincial highway that is also a street has both names, as on its signs: 台1線中山路.
      const names = [
        ...(route === null || (match.roadName !== undefined && isControlledAccessRoute(route))
          ? []
          : [{ zh: route, en: getEnglishName(route) }]),
        ...(match.roadName === undefined
          ? []
          : [{ zh: match.roadName, en: getEnglishName(match.roadName, match.roadNameEn) }]),
      ];
      const fallbackName = record.road || UNKNOWN_ROAD_NAME;
      const { placement = null } = match;
      return {
        direction,
        milepostKm: null,
        endMilepostKm: null,
        oppositePlacement: null,
        accuracyM: 0,
        ...match,
        placement,
        trafficQueue: match.trafficQueue ?? null,
        roadName: names.map(({ zh }) => zh).join('') || fallbackName,
        roadNameEn: names.map(({ en }) => en).join(', ') || getEnglishName(fallbackName),
        county:
          match.county ??
          (placement && (await findCountyAt(database, await gazetteer.listTownships(), placement))),
      };
    },
  };
}
