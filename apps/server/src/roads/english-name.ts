/** English names that an English voice can read. */
import type { BilingualName } from '@traffic/core/api/incident';
import { pinyin } from 'pinyin-pro';
import { normalizeName, parseChineseNumber } from './names.ts';
import { GENERIC_TERMS, PLACE_NAMES, SYLLABLES } from './english-vocabulary.ts';
import { formatRouteName, parseRouteDesignation } from './route-names.ts';

const BRANCH_SUFFIXES = '甲乙丙丁戊己庚';
const COMPASS_WORDS: Record<string, string> = { 東: 'East', 西: 'West', 南: 'South', 北: 'North' };
const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};
const ORDINAL_RULES = new Intl.PluralRules('en', { type: 'ordinal' });

const joinAlternatives = (terms: object): string =>
  Object.keys(terms)
    .toSorted((first, second) => second.length - first.length)
    .join('|');
const PLACE_NAME_PATTERN = new RegExp(joinAlternatives(PLACE_NAMES), 'g');
const GENERIC_TERM_PATTERN = new RegExp(`(?:${joinAlternatives(GENERIC_TERMS)})$`);
/** As in 西屯三交流道 and 十一號橋. */
const STRUCTURE_NUMBER_PATTERN = /(?:[一二三四五六七八九十]{1,3}號|(?<=..)[一二三四])$/;
const HAN_PATTERN = /\p{Script=Han}+/gu;

function romanizeWord(word: string): string {
  const text = pinyin(word, { toneType: 'none', type: 'all' })
    .map(({ origin, pinyin: syllable }) => SYLLABLES[origin] ?? syllable.replace('ü', 'u'))
    .map((syllable, index) => (index > 0 && /^[aeo]/.test(syllable) ? `'${syllable}` : syllable))
    .join('');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Translates the generic terms at the end of `word`, and romanizes the proper name before them. */
function translateWord(word: string): string {
  const terms: string[] = [];
  let properName = word;
  for (let match; (match = GENERIC_TERM_PATTERN.exec(properName));) {
    // The 橋 of 板橋交流道 belongs to the proper name.
    if (match[0].length === 1 && match.index === 1 && (terms.length > 0 || match[0] === '橋'))
      break;
    terms.unshift(GENERIC_TERMS[match[0]] ?? '');
    properName = properName.slice(0, match.index);
  }
  if (terms[0] === 'Road' || terms[0] === 'Street') {
    const [, baseName, compassPoint = '', digits] =
      /^(.{2,}?)([東西南北])?(十?[一二三四五六七八九]|十)?$/.exec(properName) ?? [];
    if (digits !== undefined) {
      const ordinal = parseChineseNumber(digits);
      terms.unshift(`${ordinal}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(ordinal)] ?? 'th'}`);
    }
    terms.unshift(COMPASS_WORDS[compassPoint] ?? '');
    properName = baseName ?? properName;
  } else if (terms.length > 0) {
    properName = properName.replace(
      STRUCTURE_NUMBER_PATTERN,
      (digits) => ` ${parseChineseNumber(digits.replace('號', ''))}`,
    );
  }
  const romanizedName = properName
    .replace(PLACE_NAME_PATTERN, (placeName) => ` ${PLACE_NAMES[placeName]} `)
    .replace(HAN_PATTERN, romanizeWord);
  return ` ${romanizedName} ${terms.join(' ')} `;
}

function formatRef(ref: string): string {
  return ref
    .replace('臨', ' Temporary ')
    .replace(/\D$/, (suffix) => 'ABCDEFG'.charAt(BRANCH_SUFFIXES.indexOf(suffix)));
}

function translateName(name: string): string[] {
  const route = parseRouteDesignation(name);
  if (route !== null && name.startsWith(formatRouteName(route))) {
    const routeType = route.routeClass === 'freeway' ? 'Freeway' : 'Provincial Highway';
    const routeName = `${routeType} ${formatRef(route.ref)}${route.isViaduct ? ' Elevated' : ''}`;
    const remainder = name.slice(formatRouteName(route).length);
    return remainder === '匝道' ? [`${routeName} Ramp`] : [routeName, ...translateName(remainder)];
  }
  const countyRef = /^(?:[縣市]道)?(\d{3}[甲乙丙丁]?)(?:[縣市]道|線|號)?$/.exec(name)?.[1];
  if (countyRef !== undefined) return [`County Highway ${formatRef(countyRef)}`];
  // An English address runs from the smallest unit to the largest.
  const unit = /(\d{1,5}(?:[-之]\d{1,3})?)([段巷弄])$/.exec(name);
  if (unit !== null) {
    const [, unitNumber = '', unitTerm = ''] = unit;
    const unitName = `${GENERIC_TERMS[unitTerm]} ${unitNumber.replace('之', '-')}`;
    return [unitName, ...translateName(name.slice(0, unit.index))];
  }
  return [name.replace(HAN_PATTERN, translateWord)];
}

/** Returns `taggedName` if it is in Latin script, else a translation with no Chinese characters. */
export function getEnglishName(chineseName: string, taggedName?: string | null): string {
  if (taggedName && !/\p{Script=Han}/u.test(taggedName)) return taggedName;
  if (/^[ -~]*$/.test(chineseName)) return chineseName;
  return translateName(normalizeName(chineseName))
    .map((part) =>
      part
        .replace(/[^!-~]+/g, ' ')
        .replace(/(?<=\() | (?=[),])/g, '')
        .trim(),
    )
    .filter((part) => part !== '')
    .join(', ');
}

export function toBilingualName(chineseName: string): BilingualName {
  return { zh: chineseName, en: getEnglishName(chineseName) };
}
