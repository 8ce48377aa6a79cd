const NO_BREAK_SPACE = '\u00A0';
const NUMBER_BEFORE_UNIT = /(\d) (?=(?:km|mi|m|ft|mph|L|gal|mpg|h|min|s|MB|GB)\b)/g;

/** Joins each number in `text` to the unit after it, so that no line breaks between them. */
export function attachUnits(text: string): string {
  return text.replace(NUMBER_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`);
}
