import { expect, test } from 'vitest';
import { createContentFilter } from '../../src/community/content-filter.ts';

const filter = createContentFilter(['', ' (.*) ', 'Cheap Loans']);

test.each([
  ['前面有酒測', 'checkpoint_not_allowed'],
  ['酒 . 測', 'checkpoint_not_allowed'],
  ['酒🍺测', 'checkpoint_not_allowed'],
  ['警察在抓酒駕', 'checkpoint_not_allowed'],
  ['ＤＵＩ check-point', 'checkpoint_not_allowed'],
  ['幹你娘', 'content_not_allowed'],
  ['F.Ü.C.K', 'content_not_allowed'],
  ['真是shit啊', 'content_not_allowed'],
  ['CHEAPLOANS', 'content_not_allowed'],
])('refuses %s with %s', (text, code) => {
  expect(() => filter.assertAllowed('note', text)).toThrow(expect.objectContaining({ code }));
});

test.each([
  '',
  '主幹道靠北側施工',
  '台灣菸酒測速照相',
  '警察到場支援交通',
  '大智障礙物已排除',
  '疑似酒駕，蛇行',
  'Two cars hit the barrier near Shiding',
  "A truck's hit the bridge at Shitan",
  'Fire retardant on the road',
])('allows %j', (text) => {
  expect(filter.isAllowed(text)).toBe(true);
});
