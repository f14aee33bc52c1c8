/**
 * Returns the form of a text that every parser reads, in which character width, letter case,
 * spacing and 台/臺 make no difference. A space survives only between two digits (`12/20 0800`), and
 * every dash or arrow becomes `~`.
 */
export function compactText(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[臺佔周]/g, (variant) => STANDARD_CHARACTERS[variant] ?? variant)
    .replace(/\s+/g, (spaces) => (spaces.includes('\n') ? '\n' : ' '))
    .replace(/(?<!\d) | (?!\d)/g, '')
    .replace(/<?[-~=–—―─→〜]+>?/g, '~')
    .trim();
}

const STANDARD_CHARACTERS: Record<string, string> = { 臺: '台', 佔: '占', 周: '週' };

/** Compiles a vocabulary table, in which each row is a regular expression, into one pattern. */
export function compileTerms(terms: readonly string[], flags = ''): RegExp {
  return new RegExp(`(?:${terms.join('|')})`, flags);
}

/** Removes advice and detours, which name other roads and lanes than the affected ones. */
export function removeAdvice(text: string): string {
  return text.replace(/(?:建議|建請|請|改道|改走|改由|改行|替代)[^。\n]*/g, '');
}
