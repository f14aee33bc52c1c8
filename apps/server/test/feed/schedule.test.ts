import { afterEach, expect, test, vi } from 'vitest';
import { findActiveUntil } from '../../src/feed/schedule/schedule.ts';
import { parseComment } from './police-records.ts';

const toTimeMs = (time) => Date.parse(`2026-${time.replace(' ', 'T')}+08:00`);
const parseWorks = (comment, overrides = {}) =>
  parseComment(comment, { roadtype: '道路施工', ...overrides }).schedule;

afterEach(() => vi.unstubAllEnvs());

// Each record is published on Monday 2026-03-02 at 07:55.
test.each([
  ['至115/3/4 17:00止', ['03-02 08:00', '03-04 16:59'], ['03-04 17:00']],
  [
    '每日8時至17時，至115/3/4止',
    ['03-02 08:00', '03-04 16:59'],
    ['03-03 07:59', '03-03 17:00', '03-05 09:00'],
  ],
  [
    '自115年3月3日當日8時30分起至16時止',
    ['03-03 08:30'],
    ['03-02 09:00', '03-03 08:29', '03-04 09:00'],
  ],
  ['自115年3月3日13時至6日20時止', ['03-03 13:00', '03-05 02:00'], ['03-03 12:00', '03-06 20:00']],
  ['自115年3月3、5、10日每日9時起至16時止', ['03-05 10:00', '03-10 10:00'], ['03-04 10:00']],
  [
    '於3月3日至4日每日晚上10時至翌日上午6時止',
    ['03-03 22:00', '03-05 05:59'],
    ['03-03 03:00', '03-04 12:00', '03-05 22:00'],
  ],
  [
    '時間:3/3(二)~3/4(三).23~隔日06時',
    ['03-04 01:00', '03-04 23:00'],
    ['03-02 23:30', '03-04 07:00'],
  ],
  ['今晚 2100-0600', ['03-02 21:00', '03-03 05:59'], ['03-02 08:00', '03-03 21:30']],
  ['今明兩晚 21:00-06:00', ['03-02 22:00', '03-04 05:00'], ['03-04 22:00']],
  ['時間:22時~隔日6時', ['03-02 22:00'], ['03-02 08:00', '03-03 22:00']],
  ['今( 2 )日上午09點30分到下午4點00分', ['03-02 15:59'], ['03-02 09:00', '03-02 16:00']],
  ['於今(2)日17時實施封閉，翌(3)日7時視天候開放', ['03-03 06:00'], ['03-02 16:00', '03-03 07:00']],
  ['自10/5~115年5/5止', ['03-02 08:00', '05-05 23:00'], ['05-06 00:00']],
  ['今晚 22-06 全線封閉', ['03-02 22:00'], ['03-02 08:00']],
  ['時間:22時~隔日06時(預計2145交維佈設)', ['03-02 23:00'], ['03-02 21:00']],
  ['3月3日至5日每日上午8時至當日晚上6時止', ['03-04 17:00'], ['03-04 19:00']],
  ['115.3.4-5 23:00~翌日06:00', ['03-05 23:00'], ['03-02 23:00']],
  ['*0758交大:預計至17時*.外.施工', ['03-02 16:59'], ['03-02 17:00']],
  ['自114年3月3日8時起至17時止', ['03-03 09:00'], ['03-02 09:00']],
  ['至3月9日止，開放時間為「8:50~9:00；9:50~10:00」', ['03-03 09:20'], ['03-10 09:55']],
  ['預計1630撤除', ['03-02 16:29'], ['03-02 16:30']],
  [
    '12K+800至13K+500，每日08:00至12:00及13:00至17:00，至3月9日止',
    ['03-03 11:00', '03-03 14:00'],
    ['03-03 12:30'],
  ],
  ['至3月9日止，每日8時至11時，中午12時至13時放行', ['03-03 09:00'], ['03-03 12:30']],
  [
    '至115年6月30日止，每日8時至17時(假日不施工)',
    ['03-06 09:00'],
    ['03-07 09:00', '03-08 09:00', '05-01 09:00', '06-19 09:00'],
  ],
  [
    '至115年6月30日止，每日8時至17時(假日施工、連續假期不施工)',
    ['03-07 09:00'],
    ['04-03 09:00', '04-06 09:00'],
  ],
  [
    '至3月31日止，週二至週六每晚2000-0600',
    ['03-03 21:00', '03-08 05:00'],
    ['03-02 21:00', '03-08 21:00'],
  ],
  ['自114年1月1日起連續假日期間禁止大貨車通行', ['05-02 12:00'], ['03-07 12:00']],
])('%s', (comment, activeTimes, inactiveTimes) => {
  const schedule = parseWorks(comment);
  const isActive = (time) => findActiveUntil(schedule, toTimeMs(time)) !== null;
  expect([...activeTimes, ...inactiveTimes].filter(isActive)).toEqual(activeTimes);
});

test.each(['外側施工', '台61線12K+800~13K+500', '中山路40~60號', '2月3日坍方，每30分鐘放行5分鐘'])(
  'finds no schedule in %s',
  (comment) => {
    expect(parseWorks(comment)).toBeNull();
  },
);

test.each([
  ['2027-02-03', true],
  ['2027-02-04', false],
  ['2030-01-31', true],
  ['2030-02-05', false],
])('around the lunar New Year, works that pause on 假日 run on %s: %s', (date, expected) => {
  const schedule = parseWorks('至120年1月1日止，每日8時至17時(假日不施工)');
  expect(findActiveUntil(schedule, Date.parse(`${date}T09:00+08:00`)) !== null).toBe(expected);
});

test('the estimated clearance of an accident is no schedule', () => {
  expect(parseComment('3車追撞 預計08:20排除').schedule).toBeNull();
});

test('a precautionary closure has its schedule in any category', () => {
  const schedule = parseWorks('於3/2下午1700實施預警性封閉，並於隔天3/3早上0800視天候開放', {
    roadtype: '災變',
  });
  expect(findActiveUntil(schedule, toTimeMs('03-02 12:00'))).toBeNull();
  expect(findActiveUntil(schedule, toTimeMs('03-02 17:00'))).toBe(toTimeMs('03-03 08:00'));
});

test('a note after midnight does not move 今晚', () => {
  const schedule = parseWorks('*0100北控:施工中*今晚22--6時', { modDttm: '2026-03-03 01:00:10.5' });
  expect(findActiveUntil(schedule, toTimeMs('03-03 02:00'))).toBe(toTimeMs('03-03 06:00'));
});

test('works that a note reports past their end lose their schedule', () => {
  expect(
    parseWorks('*1801分隊:施工持續中*時間:預計至17時', { modDttm: '2026-03-02 18:02:00.1' }),
  ).toBeNull();
});

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'ignores the server time zone %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(findActiveUntil(parseWorks('今晚 2100-0600'), toTimeMs('03-02 21:00'))).toBe(
      toTimeMs('03-03 06:00'),
    );
  },
);
