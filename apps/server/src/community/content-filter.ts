/** Checks notes and display names before they are stored. */
import { ApiError } from '@traffic/core/api/errors';
import { ALLOWED_WORDS, CHECKPOINT_TERMS, OFFENSIVE_TERMS } from './content-filter-terms.ts';

export interface ContentFilter {
  isAllowed(text: string): boolean;
  /** `fieldName` is for the error message. */
  assertAllowed(fieldName: string, text: string): void;
}

const ALLOWED_WORD_PATTERN = new RegExp(ALLOWED_WORDS.join('|'), 'g');
/** A letter that is in no term, so that the text around an allowed word does not join up. */
const ALLOWED_WORD_PLACEHOLDER = '々';

/** Removes differences of width, letter case and accents. */
function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Allows separators between characters (酒.測, f u c k). A Latin term matches whole words only. */
function compileTerms(terms: readonly string[]): RegExp {
  const alternatives = terms.flatMap((term) => {
    const characters = foldText(term).match(/[\p{L}\p{N}]/gu);
    if (characters === null) return [];
    const source = characters.join(' ?');
    return /^[a-z0-9 ?]+$/.test(source) ? `(?<![a-z])${source}(?![a-z])` : source;
  });
  return new RegExp(alternatives.join('|'), 'u');
}

/** `extraTerms` are refused in addition to the built-in lists. */
export function createContentFilter(extraTerms: readonly string[]): ContentFilter {
  const rules = [
    { code: 'checkpoint_not_allowed', pattern: compileTerms(CHECKPOINT_TERMS) },
    { code: 'content_not_allowed', pattern: compileTerms([...OFFENSIVE_TERMS, ...extraTerms]) },
  ] as const;

  function findViolatedRule(text: string): (typeof rules)[number] | undefined {
    const words = foldText(text)
      .replace(ALLOWED_WORD_PATTERN, ALLOWED_WORD_PLACEHOLDER)
      // Keeps the s of "car's hit" from starting a word.
      .replace(/['’]/g, '')
      .replace(/[^\p{L}\p{N}]+/gu, ' ');
    return rules.find((rule) => rule.pattern.test(words));
  }

  return {
    isAllowed: (text) => findViolatedRule(text) === undefined,
    assertAllowed(fieldName, text) {
      const rule = findViolatedRule(text);
      if (rule) throw new ApiError(rule.code, `${fieldName} contains a term that is not allowed`);
    },
  };
}
