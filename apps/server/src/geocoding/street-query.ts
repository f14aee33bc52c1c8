/** Prepares the street search for one record. */
import { getBearing, getDistanceM, type Position } from '@traffic/core/geo/geometry';
import type { Database } from '../database/database.ts';
import type { RecordDescription } from '../feed/parsing/parse-record.ts';
import { COMPASS_HEADING } from '../roads/route.ts';
import type { SearchArea, Township } from './gazetteer-repository.ts';
import type { Gazetteer } from './gazetteer.ts';
import { findOwnPosition } from './search-area.ts';
import type { StreetQuery } from './street-geocoder.ts';
import { describeStreets, findStreetMentions } from './street-mentions.ts';

/** Nearer than the first, a township's centroid gives no direction; beyond the second, it is a namesake. */
const MIN_DESTINATION_DISTANCE_M = 1500;
const MAX_DESTINATION_DISTANCE_M = 30_000;

const CITY_CENTRE = /^中西?區$/;

/** `往豐原`, `往台北方向`, `往市區`. */
function findDestinationHeading(
  phrase: string,
  townships: readonly Township[],
  position: Position,
): number | null {
  const name = /往(\p{Script=Han}{2})(?![路街橋]|[東西南北中一二三四大][路街橋道]|交流道)/u.exec(
    phrase,
  )?.[1];
  if (name === undefined) return null;
  // Further out, 市區 means the centre of the local town.
  const maxDistanceM = MAX_DESTINATION_DISTANCE_M / (name === '市區' ? 4 : 1);
  const nearTownships = townships.filter(
    (township) => getDistanceM(position, township) <= maxDistanceM,
  );
  const namesakes = nearTownships.filter((township) =>
    name === '市區' ? CITY_CENTRE.test(township.name) : township.name.startsWith(name),
  );
  const parts =
    namesakes.length > 0
      ? namesakes
      : nearTownships.filter(({ county }) => county.startsWith(name));
  if (parts.length === 0 || namesakes.length > 1) return null;
  const getMean = (axis: keyof Position): number =>
    parts.reduce((sum, part) => sum + part[axis], 0) / parts.length;
  const destination = { lat: getMean('lat'), lon: getMean('lon') };
  return getDistanceM(position, destination) < MIN_DESTINATION_DISTANCE_M
    ? null
    : getBearing(position, destination);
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
      return direction === null
        ? findDestinationHeading(phrase, townships, position)
        : COMPASS_HEADING[direction];
    },
    isOneDirection: direction === null ? phrase.includes('往') : direction !== 'both',
    coversStreet:
      /全線(?!封|車道)/.test(phrase) ||
      (kind === 'congestion' &&
        summary.subject === undefined &&
        !/[過近前~至下]/.test(phrase.replace(/地下|南下/g, ''))),
    trafficQueueTail: findStreetMentions(tailPhrase, streetNames)[0]?.value ?? null,
  };
}
