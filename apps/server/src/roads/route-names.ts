/** Canonical names of numbered routes: 國道1號, 國道1號高架, 國道3甲, 台61線, 台2丙線. */
import { normalizeName, parseChineseNumber } from './names.ts';

export interface RouteDesignation {
  routeClass: 'freeway' | 'expressway' | 'provincial_highway';
  /** 1, 3甲, 61, or 8臨37 for a temporary road. */
  ref: string;
  /** A viaduct that has the kilometres of the freeway beside it. */
  isViaduct: boolean;
}

const NUMBER = String.raw`(\d{1,2}(?!\d)|[二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九])`;
const ROUTE_PATTERN = new RegExp(`^(國道?|台)${NUMBER}號?(臨\\d{1,3}|[甲乙丙丁戊己庚]?)`);
/** Within a text, 國 and 台 also occur in street names: 建國一路, 新台五路. */
const ROUTE_MENTION_PATTERN = /(?:國道|台(?=\d|[一二三四五六七八九十].{0,3}線)).{0,6}/g;
const FIRST_EXPRESSWAY_NUMBER = 61;

/** Reads the route that `text` starts with, in any spelling: 國1, 國道一號, 臺６１線. */
export function parseRouteDesignation(text: string): RouteDesignation | null {
  const [, prefix, digits = '', suffix] = ROUTE_PATTERN.exec(normalizeName(text)) ?? [];
  if (prefix === undefined) return null;
  const routeNumber = /\d/.test(digits) ? Number(digits) : parseChineseNumber(digits);
  const ref = `${routeNumber}${suffix}`;
  if (prefix !== '台') return { routeClass: 'freeway', ref, isViaduct: text.includes('高架') };
  const routeClass = routeNumber >= FIRST_EXPRESSWAY_NUMBER ? 'expressway' : 'provincial_highway';
  return { routeClass, ref, isViaduct: false };
}

export function formatRouteName({ routeClass, ref, isViaduct }: RouteDesignation): string {
  if (routeClass !== 'freeway') return `台${ref}線`;
  return `國道${ref}${/\d$/.test(ref) ? '號' : ''}${isViaduct ? '高架' : ''}`;
}

/** Returns the canonical name of the first route anywhere in `text`. */
export function findRouteName(text: string): string | null {
  const mentions = normalizeName(text).matchAll(ROUTE_MENTION_PATTERN);
  return mentions.map(([mention]) => parseRouteName(mention)).find(Boolean) ?? null;
}

/** Returns the canonical name of the route that `text` starts with. */
export function parseRouteName(text: string): string | null {
  const designation = parseRouteDesignation(text);
  return designation && formatRouteName(designation);
}
