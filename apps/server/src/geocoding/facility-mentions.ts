/** Finds the interchanges, service areas, tunnels and bridges of one route in a text. Pure. */
import type { RoadSection } from '@traffic/core/api/conditions';
import { compactText } from '../feed/parsing/compact-text.ts';
import { getEnglishName } from '../roads/english-name.ts';
import type { Facility } from '../roads/road-tables.ts';
import {
  FACILITY_ALIASES,
  FACILITY_NAME_VARIANTS,
  NAMED_MILEPOSTS,
} from './facility-vocabulary.ts';
import { scanNames, type NameMention } from './scan-names.ts';

export type RouteFacility = Pick<Facility, 'kind' | 'name' | 'nameEn' | 'km' | 'endKm' | 'ramps'>;
/** One name may cover several facilities: 板橋 is 板橋一 and 板橋二. */
export type FacilityIndex = ReadonlyMap<string, RouteFacility[]>;
export type FacilityMention = NameMention<RouteFacility[]>;

/** The name is only the start of a longer one: a street, a district, or an unlisted facility. */
const NAME_CONTINUATION =
  /^(?:[東西南北中一二三四五]?(?:路(?![段肩燈面中邊樹旁])|街|大道)|[區鄉鎮縣市港溪]|[一二三\d]?號?(?:隧道|地下道)|[大陸]?橋|服務區|休息|地磅|戰備|系統|轉接|聯絡道|工業區|工務段|大排)/;

const GENERIC_PARTS = /^高架道路|(?:交流道|出口匝道)$/g;

function createLandmark(name: string, km: number): RouteFacility {
  return { kind: 'interchange', name, nameEn: getEnglishName(name), km, endKm: null, ramps: [] };
}

/** The ends of `sections` add what the published lists omit: 北外環, 高公局, 寶山休息站. */
export function indexFacilities(
  route: string,
  listedFacilities: readonly RouteFacility[],
  sections: readonly RoadSection[],
): FacilityIndex {
  const facilities = [...listedFacilities];
  for (const { route: sectionRoute, startName, startKm } of sections) {
    const isKnown = facilities.some(({ name }) => name.replace(GENERIC_PARTS, '') === startName.zh);
    if (sectionRoute.zh === route && !isKnown)
      facilities.push(createLandmark(startName.zh, startKm));
  }
  const index = new Map<string, RouteFacility[]>();
  for (const [pattern, replacement] of FACILITY_NAME_VARIANTS.toReversed()) {
    const facilitiesByName = Map.groupBy(
      facilities.filter(({ name }) => pattern.test(name)),
      ({ name }) => compactText(name).replace(pattern, replacement),
    );
    for (const [name, namesakes] of facilitiesByName) index.set(name, namesakes);
  }
  for (const [alias, name] of Object.entries(FACILITY_ALIASES)) {
    const namesakes = index.get(name);
    if (namesakes !== undefined && !index.has(alias)) index.set(alias, namesakes);
  }
  for (const [km, name, ...otherNames] of NAMED_MILEPOSTS[route] ?? []) {
    if (index.has(name)) continue;
    const facility = createLandmark(name, km);
    for (const alias of [name, ...otherNames]) index.set(alias, [facility]);
  }
  return index;
}

export function findFacilityMentions(phrase: string, index: FacilityIndex): FacilityMention[] {
  return scanNames(phrase, (name, endIndex) => {
    const facilities = index.get(name);
    if (facilities === undefined || /[道區站橋端統]$/.test(name)) return facilities;
    return NAME_CONTINUATION.test(phrase.slice(endIndex, endIndex + 6)) ? undefined : facilities;
  });
}
