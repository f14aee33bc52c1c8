import { describe, expect, test } from 'vitest';
import { cleanComment } from '../../src/feed/police-radio/clean-comment.ts';
import { createPoliceRadioFeed } from '../../src/feed/police-radio/police-radio-feed.ts';
import { startLoopbackServer } from '../community/loopback-server.ts';
import { buildItem, buildRecord, decodeItems } from './police-records.ts';

const item = buildItem('南下在30公里.內.2自小事故', { srcdetail: '王先生 0911222333' });
const RESPONSES = {
  '/envelope': [200, { result: [item], count: 1, version: '1.0' }],
  '/array': [200, [item]],
  '/unavailable': [503, {}],
  '/other-shape': [200, { message: 'maintenance' }],
};
const url = await startLoopbackServer(async (request) => {
  if (request.headers.accept !== '*/*') return [406, {}];
  return RESPONSES[request.url] ?? new Promise(() => {});
});
const fetchPath = (path, options = {}) =>
  createPoliceRadioFeed({ url: url + path, ...options }).fetchResponse();

describe('adapter', () => {
  test.each(['/envelope', '/array'])('reads %s, without the reporter', async (path) => {
    const { records } = await fetchPath(path);
    expect(records).toMatchObject([
      { officialRef: '11503020001-0', modifiedAt: Date.parse('2026-03-01T23:58:00Z') },
    ]);
    expect(JSON.stringify(records)).not.toMatch(/王先生|0911/);
  });

  test.each([
    ['/unavailable', {}, /HTTP 503/],
    ['/other-shape', {}, /expected an array/],
    ['/array', { maxSizeBytes: 100 }, /more than 100 bytes/],
    ['/no-response', { timeoutMs: 20 }, /timeout/i],
  ])('rejects %s with %o', async (path, options, expectedMessage) => {
    await expect(fetchPath(path, options)).rejects.toThrow(expectedMessage);
  });

  test('skips malformed records and keeps the others', () => {
    const { records, malformedRecords } = decodeItems([
      null,
      { ...item, UID: 'A', modDttm: 'yesterday' },
      { ...item, UID: 'B', comment: '車'.repeat(10_001) },
      item,
    ]);
    expect(records).toHaveLength(1);
    expect(malformedRecords.map(({ officialRef }) => officialRef)).toEqual([null, 'A', 'B']);
    expect(malformedRecords[1].reason).toContain('modDttm');
  });

  test.each(['', '0.0', 'unknown'])('reads the coordinate "%s" as no position', (value) => {
    expect(buildRecord('事故', { x1: value, y1: value }).position).toBeNull();
  });
});

describe('cleanComment', () => {
  test.each([
    ['自小XYZ-9876未開車燈', '自小 未開車燈'],
    ['自小ＸＹＺ－９８７６蛇行', '自小 蛇行'],
    ['大貨987--Q9掉落物', '大貨 掉落物'],
    ['機車xyz9876誤闖', '機車 誤闖'],
    ['小貨車(車牌:9876)蛇行', '小貨車 蛇行'],
    ['車號***-9876低速', '低速'],
    ['廂型車9876.未開大燈', '廂型車 .未開大燈'],
    ['拖板車:9876 沿路掉東西', '拖板車 沿路掉東西'],
    ['卡車**9876逼車', '卡車 逼車'],
    ['貨櫃車98-**蛇行', '貨櫃車 蛇行'],
    ['自小(9876XY)蛇行', '自小 蛇行'],
    ['陳先生通報 1老先生誤闖', '民眾通報 1老先生誤闖'],
    ['王大明先生通報 過林口陳小姐通報', '民眾通報 過林口民眾通報'],
    ['施工 聯絡人:王大明', '施工'],
    ['請洽0911-222-333或(02)2345-6789', '請洽或'],
    ['第一行<br>第二行<b>粗體</b>\u0000', '第一行\n第二行粗體'],
  ])('%s', (comment, expected) => {
    expect(cleanComment(comment)).toBe(expected);
  });

  test.each([
    '今晚 2100-0600 施工，請改道',
    '12K+500-18K路段',
    '13-15K',
    '國姓路段',
    '*0820北控:自小**0804北控:處理中*',
    '*0804北控:排除*',
    '內線3車 1030排除',
  ])('keeps %s', (comment) => {
    expect(cleanComment(comment)).toBe(comment);
  });
});
