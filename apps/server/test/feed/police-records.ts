import { parseRecord } from '../../src/feed/parsing/parse-record.ts';
import { decodePoliceRadioResponse } from '../../src/feed/police-radio/decode-response.ts';

const FREEWAY_1 = '中山高速公路-國道１號';

/** An item as the police radio publishes it. 2026-03-02 is a Monday. */
export function buildItem(comment: string, overrides = {}) {
  return {
    UID: '11503020001-0',
    roadtype: '事故',
    areaNm: FREEWAY_1,
    road: '',
    direction: '',
    comment,
    x1: '121.73577',
    y1: '25.122896',
    happendate: '2026-03-02',
    happentime: '07:55:00.0000000',
    modDttm: '2026-03-02 07:58:00.0',
    srcdetail: '聽眾',
    region: 'N',
    ...overrides,
  };
}

export const decodeItems = (items: unknown) =>
  decodePoliceRadioResponse(Buffer.from(JSON.stringify(items)));

export const buildRecord = (comment: string, overrides = {}) =>
  decodeItems([buildItem(comment, overrides)]).records[0];

export function parseComment(comment: string, overrides = {}) {
  const record = buildRecord(comment, overrides);
  return parseRecord(record, { editedAt: new Date(record.modifiedAt), rewrittenAt: null });
}
