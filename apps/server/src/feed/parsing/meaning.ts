/** What happened, and whether it is over. */
import type { IncidentKind, IncidentSubject, IncidentSummary } from '@traffic/core/api/incident';
import { findClearance } from './clearance.ts';
import { hasAlternatingTraffic, isClosure } from './closure.ts';
import { removeAdvice } from './compact-text.ts';
import {
  KIND_BY_CATEGORY,
  KIND_OVERRIDES,
  KINDS_BY_TEXT,
  MOBILE_ROADWORKS,
  SUBJECT_BY_CATEGORY,
  SUBJECTS,
  SUBJECTS_BY_KIND,
} from './event-vocabulary.ts';
import { parseLanes } from './lanes.ts';
import type { CommentParts } from './notes.ts';
import { parseTrafficQueue, type TrafficQueueDescription } from './traffic-queue.ts';

export interface Meaning {
  /** Null for a notice, such as a full car park, which never becomes an incident. */
  kind: IncidentKind | null;
  summary: IncidentSummary;
  isCleared: boolean;
  trafficQueue: TrafficQueueDescription | null;
}

/** A notice lists what would close the road: 遇颱風、緊急事故等情形. */
const HYPOTHETICAL_CLAUSE = /(?:[如若倘]|^|[,.。()])遇[^。]*/g;
const CORRECTION = /係|為|更正/;

function parseKind(category: string, { body, leadingNotes }: CommentParts): IncidentKind | null {
  // With a correction (係拋錨車), the operator changes the category and leaves the report as it was.
  const isCorrected = leadingNotes.some((note) => CORRECTION.test(note));
  const override = KIND_OVERRIDES.find(
    ({ kind, pattern, categories }) =>
      (kind === null || !isCorrected) &&
      (categories?.includes(category) ?? true) &&
      pattern.test(body),
  );
  if (override !== undefined) return override.kind;
  const kind = KIND_BY_CATEGORY.get(category) ?? 'by_text';
  if (kind === 'notice') return null;
  if (kind !== 'by_text') return kind;
  const statement = body.replace(HYPOTHETICAL_CLAUSE, '');
  return KINDS_BY_TEXT.find(([, pattern]) => pattern.test(statement))?.[0] ?? null;
}

function parseSubject(kind: IncidentKind, text: string): IncidentSubject | undefined {
  if (kind === 'roadworks' && MOBILE_ROADWORKS.test(text)) return 'mobile_roadworks';
  const allowedSubjects = SUBJECTS_BY_KIND[kind];
  return SUBJECTS.find(
    ([subject, pattern]) => (allowedSubjects?.includes(subject) ?? true) && pattern.test(text),
  )?.[0];
}

/** `texts` are ordered newest first, so a correction in a note overrides the report. */
function parseSummary(kind: IncidentKind, category: string, texts: string[]): IncidentSummary {
  const summary: IncidentSummary = {};
  const statements = texts.map(removeAdvice);
  const subject =
    statements.map((text) => parseSubject(kind, text)).find((result) => result !== undefined) ??
    (kind === 'safety' ? SUBJECT_BY_CATEGORY.get(category) : undefined);
  if (subject !== undefined) summary.subject = subject;
  const lanes = statements.map(parseLanes).find((result) => result.length > 0);
  if (lanes !== undefined) summary.lanes = lanes;
  // Congestion reports mention a closure only as their cause, which lies elsewhere.
  if (kind === 'congestion') return summary;
  if (isClosure(texts)) summary.isClosure = true;
  else if (hasAlternatingTraffic(texts)) summary.hasAlternatingTraffic = true;
  if (summary.isClosure) delete summary.lanes;
  return summary;
}

export function parseMeaning(category: string, parts: CommentParts): Meaning {
  const texts = [...parts.leadingNotes, ...parts.trailingNotes, parts.body];
  const kind = parseKind(category, parts);
  const clearanceTexts = findClearance(parts);
  return {
    kind,
    summary: kind === null ? {} : parseSummary(kind, category, texts),
    isCleared: clearanceTexts !== null,
    trafficQueue: parseTrafficQueue(clearanceTexts ?? texts),
  };
}
