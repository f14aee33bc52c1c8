/** How broadcasters name streets and urban expressways, and the feed's default points. */
import type { Position } from '@traffic/core/geo/geometry';

/** Rewrites abbreviations and common misspellings to the names in OpenStreetMap. */
export const STREET_ALIASES: [pattern: RegExp, name: string][] = [
  [/(?:水源快速?|水快)(?:道路)?/g, '水源快速道路'],
  [/新北環快/g, '新北環河快速道路'],
  [/(?:環河快速?|環快)(?:道路)?/g, '環河快速道路'],
  [/洲美快(?:速道路|速)?/g, '洲美快速道路'],
  [/信義快(?:速道路|速)?/g, '信義快速道路'],
  [/(?:市民(?:大道)?高架|(?<![北雄中南園])市高(?!架|速))(?:道路|橋)?/g, '市民大道高架道路'],
  [/(?:建國(?:[南北]路)?高架|建高)(?:道路|橋)?/g, '建國快速道路'],
  [/(?:基隆路?高架|基高)(?:道路|橋)?/g, '基隆路高架道路'],
  [/新生(?:北路)?高(?:架道路|架橋|架)?/g, '新生高架道路'],
  [/環東(?![路街大])/g, '環東大道'],
  [/台[1一]線?高架(?:道路|橋)?/g, '台一線高架道路'],
  [/麥帥一、二橋/g, '麥帥一橋'],
  [/麥帥([一二])(?!橋)/g, '麥帥$1橋'],
  [/堤頂(?=[往雙])/g, '堤頂大道'],
  [/車行地下(?!道)/g, '車行地下道'],
  [/辛亥泰順地下道/g, '辛亥路車行地下道'],
  [/高雄都會快速/g, '高雄都會區快速'],
  [/(?:東、?西|南、?北)路/g, '路'],
  [/(?<=[~至到])圓山/g, '國道'],
  [/汀洲路/g, '汀州路'],
  [/浮州橋/g, '浮洲橋'],
  [/凱道/g, '凱達格蘭大道'],
];

/** The points that the feed gives a record with no `areaNm`. Its other defaults are centroids. */
export const COUNTY_DEFAULT_POINTS: Position[] = [
  { lat: 25.09108, lon: 121.5598 }, // 台北市
  { lat: 24.2, lon: 120.52 }, // 台中市
  { lat: 23.08, lon: 120.17 }, // 台南市
];

/** Where 往市區 leads, in the cities that have one centre. */
export const CITY_CENTRES: Record<string, Position> = {
  台北市: { lat: 25.045, lon: 121.53 },
  台中市: { lat: 24.142, lon: 120.681 },
  台南市: { lat: 22.996, lon: 120.193 },
  高雄市: { lat: 22.631, lon: 120.302 },
};
