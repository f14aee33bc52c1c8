/** Decodes the police radio's JSON. `srcdetail` names the reporter, so it is never read. */
import { isPositionInBox, TAIWAN_BOX } from '@traffic/core/geo/geometry';
import { z } from 'zod';
import type { FeedResponse, MalformedRecord, PoliceRadioRecord } from '../traffic-feed.ts';
import { cleanComment } from './clean-comment.ts';

/** Real responses have 1,000 records, and comments of under 1,000 characters. */
const MAX_RECORD_COUNT = 20_000;
const MAX_COMMENT_LENGTH = 10_000;
const MAX_FIELD_LENGTH = 200;

const itemsSchema = z.array(z.unknown()).max(MAX_RECORD_COUNT);
const envelopeSchema = z.union(
  [itemsSchema, z.object({ result: itemsSchema }).transform(({ result }) => result)],
  { error: `expected an array or { "result": [...] } of at most ${MAX_RECORD_COUNT} records` },
);

const fieldSchema = z
  .string()
  .max(MAX_FIELD_LENGTH)
  .transform((text) => (/^\p{Unified_Ideograph}*$/u.test(text) ? text : cleanComment(text)));
const optionalFieldSchema = fieldSchema.nullish().transform((text) => text ?? '');
const coordinateSchema = z.coerce.number().catch(0);
const identifiedItemSchema = z.object({
  UID: z
    .string()
    .trim()
    .regex(/^[!-~]{1,64}$/),
});
const itemSchema = identifiedItemSchema.extend({
  roadtype: fieldSchema,
  areaNm: optionalFieldSchema,
  road: optionalFieldSchema,
  direction: optionalFieldSchema,
  comment: z.string().max(MAX_COMMENT_LENGTH).transform(cleanComment),
  x1: coordinateSchema,
  y1: coordinateSchema,
  happendate: z.string().catch(''),
  happentime: z.string().catch(''),
  modDttm: z.string().transform(parseTimestamp).pipe(z.number('expected YYYY-MM-DD HH:MM:SS')),
});

/** The feed's times are UTC+8, with no offset. */
function parseTimestamp(text: string): number | null {
  if (!/^\d{4}-\d\d-\d\d[ T]\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?$/.test(text)) return null;
  const timeMs = Date.parse(`${text.replace(' ', 'T')}+08:00`);
  return Number.isNaN(timeMs) ? null : timeMs;
}

function toRecord(item: z.infer<typeof itemSchema>): PoliceRadioRecord {
  const position = { lat: item.y1, lon: item.x1 };
  return {
    format: 'police_radio',
    officialRef: item.UID,
    category: item.roadtype,
    areaName: item.areaNm,
    road: item.road,
    direction: item.direction,
    comment: item.comment,
    position: isPositionInBox(position, TAIWAN_BOX) ? position : null,
    occurredAt: parseTimestamp(`${item.happendate} ${item.happentime}`) ?? item.modDttm,
    modifiedAt: item.modDttm,
  };
}

/** Throws when `body` is not JSON in one of the two envelopes. */
export function decodePoliceRadioResponse(body: Uint8Array): FeedResponse<PoliceRadioRecord> {
  const envelope = envelopeSchema.safeParse(JSON.parse(new TextDecoder().decode(body)));
  if (!envelope.success) throw new SyntaxError(z.prettifyError(envelope.error));
  const records: PoliceRadioRecord[] = [];
  const malformedRecords: MalformedRecord[] = [];
  for (const item of envelope.data) {
    const result = itemSchema.safeParse(item);
    if (result.success) {
      records.push(toRecord(result.data));
    } else {
      const officialRef = identifiedItemSchema.safeParse(item).data?.UID ?? null;
      malformedRecords.push({ officialRef, reason: z.prettifyError(result.error) });
    }
  }
  return { records, malformedRecords, hasConstantSize: true };
}
