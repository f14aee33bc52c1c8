/** Prepares the street search for one record. */
import { getBearing, getDistanceM, type Position } from '@traffic/core/geo/geometry';
import type { Database } from '../database/database.ts';
import type { RecordDescription } from '../feed/parsing/parse-record.ts';
import { getMeanPosition } from '../roads/path-geometry.ts';
import { COMPASS_HEADING } from '../roads/route.ts';
import type { SearchArea, Township } from './gazetteer-repository.ts';
import type { Gazetteer } from './gazetteer.ts';
import { findOwnPosition } from './search-area.ts';
import type { StreetQuery } from './street-geocoder.ts';
import { describeStreets, findStreetMentions } from './street-mentions.ts';
import { CITY_CENTRES } from './street-vocabulary.ts';

/** Nearer than the first, a township's centroid gives no direction; beyond the second, it is a namesake. */
const MIN_DESTINATION_DISTANCE_M = 1500;
const MAX_DESTINATION_DISTANCE_M = 30_000;
/** Further out, 市區 means the centre of the local town. */
const MAX_CITY_CENTRE_DISTANCE_M = 7500;

const DESTINATION = /往(\p{Script=Han}{2})(?![路街橋]|[東西南北中一二三四大][路街橋道]|交流道)/u;

/** `往豐原`, `往台北方向`, `往市區`. */
function findDestination(
  phrase: string,
  { county }: SearchArea,
  townships: readonly Township[],
  position: Position,
): Position | null {
  const name = DESTINATION.exec(phrase)?.[1]?.replace('北市', '台北');
  if (name === undefined) return null;
  if (name === '市區') {
    const centre = CITY_CENTRES[county];
    return centre && getDistanceM(position, centre) <= MAX_CITY_CENTRE_DISTANCE_M ? centre : null;
  }
  const nearTownships = townships.filter(
    (township) => getDistanceM(position, township) <= MAX_DESTINATION_DISTANCE_M,
  );
  const namesakes = nearTownships.filter((township) => township.name.startsWith(name));
  const parts =
    namesakes.length > 0
      ? namesakes
      : nearTownships.filter((township) => township.county.startsWith(name));
  return parts.length === 0 || namesakes.length > 1 ? null : getMeanPosition(parts);
}

/** Returns null when the text names no street of the area's county. */
export async function createStreetQuery(
  database: Database,
  gazetteer: Gazetteer,
  { location, kind, summary, trafficQueue }: RecordDescription,
  area: SearchArea,
): Promise<StreetQuery | null> {
  const { phrase, direction } = location;
  const townships = await gazetteer.listTownships();
  const streetNames = await gazetteer.getStreetNames(area.county);
  const streets = describeStreets(phrase, streetNames);
  if (streets === null) return null;
  const tailPhrase =
    trafficQueue !== null && 'tailPhrase' in trafficQueue ? trafficQueue.tailPhrase : '';
  return {
    ...streets,
    database,
    area,
    ownPosition: findOwnPosition(location, townships),
    getHeading(position) {
      if (direction === 'both') return null;
      if (direction !== null) return COMPASS_HEADING[direction];
      const destination = findDestination(phrase, area, townships, position);
      return destination && getDistanceM(position, destination) >= MIN_DESTINATION_DISTANCE_M
        ? getBearing(position, destination)
        : null;
    },
    isOneDirection:
      direction === null
        ? phrase.includes('往') || streets.destination !== null
        : direction !== 'both',
    coversStreet:
      /全線(?!封|車道)/.test(phrase) ||
      (kind === 'congestion' &&
        summary.subject === undefined &&
        !/[過近前~至下]/.test(phrase.replace(/地下|南下/g, ''))),
    trafficQueueTail: findStreetMentions(tailPhrase, streetNames)[0]?.value ?? null,
  };
}
