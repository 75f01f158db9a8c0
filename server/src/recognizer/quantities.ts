const INTEGER = /^[1-9]\d{1,2}$/;
/** Glucose meters show one decimal. Two decimals are typical of cholesterol and of scales. */
const ONE_DECIMAL = /^[1-9]\d?\.\d$/;

/** The app's valid value ranges. The mmol/L range is 20 to 600 mg/dL, converted. */
const QUANTITIES = {
  // A decimal pressure is in kPa, so the integer pattern rejects it.
  systolic: { pattern: INTEGER, minimum: 60, maximum: 260 },
  diastolic: { pattern: INTEGER, minimum: 30, maximum: 160 },
  pulse: { pattern: INTEGER, minimum: 30, maximum: 220 },
  'mg/dL': { pattern: INTEGER, minimum: 20, maximum: 600 },
  'mmol/L': { pattern: ONE_DECIMAL, minimum: 1.1, maximum: 33.3 },
};

export type Quantity = keyof typeof QUANTITIES;

export function isValidValue(text: string, quantity: Quantity): boolean {
  const { pattern, minimum, maximum } = QUANTITIES[quantity];
  return pattern.test(text) && Number(text) >= minimum && Number(text) <= maximum;
}
