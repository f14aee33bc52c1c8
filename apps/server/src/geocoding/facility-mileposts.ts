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
/** 過頭份 and 楊梅前 mean anywhere up to about half-way to the next interchange. */
const RELATIVE_OFFSET_KM = 0.8;
const ACCURACY_M = {
  ramp: 300,
  structure: 300,
  range: 500,
  interchange: 800,
  relative: 1500,
  section: 2000,
};

const DESTINATION_PREFIX = /往(?:國道?[\d一三]號?)?$/;
const RANGE_GAP =
  /^(?:交流道|路段|出口|入口|匝道|[前後一二三AB.,)]){0,3}[~至到往][過近]?(?:[\d.]{1,6}K)?$/;
const LIST_GAP = /^(?:交流道)?[、及和與+/]?$/;
const BEFORE_SUFFIX = /^[AB一二]?(?:交流道|出口|入口|匝道){0,3}[之以]?前(?!往)/;
const AFTER_SUFFIX = /^[AB一二]?(?:交流道|出口|入口|匝道){0,3}(?:之|過)?後(?![方續])/;
const RAMP_SUFFIX =
  /^[AB一二]?(?:交流道)?\.?(?:[南北東西][下上向行])?(?:(出口|下匝道|[接匯轉]|銜接)|入口|上匝道)/;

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

function locateMention(mention: FacilityMention, travel: Travel | null): FacilityMileposts | null {
  const span = getSpan(mention);
  if (span === null) return null;
  const { textBefore, textAfter, value: facilities } = mention;
  const landmark = getLandmark(mention);
  const halfSpanKm = (span.highKm - span.lowKm) / 2;
  const rampKm = findRampKm(mention, travel);
  const km = rampKm ?? span.lowKm + halfSpanKm;
  const isStructure = facilities.some(({ endKm }) => endKm !== null);
  const isAfter = /[過出]了?$/.test(textBefore) || AFTER_SUFFIX.test(textAfter);
  if (isAfter || BEFORE_SUFFIX.test(textAfter)) {
    const offsetKm = rampKm === null && !isStructure ? RELATIVE_OFFSET_KM : RELATIVE_OFFSET_KM / 3;
    const sign = (travel?.sign ?? 0) * (isAfter ? 1 : -1);
    const edgeKm = km + (isStructure ? sign * halfSpanKm : 0);
    return { km: edgeKm + sign * offsetKm, endKm: null, accuracyM: ACCURACY_M.relative, landmark };
  }
  if (isStructure)
    return { km: span.lowKm, endKm: span.highKm, accuracyM: ACCURACY_M.structure, landmark };
  let accuracyM = rampKm === null ? ACCURACY_M.interchange : ACCURACY_M.ramp;
  if (/^(?:交流道)?路段/.test(textAfter)) accuracyM = ACCURACY_M.section;
  return { km, endKm: null, accuracyM: Math.round(accuracyM + 1000 * halfSpanKm), landmark };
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
  const start = first === undefined ? null : locateMention(first, travel);
  if (start === null) return null;
  let result = start;
  for (const mention of others) {
    const { textBefore } = mention;
    const end = locateMention(mention, travel);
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
