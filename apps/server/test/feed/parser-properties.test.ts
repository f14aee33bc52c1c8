import { runInNewContext } from 'node:vm';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitListRecord } from '../../src/feed/parsing/list-record.ts';
import { parseRecord } from '../../src/feed/parsing/parse-record.ts';
import { cleanComment } from '../../src/feed/police-radio/clean-comment.ts';
import { trackRecord } from '../../src/feed/record-history.ts';
import { findRecordActiveUntil, getRecordEnd } from '../../src/feed/record-lifetime.ts';
import { buildRecord, parseComment } from './police-records.ts';

const PHRASES = [
  '北上在27.6公里',
  '台9線86K+900至87K+100，',
  '*0804北控:排除.回堵3K*',
  '*0810北控:處理中*',
  '過台中系統.',
  '台灣大道和中山路二段口，',
  '內側車道',
  '全線封閉，',
  '2自小事故.',
  '自115年3月3日至4月1日止，',
  '每日08:00至17:00，',
  '今晚22時至翌日6時，',
  '(假日不施工)',
];
const FRAGMENTS = [
  ...'*./~-+:()#、，\n 0129K年月日時至在路內中',
  '公里',
  '排除',
  '預計',
  '封閉',
  '回堵',
  '受',
  '台',
  '車牌',
  '假日',
  '隔日',
  '<',
  '\ud83d',
];

function interpretComment(comment: string, category: string) {
  const record = { ...buildRecord(''), category, comment: cleanComment(comment) };
  return splitListRecord(record).map((line) => {
    const tracked = trackRecord(line, undefined, { pollCount: 1, nowMs: line.modifiedAt });
    const description = parseRecord(line, tracked);
    return [
      getRecordEnd(tracked, description),
      findRecordActiveUntil(tracked, description, line.modifiedAt) ?? 0,
    ];
  });
}

test('arbitrary text gives valid times and never throws', async () => {
  const piece = fc.oneof(
    fc.constantFrom(...FRAGMENTS, ...PHRASES),
    fc.nat(3000).map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  await fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 40, size: 'max' }),
      fc.constantFrom('道路施工', '阻塞', '其他'),
      (pieces, category) => {
        for (const timeMs of interpretComment(pieces.join(''), category).flat()) {
          expect(new Date(timeMs).getUTCFullYear()).toBeLessThan(2300);
        }
      },
    ),
    { seed: 1, numRuns: 1500 },
  );
});

test('character width, spacing and 台/臺 do not change a description', async () => {
  const toFullWidth = (text) =>
    text.replace(/[!-~]/g, (ascii) => String.fromCharCode(ascii.charCodeAt(0) + 0xfee0));
  const variation = fc.record({
    isWide: fc.boolean(),
    isFormal: fc.boolean(),
    space: fc.constantFrom('', '', ' ', '\t', '\u3000 '),
  });
  await fc.assert(
    fc.property(
      fc.subarray(PHRASES),
      fc.array(variation, { minLength: 7 }),
      (phrases, variations) => {
        const comment = phrases.join('');
        const variant = (comment.match(/\d+|./g) ?? []).map((token, index) => {
          const { isWide, isFormal, space } = variations[index % variations.length];
          return (
            (isWide ? toFullWidth(token) : token).replace('台', isFormal ? '臺' : '台') + space
          );
        });
        const overrides = { roadtype: '道路施工' };
        expect(parseComment(variant.join(''), overrides)).toEqual(parseComment(comment, overrides));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

// At 10 times the adapter's limit, a linear pass takes milliseconds and a quadratic one minutes.
// The script timeout turns that into a failure, which the test timeout cannot do for blocking code.
test('repetitive text far above the length limit terminates', async () => {
  const units = [
    ...FRAGMENTS,
    ...(
      await fc.sample(fc.array(fc.constantFrom(...FRAGMENTS), { minLength: 2, maxLength: 3 }), {
        seed: 1,
        numRuns: 20,
      })
    ).map((pieces) => pieces.join('')),
  ];
  for (const [index, unit] of units.entries()) {
    const run = () =>
      interpretComment(`施工${unit.repeat(100_000 / unit.length)}`, index % 4 ? '其他' : '阻塞');
    expect(runInNewContext('run()', { run }, { timeout: 10_000 }), unit).not.toHaveLength(0);
  }
});
