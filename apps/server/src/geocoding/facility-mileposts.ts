/** From `過頭份`, `內壢出口` or `桃園至林口` to kilometres. Pure. */
import type { BilingualName, RouteDirection } from '@traffic/core/api/incident';
import {
  findFacilityMentions,
  type FacilityIndex,
  type FacilityMention,
} from './facility-mentions.ts';

/** The affected carriageway. */
export interface Travel {
  direction: RouteDirection;
  /** 1 towards higher kilometres, otherwise -1. */
  sign: number;
}

interface FacilityMileposts {
  km: number;
  endKm: number | null;
  accuracyM: number;
  landmark: BilingualName;
  endLandmark?: BilingualName;
}

/** Namesakes that are further apart make the name ambiguous. */
const MAX_NAMESAKE_SPAN_KM = 3.5;
const MAX_RANGE_KM = 80;
/** 往 also names a distant destination, which says nothing about the extent. */
const MAX_DESTINATION_RANGE_KM = 8;
/**
 * Reporters name the nearer interchange, so 過頭份, 楊梅前 and 近楊梅 (approaching it) lie anywhere
 * up to half-way to the adjacent one. The middle of that stretch is a quarter of the gap away.
 */
const GAP_SHARE = 0.25;
/** In a long gap, reports still cluster near the interchange. */
const MAX_OFFSET_KM = { relative: 2, near: 1, rampOrStructure: 0.3 };
const DEFAULT_GAP_KM = 4;
/** A nearer facility is a part of the same junction. */
const MIN_GAP_KM = 0.5;
const ACCURACY_M = { ramp: 500, structure: 300, range: 500, interchange: 800, relative: 600 };

const DESTINATION_PREFIX = /往(?:國道?[\d一三]號?)?$/;
const RANGE_GAP =
  /^(?:交流道|路段|出口|入口|匝道|[前後一二三AB.,)]){0,3}[~至到往][過近]?(?:[\d.]{1,6}K|高架)?$/;
const LIST_GAP = /^(?:交流道)?[、及和與+/]?$/;
const NEAR_PREFIX = /(?:(?<!附)近|快到)$/;
const SECTION_SUFFIX = /^(?:交流道)?路段/;
const BEFORE_SUFFIX = /^[AB一二]?(?:交流道|出口|入口|匝道){0,3}[之以]?前(?!往)/;
const AFTER_SUFFIX = /^[AB一二]?(?:交流道|出口|入口|匝道){0,3}(?:之|過)?後(?![方續])/;
const RAMP_SUFFIX =
  /^[AB一二]?(?:交流道)?\.?(?:[南北東西][下上向行])?(?:(出口|下匝道|[接匯轉]|銜接)|入口|上匝道|[剛一]上來)/;

function getSpan({ value: facilities }: FacilityMention): { lowKm: number; highKm: number } | null {
  const lowKm = Math.min(...facilities.map(({ km }) => km));
  const highKm = Math.max(...facilities.map(({ km, endKm }) => endKm ?? km));
  return facilities.length > 1 && highKm - lowKm > MAX_NAMESAKE_SPAN_KM ? null : { lowKm, highKm };
}

function getLandmark({ value: [facility] }: FacilityMention): BilingualName {
  return { zh: facility?.name ?? '', en: facility?.nameEn ?? '' };
}

function findRampKm(
  { value: facilities, textAfter }: FacilityMention,
  travel: Travel | null,
): number | null {
  const match = RAMP_SUFFIX.exec(textAfter);
  if (match === null) return null;
  const type = match[1] === undefined ? 'entrance' : 'exit';
  const ramps = facilities
    .flatMap((facility) => facility.ramps)
    .filter((ramp) => ramp.type === type && ramp.direction === travel?.direction);
  return ramps.length === 0 ? null : ramps.reduce((sum, { km }) => sum + km, 0) / ramps.length;
}

/** Returns the distance from `km` to the next interchange or service area in the direction `sign`. */
function getGapKm(index: FacilityIndex, km: number, sign: number): number {
  const gapsKm = [...index.values()]
    .flat()
    .filter(({ endKm }) => endKm === null)
    .map((facility) => sign * (facility.km - km))
    .filter((gapKm) => gapKm > MIN_GAP_KM);
  return gapsKm.length === 0 ? DEFAULT_GAP_KM : Math.min(...gapsKm);
}

function locateMention(
  mention: FacilityMention,
  index: FacilityIndex,
  travel: Travel | null,
): FacilityMileposts | null {
  const span = getSpan(mention);
  if (span === null) return null;
  const { textBefore, textAfter, value: facilities } = mention;
  const landmark = getLandmark(mention);
  const halfSpanKm = (span.highKm - span.lowKm) / 2;
  const rampKm = findRampKm(mention, travel);
  const km = rampKm ?? span.lowKm + halfSpanKm;
  const toPoint = (pointKm: number, minAccuracyM: number, spreadKm: number): FacilityMileposts => ({
    km: pointKm,
    endKm: null,
    accuracyM: Math.round(minAccuracyM + 1000 * spreadKm),
    landmark,
  });
  const isStructure = facilities.some(({ endKm }) => endKm !== null);
  const isExact = isStructure || RAMP_SUFFIX.test(textAfter);
  const widerGapKm = Math.max(getGapKm(index, km, 1), getGapKm(index, km, -1));
  const isAfter = /[過出]了?$/.test(textBefore) || AFTER_SUFFIX.test(textAfter);
  const isNear = !isExact && NEAR_PREFIX.test(textBefore);
  if (isAfter || isNear || BEFORE_SUFFIX.test(textAfter)) {
    const sign = (travel?.sign ?? 0) * (isAfter ? 1 : -1);
    const edgeKm = km + (isStructure ? sign * halfSpanKm : 0);
    const spreadKm = GAP_SHARE * (sign === 0 ? 2 * widerGapKm : getGapKm(index, edgeKm, sign));
    const wording = isNear ? 'near' : 'relative';
    const offsetKm = Math.min(spreadKm, MAX_OFFSET_KM[isExact ? 'rampOrStructure' : wording]);
    return toPoint(edgeKm + sign * offsetKm, ACCURACY_M.relative, 2 * spreadKm - offsetKm);
  }
  if (isStructure)
    return { km: span.lowKm, endKm: span.highKm, accuracyM: ACCURACY_M.structure, landmark };
  if (rampKm !== null) return toPoint(km, ACCURACY_M.ramp, halfSpanKm);
  const gapShare = SECTION_SUFFIX.test(textAfter) ? 2 * GAP_SHARE : GAP_SHARE / 2;
  return toPoint(km, ACCURACY_M.interchange, halfSpanKm + gapShare * widerGapKm);
}

export function findFacilityMileposts(
  phrase: string,
  index: FacilityIndex,
  travel: Travel | null,
): FacilityMileposts | null {
  const mentions = findFacilityMentions(phrase, index);
  const firstIndex = mentions.findIndex(
    ({ textBefore, textAfter }) =>
      !DESTINATION_PREFIX.test(textBefore) && !textAfter.startsWith('方向'),
  );
  const [first, ...others] = firstIndex < 0 ? [] : mentions.slice(firstIndex);
  const start = first === undefined ? null : locateMention(first, index, travel);
  if (start === null) return null;
  let result = start;
  for (const mention of others) {
    const { textBefore } = mention;
    const end = locateMention(mention, index, travel);
    if (end === null || !(RANGE_GAP.test(textBefore) || LIST_GAP.test(textBefore))) break;
    const kms = [result.km, result.endKm ?? result.km, end.km, end.endKm ?? end.km];
    const [km, endKm] = [Math.min(...kms), Math.max(...kms)];
    if (endKm - km > (textBefore.includes('往') ? MAX_DESTINATION_RANGE_KM : MAX_RANGE_KM)) break;
    if (end.landmark.zh === start.landmark.zh) continue;
    result = {
      km,
      endKm,
      accuracyM: ACCURACY_M.range,
      landmark: start.landmark,
      endLandmark: end.landmark,
    };
  }
  return result;
}
