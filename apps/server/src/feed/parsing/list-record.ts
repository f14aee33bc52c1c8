import type { FeedRecord } from '../traffic-feed.ts';

const MAX_LINE_COUNT = 30;
const LEADING_NOTES = /^[^*\n]{0,2}\*[^\n]*\*/;
const TITLE_OR_NUMBER = /^ ?(?:[<【][^<>【】]{2,8}[>】]|\(?\d\d?[.、)](?!\d))/;
const ROAD_TERM = /[路街橋道線高快]/;

/**
 * A rush-hour summary lists one congested road per line. Returns a record for each line, with
 * `#2`, `#3` and so on after the `officialRef` of all but the first; any other record as it is.
 */
export function splitListRecord<Item extends FeedRecord>(record: Item): Item[] {
  if (record.format !== 'police_radio' || record.category !== '阻塞') return [record];
  if (record.direction !== '' || !record.comment.includes('\n')) return [record];
  const notes = LEADING_NOTES.exec(record.comment)?.[0] ?? '';
  const lines = record.comment
    .slice(notes.length)
    .split('\n')
    .map((line) => line.replace(TITLE_OR_NUMBER, '').trim())
    .filter((line) => ROAD_TERM.test(line.replace(/(?:請|建議).*/, '')));
  if (lines.length < 2 || lines.length > MAX_LINE_COUNT) return [record];
  return lines.map((line, index) => ({
    ...record,
    officialRef: index === 0 ? record.officialRef : `${record.officialRef}#${index + 1}`,
    comment: notes + line,
  }));
}
