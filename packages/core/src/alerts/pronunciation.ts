/** Rewrites names and numbers that a speech synthesizer would misread. */
import type { BilingualName } from '../api/incident.ts';
import type { Language } from '../settings/settings.ts';

const CHINESE_DIGITS = '零一二三四五六七八九';

const ENGLISH_ABBREVIATIONS: Record<string, string> = {
  Rd: 'Road',
  St: 'Street',
  Sec: 'Section',
  Ln: 'Lane',
  Aly: 'Alley',
  Blvd: 'Boulevard',
  Ave: 'Avenue',
  Hwy: 'Highway',
  N: 'North',
  S: 'South',
  E: 'East',
  W: 'West',
};
const ABBREVIATION_PATTERN = new RegExp(
  `\\b(${Object.keys(ENGLISH_ABBREVIATIONS).join('|')})(?:\\.|(?=[ ,]|$))`,
  'g',
);

/** 2 is 二, never 兩; 61 is 六十一; 106 is 一零六. */
function spellRouteNumber(digits: string): string {
  const spelled = [...digits].map((digit) => CHINESE_DIGITS[Number(digit)]);
  if (spelled.length !== 2) return spelled.join('');
  return spelled.join('十').replace(/^一|零$/g, '');
}

/** An English result has Latin characters only, and may be empty. */
export function pronounceName(name: BilingualName, language: Language): string {
  if (language === 'en') {
    return name.en
      .replace(/[^ -\u024f’]|[,()]/g, ' ')
      .replace(ABBREVIATION_PATTERN, (_, word: string) => `${ENGLISH_ABBREVIATIONS[word]} `)
      .replace(/ +/g, ' ')
      .trim();
  }
  return name.zh.replace(
    /^(台|縣道|市道)(\d+)/,
    (_, prefix: string, digits: string) => prefix + spellRouteNumber(digits),
  );
}

/** 45.2K is read as on the traffic radio, so that it is not mistaken for a distance. */
export function pronounceMilepost(milepostKm: number, language: Language): string {
  const kilometre = Number(milepostKm.toFixed(1));
  return language === 'en' ? `at kilometre ${kilometre}` : `${kilometre}公里處`;
}

/** Counts syllables: one per Chinese character or English vowel group, and more per digit. */
export function estimateSpeechDurationS(text: string): number {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return (
    0.2 * countMatches(/[\u4e00-\u9fff.]/g) +
    0.22 * countMatches(/[aeiouy]+/gi) +
    0.3 * countMatches(/[1-9]/g) +
    0.15 * countMatches(/[，,]/g)
  );
}
