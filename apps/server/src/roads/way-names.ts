/** The names under which drivers know a way. */
import type { BilingualName } from '@traffic/core/api/incident';
import { getEnglishName, toBilingualName } from './english-name.ts';
import type { Way } from './road-repository.ts';

export function getOwnName({ name, nameEn }: Way): BilingualName | null {
  return name === null ? null : { zh: name, en: nameEn ?? getEnglishName(name) };
}

/** Returns 國道1號, 台61線, 縣道106, or a township road such as 北85線. */
export function getRouteName({ routes, ref, isLink }: Way): BilingualName | null {
  if (routes[0] !== undefined) return toBilingualName(routes[0]);
  const firstRef = isLink ? '' : (ref?.split(';')[0] ?? '');
  if (/^\d{3}[甲乙丙丁]?$/.test(firstRef)) return toBilingualName(`縣道${firstRef}`);
  return /^\p{Script=Han}\d[\d-]*$/u.test(firstRef) ? toBilingualName(`${firstRef}線`) : null;
}

/** A provincial highway that is also a city street has both names, as on its signs: 台1線中山路. */
export function getRoadName(way: Way): BilingualName | null {
  if (way.rampName !== null) return toBilingualName(way.rampName);
  const [routeName, ownName] = [getRouteName(way), getOwnName(way)];
  if (routeName === null || ownName === null) return routeName ?? ownName;
  if (way.routes.length === 0) return ownName;
  const isStreet = way.roadClass === 'primary' && /(?:(?<![公道])路|街|大道|段)$/.test(ownName.zh);
  if (!isStreet) return routeName;
  return { zh: routeName.zh + ownName.zh, en: `${routeName.en}, ${ownName.en}` };
}
