import type { FeedRecord } from '../traffic-feed.ts';

const MAX_LINE_COUNT = 30;
const LEADING_NOTES = /^[^*\n]{0,2}\*[^\n]*\*/;
const TITLE_OR_NUMBER = /^ ?(?:[<【][^<>【】]{2,8}[>】]|\(?\d\d?[.、)](?!\d))/;
const ROAD_TERM = /[路街橋道線高快]/;
const DIRECTION_START = /^(?:南下|北上|[東西][向行])/;
const LINE_BREAK = /\n|\/(?= ?(?:南下|北上|[東西][向行]))/;

/**
 * A rush-hour summary lists one congested road per line, and other records one carriageway per
 * line. Returns a record for each line, with `#2`, `#3` and so on after the `officialRef` of all but
 * the first; any other record as it is.
 */
export function splitListRecord<Item extends FeedRecord>(record: Item): Item[] {
  if (record.format !== 'police_radio' || !LINE_BREAK.test(record.comment)) return [record];
  const notes = LEADING_NOTES.exec(record.comment)?.[0] ?? '';
  const allLines = record.comment
    .slice(notes.length)
    .split(LINE_BREAK)
    .map((line) => line.replace(TITLE_OR_NUMBER, '').trim());
  const isCongestion = record.category === '阻塞';
  // After an accident or works, a second line in the same direction is its traffic queue.
  const isCarriagewayList =
    allLines.every((line) => line.length > 2 && DIRECTION_START.test(line)) &&
    (isCongestion || new Set(allLines.map((line) => line.charAt(0))).size === allLines.length);
  if (!isCarriagewayList && (!isCongestion || record.direction !== '')) return [record];
  const lines = allLines.filter(
    (line) => isCarriagewayList || ROAD_TERM.test(line.replace(/(?:請|建議).*/, '')),
  );
  if (lines.length < 2 || lines.length > MAX_LINE_COUNT) return [record];
  return lines.map((line, index) => ({
    ...record,
    officialRef: index === 0 ? record.officialRef : `${record.officialRef}#${index + 1}`,
    direction: '',
    comment: notes + line,
  }));
}
