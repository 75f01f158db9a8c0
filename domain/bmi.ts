import { roundTo } from './numbers';

/** Returns kg ÷ m², rounded once to one decimal. Display and classification both use this value. */
export function calculateBmi({ heightCm, weightKg }: { heightCm: number; weightKg: number }): number {
  return roundTo((weightKg * 10_000) / heightCm ** 2, 1);
}
