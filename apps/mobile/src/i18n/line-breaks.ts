/** Replaces the space after each number with a no-break space, so that "25 km/h" wraps as one word. */
export function bindNumbersToUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}
