const NON_ASCII_PATTERN = /[^ -~]/;
const BLANK_PATTERN = /^\s*([-–—/]*|null|n\/?a|nan)\s*$/i;

/**
 * The first characters that make a spreadsheet evaluate a cell, and the apostrophe that escapes them.
 * Papa Parse's default pattern misses multi-line text, and its escape is not reversible.
 */
export const FORMULA_START_PATTERN = /^['=+\-@\s＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}

/** Removes the differences of character width, letter case and surrounding white space. */
export function normalizeText(text: string): string {
  return (NON_ASCII_PATTERN.test(text) ? text.normalize('NFKC') : text).trim().toLowerCase();
}

/** Reduces a header or keyword to its letters, digits and `%`: `Pulse (bpm)` becomes `pulsebpm`. */
export function toLookupKey(text: string): string {
  return normalizeText(text).replace(/[^a-z0-9%\u00c0-\u1fff\u3040-\ud7ff]/g, '');
}

/** Whether a cell is empty or holds a placeholder for a missing value, such as `-` or `null`. */
export function isBlank(text: string): boolean {
  return text === '' || (text.length < 20 && BLANK_PATTERN.test(text));
}
