/** Makes a comment fit for storage and display: no markup, licence plates, phone numbers or names. */
import { compileTerms } from '../parsing/compact-text.ts';

const PLATE_CHARACTER = '[A-Za-z\\d?]';
const PLATE_HYPHEN = ' ?[-–—]{1,3} ?';
/** A kilometre (`3K-50`, `500-18K`) or a range of pier numbers (`P12-P15`). */
const NOT_A_PLATE = /^\d+K\b|\b\d+K$|^P\d+\W+P\d+$|^[\d –—-]+$/i;

const LABELLED_PLATE =
  /\(? ?車[牌號](?:號碼|[末後][三四34]碼)?[ :為]{0,3}\*{0,4}[A-Za-z\d?-](?:[A-Za-z\d?*-]|\.{1,3}-){1,9} ?\)?/g;
const HYPHENATED_PLATE = new RegExp(
  `(?<!${PLATE_CHARACTER})${PLATE_CHARACTER}{2,4}${PLATE_HYPHEN}${PLATE_CHARACTER}{2,4}(?!${PLATE_CHARACTER})`,
  'g',
);
const UNHYPHENATED_PLATE =
  /(?<![A-Z])(?:[A-Z?]{3} ?|[A-Z]{2})\d{4}(?!\d)|(?<!\d)\d{4}(?![AKP]M)[A-Z]{2}(?![A-Z])/gi;
/** A part of a plate. Asterisks before a time of day open a note instead: `**1509`. */
const MASKED_PLATE = compileTerms(
  [
    '\\?{2,3}\\d{3,4}|(?<!\\d)\\d{2,3}[Xx]{1,2}\\d?(?![\\dA-Za-z公])',
    '\\*{2,3}-\\d{2,4}|(?<![約\\d])\\d{2,4}-\\*{2,3}',
    '\\*{2,3}(?!(?:[01]\\d|2[0-4])[0-5]\\d)\\d{4}(?!\\d)',
    '\\([*-]{2,3}\\d{4} ?\\)',
  ],
  'g',
);
/** Four digits after a vehicle, unless they are a time: `廂型車9278`, `小貨車(9569)`. */
const PLATE_DIGITS =
  /(?<=(?:[貨客型旅轎程覽結石櫃色機板卡公]車|自小|[大小][貨客]) ?)[(:]?\d{4}\?{0,3}\)?(?![\d~-]| ?(?:已?排除|公尺|[時年K]))/g;
/** Common surnames, but for those that start frequent traffic terms: 高, 施, 方. */
const SURNAME =
  '[陳林黃張李王吳劉蔡楊許鄭謝洪郭邱曾廖賴徐周葉蘇莊呂江何蕭羅潘簡朱鍾游彭詹胡沈余盧梁趙顏柯翁魏孫戴]';
/** The character before a title, or a whole name that starts with a common surname. */
const PERSONAL_NAME = new RegExp(
  `(?:${SURNAME}\\p{Script=Han}?(?!${SURNAME}))?(?![老位名個的有])\\p{Script=Han}` +
    '(?:先生|小姐|女士|姓(?:駕駛|民眾|騎士|聽眾|司機|[男女]子))',
  'gu',
);
const CONTACT = /(?:[聯連]絡人|承辦人|報案人|姓名)[ :]{1,3}\p{Script=Han}{2,3}/gu;
const PHONE_NUMBER =
  /(?<![\d+])(?:(?:\+886[ -]?|0)(?:9\d{2}|80\d)[ -]?\d{3}[ -]?\d{3}|09\d{2}-\d{6}|(?:\(0[2-8]\d?\) ?|0[2-8]\d?-)\d{3,4}[ -]?\d{3,4}|0[2-8]\d{7,8}|(?<![/:])0[2-8] (?:2[5-9]|[3-9]\d)\d\d? \d{4})(?!\d)/g;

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
    .replace(MASKED_PLATE, ' ')
    .replace(PLATE_DIGITS, ' ')
    .replace(CONTACT, '')
    .replace(PERSONAL_NAME, '民眾')
    .replace(/\( {0,3}\)/g, ' ')
    .replace(/ {2,}/g, ' ')
    .trim();
}
