/** Finds the streets in a text, and the role of each. Pure. */
import { normalizeName } from '../roads/names.ts';
import { parseRouteName } from '../roads/route-names.ts';
import { scanNames, type NameMention } from './scan-names.ts';
import { STREET_ALIASES } from './street-vocabulary.ts';

/** Selects ways by one of their search names, by route, by county road number, or all freeways. */
export type StreetSelector =
  | { name: string; otherNames?: string[] }
  | { route: string }
  | { ref: string }
  | { isFreeway: true };

export interface StreetDescription {
  street: StreetSelector;
  /** Cross streets at the event, in the order of the text. */
  crossStreets: StreetSelector[];
  /** 福國路~劍潭路, in the order of travel. */
  range: [StreetSelector, StreetSelector] | null;
  /** 往國1, 往太平路方向. */
  destination: StreetSelector | null;
  /** The event is near the cross street rather than at it: 近光華路, 過育才街. */
  isApproximate: boolean;
  /** Also the number of a lane at whose entrance the event lies. */
  houseNumber: number | null;
}

type StreetMention = NameMention<StreetSelector>;

const LANE = /^(\d{1,4}巷)(\d{1,4}弄)?(口)?/;
/** 98之1號 and 40~60號, but not 2號出口 or 108號燈桿. */
const HOUSE_NUMBER =
  /(?<!\d|回堵[至到])(\d{1,4})(?:[~之]\d{1,4})?(?:號(?![誌橋門]|出口|[路燈電][燈桿])|巷口)/;
const UNKNOWN_STREET = /\p{Script=Han}(?:(?<![道公叉過馬線])路(?![段口肩面燈況])|街|大道|聯絡道)/u;
/** Streets after these words are affected by the event, and do not locate it. */
const CONSEQUENCE = /事故|拋錨|故障|造成|導致|尾端|後方|管制|火警|車多(?!回堵)/;
/** The ends of a range, and ramps, often lack their 路 or 街: 泉州至師大, 下民權匝道. */
const SHORT_NAME_CONTEXT = /^(?:[~至]_[.,)車]?|[.(東西南北]_[~至]|[.下過近]_[匝出])$/;
/** A direction belongs to the road before it, so the first known street is not the event's own. */
const UNKNOWN_ROAD_DIRECTION = /\p{Script=Han}(?<![區鄉鎮市縣])往[^,。]*$|往$/u;
/** The bounds of a controlled area, or the route of a procession. */
const STREET_LIST = /[路街道段]以[東西南北]|(?:行經|[遶繞]境|遊行)路[線段][(:]/;
const RANGE_GAP = /^(?:路?口|上方|[.()]){0,2}[~至到][過近]?$/;

function findSelector(
  name: string,
  streetNames: ReadonlySet<string>,
  [previousCharacter, nextCharacter]: [string, string],
): StreetSelector | undefined {
  if (streetNames.has(name)) return { name };
  if (name.endsWith('地下道')) {
    // 林森地下道 is 林森南路車行地下道.
    const fullName = ['', ...'東西南北']
      .map((part) => name.replace(/路?(?:車行)?地下道$/, `${part}路車行地下道`))
      .find((candidate) => streetNames.has(candidate));
    return fullName === undefined ? undefined : { name: fullName };
  }
  if (name.endsWith('橋')) {
    const otherName = name.endsWith('大橋')
      ? name.replace(/大橋$/, '橋')
      : name.replace(/橋$/, '大橋');
    return otherName.length > 2 && streetNames.has(otherName) ? { name: otherName } : undefined;
  }
  if (/\d/.test(nextCharacter) && /[\d道]$/.test(name)) return undefined;
  if (['國道', '高速公路', '交流道'].includes(name))
    return nextCharacter === '客' ? undefined : { isFreeway: true };
  if (name.length <= 3 && SHORT_NAME_CONTEXT.test(`${previousCharacter}_${nextCharacter}`)) {
    const [fullName, ...otherNames] = [`${name}路`, `${name}街`].filter((candidate) =>
      streetNames.has(candidate),
    );
    if (fullName !== undefined)
      return { name: fullName, ...(otherNames.length > 0 && { otherNames }) };
  }
  const route =
    /^(?:國道?|台)(?:\d\d?|[一三十])[甲乙丙丁]?[號線]?$/.test(name) && parseRouteName(name);
  if (route) return { route };
  const ref = /^(?:[縣市]道(\d{3}[甲乙]?)線?|(\d{3}[甲乙]?)[縣市]道)$/.exec(name);
  return ref === null ? undefined : { ref: ref[1] ?? ref[2] ?? '' };
}

/** Appends a 巷 and a 弄 to the name that they follow. */
function appendLane(mention: StreetMention): StreetMention {
  const [, lane, alley = ''] = LANE.exec(mention.textAfter) ?? [];
  if (lane === undefined || !('name' in mention.value)) return mention;
  const suffix = lane + alley;
  return {
    ...mention,
    value: { name: mention.value.name + suffix },
    textAfter: mention.textAfter.slice(suffix.length),
  };
}

/** In `泰林路142巷口` and `民權東路+19巷口`, the lane is the cross street of the street that it leaves. */
function findLaneEntrance({ value, textAfter }: StreetMention): StreetSelector | null {
  const lane = /(?<!\d)\d{1,4}巷(?=口|前|往[^東西南北])/.exec(textAfter)?.[0];
  return lane !== undefined && 'name' in value ? { name: value.name + lane } : null;
}

/** `內湖路.263巷~103巷`. */
function findLaneRange({ value, textAfter }: StreetMention): StreetDescription['range'] {
  const [, startLane, endLane] = /(?<!\d)(\d{1,4}巷)口?[~至到](\d{1,4}巷)/.exec(textAfter) ?? [];
  if (startLane === undefined || !('name' in value)) return null;
  return [{ name: value.name + startLane }, { name: value.name + endLane }];
}

export function findStreetMentions(
  phrase: string,
  streetNames: ReadonlySet<string>,
): StreetMention[] {
  const text = STREET_ALIASES.reduce(
    (result, [pattern, name]) => result.replace(pattern, name),
    normalizeName(phrase.replaceAll('\n', '。')),
  );
  return scanNames(text, (name, endIndex) =>
    findSelector(name, streetNames, [
      text.charAt(endIndex - name.length - 1),
      text.charAt(endIndex),
    ]),
  );
}

/** Returns null when the text names no street, or starts with one that is not in `streetNames`. */
export function describeStreets(
  phrase: string,
  streetNames: ReadonlySet<string>,
): StreetDescription | null {
  if (STREET_LIST.test(phrase)) return null;
  // 台19甲線仁壽路: the street is a part of the route before it.
  const [first, ...others] = findStreetMentions(phrase, streetNames).filter(
    ({ value, textAfter }, index, all) =>
      'name' in value || index === all.length - 1 || !/^(?:[南北東西][下上向行])?$/.test(textAfter),
  );
  if (
    first === undefined ||
    UNKNOWN_STREET.test(first.textBefore) ||
    UNKNOWN_ROAD_DIRECTION.test(first.textBefore)
  )
    return null;
  const laneEntrance = findLaneEntrance(first);
  const endIndex = others.findIndex(
    ({ textBefore }) => CONSEQUENCE.test(textBefore) || textBefore.includes('。'),
  );
  const mentions = (endIndex < 0 ? others : others.slice(0, endIndex)).map(appendLane);
  const rangeIndex = mentions.findIndex(
    ({ textBefore }, index) =>
      index > 0 &&
      (RANGE_GAP.test(textBefore) || (textBefore === '往' && /往[東西南北]/.test(first.textAfter))),
  );
  const [rangeStart, rangeEnd] = rangeIndex < 0 ? [] : mentions.slice(rangeIndex - 1);
  const isDestination = ({ textBefore }: StreetMention): boolean => /[往上]$/.test(textBefore);
  const crossMentions = mentions.filter(
    (mention) => mention === rangeEnd || !isDestination(mention),
  );
  // After 往潭子, a second destination belongs to another street.
  const destination = mentions.find(
    (mention) => isDestination(mention) || /往(?![東西南北])/.test(mention.textBefore),
  );
  const [crossMention] = crossMentions;
  const houseNumber = HOUSE_NUMBER.exec(first.textAfter)?.[1];
  return {
    street: (laneEntrance === null ? appendLane(first) : first).value,
    crossStreets: [laneEntrance ?? [], crossMentions.map(({ value }) => value)].flat(),
    range: rangeStart && rangeEnd ? [rangeStart.value, rangeEnd.value] : findLaneRange(first),
    destination: destination && isDestination(destination) ? destination.value : null,
    isApproximate:
      laneEntrance === null &&
      (houseNumber !== undefined ||
        /[近過~至到]$/.test(crossMention?.textBefore ?? '') ||
        /^(?:[前~至到]|附近|[出入]口|匝道)/.test(crossMention?.textAfter ?? '')),
    houseNumber: houseNumber === undefined ? null : Number(houseNumber),
  };
}
