/** What a record says about its position. Names are resolved later, against the road data. */
import type { Incident } from '@traffic/core/api/incident';
import type { Position } from '@traffic/core/geo/geometry';
import type { PoliceRadioRecord } from '../traffic-feed.ts';
import { compactText, compileTerms, removeAdvice } from './compact-text.ts';
import { findRouteNames, parseMileposts, type MilepostReference } from './mileposts.ts';
import type { CommentParts } from './notes.ts';

export interface LocationDescription {
  route: string | null;
  /** `areaNm` names a route rather than a district. */
  isFiledUnderRoute: boolean;
  direction: Incident['direction'];
  /** Alternative readings, most credible first. */
  mileposts: MilepostReference[];
  county: string | null;
  township: string | null;
  /** The compact text in which to look for interchanges and streets. */
  phrase: string;
  /** The road under or beside an elevated expressway. */
  isSurfaceRoad: boolean;
  /** The record's own coordinates, which count only where they agree with the text. */
  positionHint: Position | null;
}

export const DIRECTIONS: [Incident['direction'], RegExp][] = [
  [
    'both',
    /(?<!單線|供|管制)雙向(?!通[行車]|受|機動|輪)|南下[及與、]北上|北上[及與、]南下|南北向|東西向(?!快)/,
  ],
  ['north', /北上|北[向行]|往北(?![屯投門港斗區埔]|市(?![民府政]))/],
  ['south', /南下|南[向行]|往南(?![屯港投崁寮州澳區庄京])/],
  ['east', /東[向行]|往東(?![勢海湖港石區山澳])/],
  ['west', /西[向行]|往西(?![屯螺港濱湖區門])/],
];

/** 往東興路 and 往南陽大橋 state no compass direction. */
const DESTINATION_STREET =
  /往[東西南北](?![上下過近接內中外向])\p{Script=Han}[一二三]?(?:路(?![段肩口面燈])|街|大橋)/gu;

const DISTRICT =
  /(?:^|[).])((?:[台新][北中南東竹]|基隆|桃園|苗栗|彰化|南投|雲林|嘉義|高雄|屏東|宜蘭|花蓮|澎湖|金門|連江)[縣市])?~?(\p{Script=Han}{1,3}?(?<!往.{0,3}|[市園業地校廠]|服務)[區鄉鎮](?![路街道區])|(?<=縣~?)\p{Script=Han}{2}市)?/u;
/** 五楊高架楊梅端 is a landmark of the surface road too. */
const VIADUCT = /^.{0,4}(?:汐五|五楊)(?!高架..端)/;
const DIRECTION = '[南北東西][下上向行]';
/** The road authority's own wording: 台74線西行24K+900, 封閉西行主線, 北上線全線封閉. */
const FORMAL_DIRECTION = compileTerms([
  `^台\\d\\d?.?線${DIRECTION}\\d`,
  `封閉${DIRECTION}主?線`,
  `${DIRECTION}線(?:全線)?封閉`,
]);
const SURFACE_ROAD = /(?<![及與和、含+])(?:平面(?!及|、)|側車道|橋下(?!空間))/;
/** The position comes first; later lines list detours and other roads. */
const MAX_PHRASE_LENGTH = 200;

/** Returns the first direction that `text` states. */
function parseDirection(wholeText: string): Incident['direction'] {
  const text = wholeText.replace(DESTINATION_STREET, '');
  const matches = DIRECTIONS.map(([direction, pattern]) => ({
    direction,
    index: text.search(pattern),
  }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index);
  return matches[0]?.direction ?? null;
}

/** An operator copies the direction from the road authority's text, and sometimes picks the wrong one. */
function findFormalDirection(body: string): Incident['direction'] {
  const directions = DIRECTIONS.filter(([name, pattern]) => name !== 'both' && pattern.test(body));
  return directions.length === 1 ? parseDirection(FORMAL_DIRECTION.exec(body)?.[0] ?? '') : null;
}

function extractPhrase(road: string, body: string): string {
  const phrase = removeAdvice(body)
    .replace(/【[^【】]{0,30}】|(?:受|因)[^,。]{1,30}?影響/g, '.')
    .replace(/^[./]+/, '');
  return (phrase.includes(road) ? phrase : `${road}.${phrase}`).slice(0, MAX_PHRASE_LENGTH);
}

export function parseLocation(
  record: Pick<PoliceRadioRecord, 'areaName' | 'road' | 'direction' | 'position'>,
  parts: CommentParts,
): LocationDescription {
  const areaName = compactText(record.areaName);
  const phrase = extractPhrase(compactText(record.road), parts.body);
  const areaRoute = findRouteNames(areaName).at(-1);
  // A route after a street is its cross street.
  const [routePhrase = ''] = phrase.split(/(?<!公)路(?!段)|街|大道|橋/);
  let route = areaRoute ?? findRouteNames(routePhrase)[0] ?? null;
  const isOnViaduct = [...parts.leadingNotes, phrase].some((text) => VIADUCT.test(text));
  if (route === '國道1號' && isOnViaduct) route = '國道1號高架';
  const mileposts = parseMileposts(parts, phrase, route);
  const [, county, township] = DISTRICT.exec(areaName) ?? [];
  const [, statedCounty, statedTownship] = DISTRICT.exec(phrase) ?? [];
  // A direction after the name of a connecting route belongs to that route: 往國1南下入口.
  const ownPhrase =
    phrase.split(/[往接上匯轉](?:國道?|台)[\d一二三]|交流道(?=[南北東西])/)[0] ?? '';
  const statedDirection = parseDirection(ownPhrase);
  // The field is meant for routes; on a street it is often left at a default.
  const fieldDirection =
    parseDirection(parts.header) ?? parseDirection(compactText(record.direction));
  return {
    route: mileposts[0]?.route ?? route,
    isFiledUnderRoute: areaRoute !== undefined,
    direction:
      areaRoute === undefined
        ? (statedDirection ?? fieldDirection)
        : (findFormalDirection(parts.body) ?? fieldDirection ?? statedDirection),
    mileposts,
    county: county ?? statedCounty ?? null,
    township: township ?? statedTownship ?? null,
    phrase,
    isSurfaceRoad: SURFACE_ROAD.test(phrase) && !phrase.includes('主線'),
    positionHint: record.position,
  };
}
