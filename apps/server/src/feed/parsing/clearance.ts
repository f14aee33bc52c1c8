/** Decides whether a comment says that its incident is over. */
import { compileTerms } from './compact-text.ts';
import type { CommentParts } from './notes.ts';

/** In the original report, most other terms describe the work: 災害修復工程, 至活動結束. */
const BODY_CLEARANCE_TERMS = [
  '排除',
  '未見|未發現',
  '已經?(?:自行)?(?:結束|撤除|撤收|解除|取消|修復|清除|[紓疏]解|[撤駛拖]離|離開|攔停|恢復)',
  '(?<!封閉)(?:施工|管制)(?:提前)?(?:結束|撤除|撤收)(?=$|[,.。)])',
  '[清處]理完[成畢]',
  '(?<!日施工)已離場',
  '\\d\\d:?\\d\\d(?:施工)?(?:結束|撤除|撤收)',
  '解除(?:管制|封閉){0,2},?(?:恢復|開放|$)(?!.{0,8}惟)',
];

const NOTE_CLEARANCE_TERMS = [
  ...BODY_CLEARANCE_TERMS,
  '結束|撤除|撤收|撤離|解除|取消|清除|完畢|完工|離場|離開|駛離|開走|載走',
  '恢復(?![^.,]{0,8}單線)',
  '(?:查|環線|巡視|號誌|CCTV)(?:正常|順暢)',
  '已搶通$',
  '開放通[行車]',
  '已(?:校正|臨補|復電|修好|拖離|帶離|撿)',
  '已[^.,]{0,4}(?<![停南放倒])下(?![雨雪車架])',
  '攔[停獲截]',
  '沒有?(?:看到|發現)',
  '^[紓疏]解$',
];

/** Terms that end a report only when the report matches `body`. */
const CONDITIONAL_CLEARANCES = [
  { body: /儀控|開啟/, note: /關閉/ },
  { body: /^(?!.*(?:事故|施工)).*(?:車多|壅塞)/s, note: /車流(?:正常|順暢)/ },
];

const VERBS =
  '(?:排除|結束|撤除|撤收|撤離|解除|取消|清除|恢復|完畢|完工|離場|開放通[行車]|攔[停截]|拖離|[清處]理完[成畢])';

/** A clearance that is expected, denied, under way, of one lane, or of another incident. */
const VOID_CLEARANCE = compileTerms(
  [
    `預[計定估][^,。;]{0,24}?${VERBS}(?:(?:管制|封閉){0,2},?恢復)?`,
    `(?:待|未|不|沒有?|無法|才[可能會]?|將|[就才]會|協助|前往|派員|進行|正在|在|需[^.,]{0,6}|儘速|盡快)(?:完全)?${VERBS}`,
    `${VERBS}(?:當?中(?![線間外內車港山正和清投興壢華央])|後(?![方續龍])|作業|時間)`,
    `(?:部[分份]|陸續|[內中外](?:[側線間]|車道){1,2})(?:事故|車輛|車道)?已?${VERBS}`,
    `(?:受|因|先前)[^,。]{0,24}?[已皆均]${VERBS}[^,。]{0,4}影響`,
    `影響\\(已${VERBS}\\)`,
    `[至到~][\\d:時點分]{2,6}(?:施工|管制)?${VERBS}`,
    `[至俟待](?:施工|管制)${VERBS}`,
    '\\(遇雨取消',
    '另[^.,]{1,6}(?:未見|未發現|排除)',
  ],
  'g',
);

const ONGOING = compileTerms([
  '(?:處理|清理|清掃|拖吊|管制|搶修|封閉|持續)[^.,]{0,4}中',
  '待(?:處理|拖吊|清|排除)',
  '持續(?:處理|管制|封閉|施工)',
  '(?<!車流|車|回堵)(?:仍|尚)(?!車多|回堵|壅塞|有回堵|有車多|可)',
  '未(?:完全)?排除',
  '僅剩|目前占|還在',
]);
const REOPENED = /尚未|未排除|仍|再度|再次|重新|更正/;

const BODY_CLEARANCE = compileTerms(BODY_CLEARANCE_TERMS);
const NOTE_CLEARANCE = compileTerms(NOTE_CLEARANCE_TERMS);

function statesClearance(text: string, clearancePattern: RegExp): boolean {
  const remainingText = text.replace(VOID_CLEARANCE, '.');
  const index = remainingText.search(clearancePattern);
  // Later sentences are standing advice, such as 管制路段仍視現況調整.
  const [sentence = ''] = remainingText.slice(index).split(/[。【\n]|請/, 1);
  return index >= 0 && !ONGOING.test(sentence);
}

/** Returns the newest clearance note and the notes after it, or null if the incident is open. */
function findClearanceNotes(notes: readonly string[], body: string): string[] | null {
  const conditionalClearances = CONDITIONAL_CLEARANCES.filter((rule) => rule.body.test(body));
  const patterns = [NOTE_CLEARANCE, ...conditionalClearances.map((rule) => rule.note)];
  for (const [index, note] of notes.entries()) {
    if (patterns.some((pattern) => statesClearance(note, pattern)))
      return notes.slice(0, index + 1);
    if (ONGOING.test(note)) return null;
  }
  return null;
}

/** Returns the texts written at or after the clearance, or null if the incident is open. */
export function findClearance({
  body,
  leadingNotes,
  trailingNotes,
}: CommentParts): string[] | null {
  const clearanceNotes = findClearanceNotes(leadingNotes, body);
  if (clearanceNotes !== null) return clearanceNotes;
  const newestNote = leadingNotes[0] ?? '';
  if (ONGOING.test(newestNote) && REOPENED.test(newestNote)) return null;
  return (
    findClearanceNotes(trailingNotes, body) ??
    (statesClearance(body, BODY_CLEARANCE) ? [...trailingNotes, body] : null)
  );
}
