import type { TFunction } from 'i18next';

import type { ValidationCode } from '@/domain/validation';

/** Translates a schema issue's message. `limits` fill the `outOfRange` and `tooLong` texts. */
export function describeIssue(
  t: TFunction,
  issue: { message?: string } | undefined,
  limits: { min?: number | string; max?: number | string } = {},
): string | undefined {
  return issue && t(`validation.${issue.message as ValidationCode}`, limits);
}
