/** Kilometre references: `在27.6公里`, `86K+900`, `13~15K`. */
import { toKm } from '../../roads/path-geometry.ts';
import { parseRouteName } from '../../roads/route-names.ts';
import type { CommentParts } from './notes.ts';

export interface MilepostReference {
  /** As `parseRouteName` returns it, or a road with no mileposts: 縣道193線, 台20臨105線. */
  route: string;
  km: number;
  endKm: number | null;
}

type KilometreRange = Omit<MilepostReference, 'route'>;

const ROUTE =
  /台\d\d?臨\d{1,3}線?|(?:國道?|台)(?:\d\d?(?![\dK.])|\d\d?(?=\.\D)|[一二三四五六八九十](?=[號線甲丁高南北東西雙]|$))[號甲乙丙丁戊己庚]?線?(?:高架)?|(?:[縣市]道|~縣)\d{3}[甲乙丙]?線?|\d{3}[甲乙丙]?[縣市]道/g;

const NUMBER = '\\d{1,7}(?:\\.\\d{1,4})?';
const UNIT = '(?:K(?![M/])(?:\\+(\\d{1,3}))?|公里)';
const HEADER_RANGE = new RegExp(`在(${NUMBER})公里(?:到(${NUMBER})公里)?`);
const BODY_RANGE = new RegExp(
  `(?<![\\d+]|\\d\\.)(${NUMBER})(?:${UNIT}|(?=[~至到]${NUMBER}(?:K|公里)))` +
    `(?:(?:[^\\d,。~至到]{0,8}[~至到]|[~至到]?[^\\d,。]{0,4}至)(${NUMBER})${UNIT})?`,
  'g',
);
/** A length, a speed, a distance from a landmark, or the position of another incident. */
const NOT_A_MILEPOST_PREFIX =
  /(?:(?:回堵|壅塞|後方|前方|[車時]速|速限|低於|長度|綿延|距離?|工區前)[^,。.K里]{0,4}|[前後]約?|(?:受|因|觀看)[^,。.]{0,10})$/;
const CORRECTION = new RegExp(
  `(?:更正(?:公里數|位置|方向|為)?[:.係在]{0,3}|(?<!回堵|尾端)目前在)(${NUMBER})(?:K|公里)`,
);
const SAME_MILEPOST_TOLERANCE_KM = 1;

function toRouteName(text: string): string | null {
  // 台1高架 is a road of its own, with no mileposts.
  if (/^台[1一]線?高架/.test(text)) return null;
  if (text.includes('臨')) return text.replace(/線?$/, '線');
  if (/[縣市]/.test(text)) return `縣道${/\d+[甲乙丙]?/.exec(text)?.[0]}線`;
  return parseRouteName(text);
}

/** Returns the routes in `text`, except destinations such as 往國1. */
export function findRouteNames(text: string): string[] {
  return [...text.matchAll(ROUTE)]
    .filter(
      ({ index }) =>
        !/[往接匯轉]|(?<![北南])[上下]$/.test(text.slice(Math.max(0, index - 2), index)),
    )
    .flatMap(([match]) => toRouteName(match) ?? []);
}

function toOptionalKm(kilometres: string | undefined, metres?: string): number | null {
  return kilometres === undefined ? null : toKm(kilometres, metres);
}

function findHeaderRange({ header, body }: CommentParts): KilometreRange | null {
  // An operator's note sometimes displaces the header into the body.
  const match = HEADER_RANGE.exec(header) ?? HEADER_RANGE.exec(/^\.?在.*/.exec(body)?.[0] ?? '');
  return match && { km: Number(match[1]), endKm: toOptionalKm(match[2]) };
}

function findBodyRange(
  phrase: string,
): (KilometreRange & { route?: string; isFormal: boolean }) | null {
  const text = phrase.replace(new RegExp(`^\\.?${HEADER_RANGE.source}`), '');
  for (const match of text.matchAll(BODY_RANGE)) {
    const prefix = text.slice(Math.max(0, match.index - 30), match.index);
    if (NOT_A_MILEPOST_PREFIX.test(prefix)) continue;
    const route = findRouteNames(prefix).at(-1);
    return {
      km: toKm(match[1], match[2]),
      endKm: toOptionalKm(match[3], match[4]),
      route,
      isFormal: route !== undefined || match[0].includes('+'),
    };
  }
  return null;
}

function containsKm({ km, endKm }: KilometreRange, otherKm: number): boolean {
  const [lowKm, highKm] = [Math.min(km, endKm ?? km), Math.max(km, endKm ?? km)];
  return (
    otherKm > lowKm - SAME_MILEPOST_TOLERANCE_KM && otherKm < highKm + SAME_MILEPOST_TOLERANCE_KM
  );
}

function isFollowedByRange(phrase: string): boolean {
  return /[、及](?:[^\d,。]{1,8}\()?[\d.]{1,8}K/.test(phrase);
}

/**
 * Returns the readings of a comment's kilometres, most credible first. An operator copies the
 * header from the road authority's text, rounded and sometimes mistyped, so that text comes first.
 */
export function parseMileposts(
  parts: CommentParts,
  phrase: string,
  route: string | null,
): MilepostReference[] {
  const header = findHeaderRange(parts);
  const body = findBodyRange(phrase);
  const references: MilepostReference[] = [];
  function addReference(range: KilometreRange | null, name = route): void {
    if (range !== null && name !== null)
      references.push({ route: name, km: range.km, endKm: range.endKm });
  }

  const correctedKm = toOptionalKm(CORRECTION.exec(parts.leadingNotes.join('*'))?.[1]);
  if (correctedKm !== null) addReference({ km: correctedKm, endKm: null });
  if (body !== null) {
    // 國道1號高架 starts with 國道1號.
    const isSameRoute = body.route === undefined || route?.startsWith(body.route) === true;
    const agrees = header === null || containsKm(header, body.km);
    // The header may span several ranges of the text.
    const isLessComplete =
      header !== null &&
      header.endKm !== null &&
      (body.endKm === null ||
        (agrees && containsKm(header, body.endKm) && isFollowedByRange(phrase)));
    if (
      header === null ||
      (body.isFormal && (isSameRoute || agrees) && !(isLessComplete && isSameRoute))
    ) {
      addReference(
        header !== null && isLessComplete ? header : body,
        isSameRoute ? route : body.route,
      );
      if (!isSameRoute) return references;
    }
  }
  addReference(header);
  return references;
}
