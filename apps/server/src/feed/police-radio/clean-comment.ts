/** Makes a comment fit for storage and display: no markup, licence plates or phone numbers. */

const PLATE_CHARACTER = '[A-Za-z\\d?]';
const PLATE_HYPHEN = ' ?-{1,3} ?';
/** A kilometre (`3K-50`, `500-18K`) or a range of pier numbers (`P12-P15`). */
const NOT_A_PLATE = /^\d+K ?-|- ?\d+K$|^P\d+ ?-+ ?P\d+$|^[\d -]+$/i;

const LABELLED_PLATE =
  /\(? ?車[牌號](?:號碼|[末後][三四34]碼)?[ :為]{0,3}\*{0,4}[A-Za-z\d?-][A-Za-z\d?*-]{2,9} ?\)?/g;
const HYPHENATED_PLATE = new RegExp(
  `(?<!${PLATE_CHARACTER})${PLATE_CHARACTER}{2,4}${PLATE_HYPHEN}${PLATE_CHARACTER}{2,4}(?!${PLATE_CHARACTER})`,
  'g',
);
const UNHYPHENATED_PLATE =
  /(?<![A-Za-z])[A-Za-z?]{3} ?\d{4}(?!\d)|\?{2,3}\d{3,4}|\*{2,3}-\d{3,4}|\d{3,4}-\*{2,3}/g;
/** Four digits after a vehicle, unless they are a time: `廂型車9278`, `小貨車(9569)`. */
const PLATE_DIGITS =
  /(?<=(?:[貨客型旅轎程覽結石櫃色機]車|自小|[大小][貨客]) ?)\(?\d{4}\)?(?![\d~-]| ?(?:已?排除|公尺|[時年K]))/g;
const PHONE_NUMBER =
  /(?<![\d+])(?:(?:\+886[ -]?|0)(?:9\d{2}|80\d)[ -]?\d{3}[ -]?\d{3}|09\d{2}-\d{6}|(?:\(0[2-8]\d?\) ?|0[2-8]\d?-)\d{3,4}[ -]?\d{3,4}|0[2-8]\d{7,8})(?!\d)/g;

/** Full-width punctuation that Chinese text is displayed with, and that NFKC would narrow. */
const TEXT_BETWEEN_PUNCTUATION = /[^，；！]+/g;

export function cleanComment(comment: string): string {
  return comment
    .toWellFormed()
    .replace(TEXT_BETWEEN_PUNCTUATION, (text) => text.normalize('NFKC'))
    .replace(/<br ?\/?>/gi, '\n')
    .replace(/<\/?[a-z][^<>]{0,200}>/gi, '')
    .replace(/[\s\p{Cc}]+/gu, (spaces) => (spaces.includes('\n') ? '\n' : ' '))
    .replace(PHONE_NUMBER, '')
    .replace(LABELLED_PLATE, ' ')
    .replace(HYPHENATED_PLATE, (text) => (NOT_A_PLATE.test(text) ? text : ' '))
    .replace(UNHYPHENATED_PLATE, ' ')
    .replace(PLATE_DIGITS, ' ')
    .replace(/ {2,}/g, ' ')
    .trim();
}
