/**
 * Text that a spreadsheet would evaluate. Leading apostrophes match too, so that text which only
 * looks escaped gains one more, and `unescapeFormula` can always remove exactly one.
 */
export const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

/** Removes the apostrophe that the export puts before text matching `FORMULA_PATTERN`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
