const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a number as a person types it: `93,5`, `93.5` and full-width `９３．５` are equal.
 * Returns `null` for blank text and `NaN` for text that is not one non-negative number.
 */
export function parseTypedNumber(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(/[,。]/g, '.');
  if (normalizedText === '') return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // The epsilon rounds exact halves up when binary floating point stores them slightly below the half.
  return Math.round(value * factor * (1 + Number.EPSILON)) / factor;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
