/**
 * Separates operators' notes from the original report. Notes sit between asterisks, newest first,
 * but the asterisks are often unbalanced, so a segment's content counts as well as its position.
 */
import { compileTerms } from './compact-text.ts';

export interface CommentParts {
  /** The generated prefix: `北上在27.6公里`. */
  header: string;
  body: string;
  /** Notes before the body, newest first. */
  leadingNotes: string[];
  /** Notes after the body, newest first. */
  trailingNotes: string[];
}

const HEADER = /^(?:北上|南下|雙向|西行|東向)?(?:在[\d.]{1,12}公里(?:到[\d.]{1,12}公里之間)?)?/;

const NOTE_START = compileTerms([
  '^[\\d:+]{0,11}[^\\d.,:]{0,4}(?:交控|[北中南坪]控|交大|分局|分隊|勤指|聽眾|路網圖|CCTV)(?:[:;]|更|補|通報|回報|已?排除|未)',
  '^[\\d:]{4,5}[^\\d.,:]{0,4}(?:控|交大|分局|隊)',
  '^[於\\d:.]{0,7}(?:事故|施工|車流)?已?(?:自行)?(?:排除|撤除|撤收|結束|未見|未發現|駛離|紓解)',
  '^(?:目前|後方){0,2}回堵',
  '^(?:已通[知報]|詢問)',
]);

/** Some control centres put a note before the unedited report: `(已排除)`, `[1603排除]`. */
const BRACKETED_NOTE = /^\.?[([]([^()[\]*]{0,20}(?:排除|撤除)[^()[\]*]{0,60})[)\]]/;

function getNoteMinute(note: string): number | null {
  const match = /^([01]\d|2[0-3]|\d(?=:)):?([0-5]\d)/.exec(note);
  return match === null ? null : Number(match[1]) * 60 + Number(match[2]);
}

/** Reverses notes whose times ascend. Times wrap at midnight, so a gap counts up to 6 hours. */
function orderNewestFirst(notes: string[]): string[] {
  const firstMinute = getNoteMinute(notes[0] ?? '');
  const lastMinute = getNoteMinute(notes.at(-1) ?? '');
  if (firstMinute === null || lastMinute === null) return notes;
  const gapMinutes = (lastMinute - firstMinute + 1440) % 1440;
  return gapMinutes > 0 && gapMinutes < 360 ? notes.toReversed() : notes;
}

export function splitComment(compactComment: string): CommentParts {
  const header = HEADER.exec(compactComment)?.[0] ?? '';
  const pieces = compactComment.slice(header.length).replace(BRACKETED_NOTE, '*$1*').split(/(\*+)/);
  const bodySegments: string[] = [];
  const leadingNotes: string[] = [];
  const trailingNotes: string[] = [];
  let openingLength = 0;
  for (const [index, piece] of pieces.entries()) {
    if (piece.startsWith('*')) {
      // Within a note, a run longer than the opening one closes the note and opens the next.
      openingLength = Math.max(0, piece.length - openingLength);
    } else if (/[^\d./同]/.test(piece)) {
      const isEnclosed = openingLength > 0 && index < pieces.length - 1;
      if (isEnclosed || NOTE_START.test(piece)) {
        (bodySegments.length === 0 ? leadingNotes : trailingNotes).push(piece);
        // The opening asterisk may be missing.
        openingLength ||= 1;
      } else {
        bodySegments.push(piece);
      }
    }
  }
  const body =
    bodySegments.join('.') ||
    leadingNotes.reduce((longest, note) => (note.length > longest.length ? note : longest), '');
  return {
    header,
    body,
    leadingNotes: orderNewestFirst(leadingNotes),
    trailingNotes: orderNewestFirst(trailingNotes.toReversed()),
  };
}
