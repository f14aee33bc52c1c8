/** Spelling rules for Chinese road, route and place names. */

const CHINESE_DIGITS = '一二三四五六七八九';

/** Parses 一 to 九十九. */
export function parseChineseNumber(text: string): number {
  const getDigit = (character: string): number =>
    character === '' ? 0 : CHINESE_DIGITS.indexOf(character) + 1;
  const [tens = '', ones] = text.split('十');
  return ones === undefined ? getDigit(tens) : (getDigit(tens) || 1) * 10 + getDigit(ones);
}

/** Returns the displayed spelling: half-width characters, and 台 for 臺. */
export function normalizeSpelling(text: string): string {
  return text.normalize('NFKC').replaceAll('臺', '台').trim();
}

/** Returns the search key: `normalizeSpelling` with no spaces and with digits before 段. */
export function normalizeName(name: string): string {
  return normalizeSpelling(name)
    .replace(/\s/g, '')
    .replace(/(?:十?[一二三四五六七八九]|十)(?=段)/g, (text) => String(parseChineseNumber(text)));
}

/** Splits a compound name such as 福爾摩沙高速公路／碧潭橋 or 過港隧道-旗津方向. */
export function splitCompoundName(name: string): string[] {
  return normalizeSpelling(name)
    .split(/[/;()]|(?<=[道橋路街段])-/)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}
