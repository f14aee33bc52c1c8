import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getEnglishName } from '../../src/roads/english-name.ts';
import { normalizeName } from '../../src/roads/names.ts';
import { findRouteName, parseRouteName } from '../../src/roads/route-names.ts';

test.each([
  ['國道1號', 'Freeway 1'],
  ['國道3甲', 'Freeway 3A'],
  ['國道1號高架', 'Freeway 1 Elevated'],
  ['國道1號匝道', 'Freeway 1 Ramp'],
  ['臺６１線', 'Provincial Highway 61'],
  ['台8臨37線', 'Provincial Highway 8 Temporary 37'],
  ['台1線中山路', 'Provincial Highway 1, Zhongshan Road'],
  ['縣道106甲', 'County Highway 106A'],
  ['忠孝東路四段216巷11弄', 'Alley 11, Lane 216, Section 4, Zhongxiao East Road'],
  ['重慶南路', 'Chongqing South Road'],
  ['建國二路', 'Jianguo 2nd Road'],
  ['長安街', "Chang'an Street"],
  ['板橋', 'Banqiao'],
  ['板橋交流道', 'Banqiao Interchange'],
  ['西屯三交流道', 'Xitun 3 Interchange'],
  ['新竹系統交流道', 'Hsinchu System Interchange'],
  ['機場系統', 'Airport System'],
  ['雪山隧道', 'Xueshan Tunnel'],
  ['Unknown road', 'Unknown road'],
])('translates %s as %s', (chineseName, expected) => {
  expect(getEnglishName(chineseName)).toBe(expected);
});

test('uses a tagged English name only when it has no Chinese characters', () => {
  expect(getEnglishName('羅斯福路', 'Roosevelt Road')).toBe('Roosevelt Road');
  expect(getEnglishName('信義路', '信義 Rd.')).toBe('Xinyi Road');
});

test('an English name is printable ASCII for any input', async () => {
  const fragment = fc.oneof(
    fc.constantFrom('路', '巷', '3', '段', '台', '國道', '十', '號', '橋', '𩵺', '(', '／'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  await fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      expect(getEnglishName(fragments.join(''))).toMatch(/^[ -~]*$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['國1', '國道1號'],
  ['國道十號', '國道10號'],
  ['國道1號汐止五股高架道路', '國道1號高架'],
  ['國道３甲', '國道3甲'],
  ['臺 2 丙', '台2丙線'],
  ['台20臨105', '台20臨105線'],
  ['台106', null],
  ['台北市', null],
])('reads the route %s as %s', (text, expected) => {
  expect(parseRouteName(text)).toBe(expected);
});

test.each([
  ['民雄鄉台1線與中山路口', '台1線'],
  ['台中市台三線31公里', '台3線'],
  ['建國一路', null],
  ['新台五路一段', null],
])('finds in %s the route %s', (text, expected) => {
  expect(findRouteName(text)).toBe(expected);
});

test('spellings of a street share one search key', () => {
  const spellings = ['臺灣大道十段', '台灣大道 10 段', '台灣大道１０段'];
  expect(new Set(spellings.map(normalizeName))).toEqual(new Set(['台灣大道10段']));
});
