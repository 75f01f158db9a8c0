import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import type { ReadingKind } from '@/domain/measurement';
import { formatInputRange, NUMBER_FIELDS_BY_KIND, type NumberField } from '@/domain/numberInput';
import type { ValidationCode } from '@/domain/validation';
import { useNumberFormat, useReadingForm } from '@/hooks/useReadingForm';
import { describeField } from '@/locales/entryText';
import { describeIssue } from '@/locales/validationText';

/** These concern several fields, so their messages name no single one. */
const CROSS_FIELD_CODES: ValidationCode[] = ['systolicNotAboveDiastolic', 'lipidValueRequired'];

/** The errors of a metric's number fields, whose tiles are too narrow to hold a message. */
export function NumberErrors({ kind }: { kind: ReadingKind }): ReactNode {
  const { t } = useTranslation();
  const format = useNumberFormat();
  const { errors } = useFormState({ control: useReadingForm().control });

  function describeError(field: NumberField): string | undefined {
    const error = errors[field];
    const message = describeIssue(t, error, formatInputRange(field, format));
    if (message === undefined || CROSS_FIELD_CODES.some((code) => code === error?.message)) return message;
    return t('common.labelWithValue', { label: describeField(field, format, t).label, value: message });
  }

  return NUMBER_FIELDS_BY_KIND[kind].map((field) => (
    <FieldError key={field} message={describeError(field)} />
  ));
}
