import type { FeedRecord } from '../traffic-feed.ts';
import { compactText } from './compact-text.ts';
import { KIND_BY_CATEGORY } from './event-vocabulary.ts';
import { DIRECTIONS } from './location.ts';
import { findRouteNames } from './mileposts.ts';

interface UnknownValue {
  officialRef: string;
  /** As the publisher names it. */
  field: string;
  value: string;
}

export function findUnknownValues(record: FeedRecord): UnknownValue[] {
  if (record.format !== 'police_radio') return [];
  const fields: [field: string, value: string, isKnown: (text: string) => boolean][] = [
    ['roadtype', record.category, (text) => KIND_BY_CATEGORY.has(text)],
    [
      'direction',
      record.direction,
      (text) => text === '' || DIRECTIONS.some(([, pattern]) => pattern.test(text)),
    ],
    [
      'areaNm',
      record.areaName,
      (text) => /^$|^..[縣市]|^其它/.test(text) || findRouteNames(text).length > 0,
    ],
  ];
  return fields
    .filter(([, value, isKnown]) => !isKnown(compactText(value)))
    .map(([field, value]) => ({ officialRef: record.officialRef, field, value }));
}
