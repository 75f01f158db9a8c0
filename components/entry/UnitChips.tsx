import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { changeUnit } from '@/domain/readingForm';
import { CONCENTRATION_UNITS, UNIT_SYMBOLS, type UnitPreferences } from '@/domain/units';
import { useFormValue, useReadingForm, useUpdateForm } from '@/hooks/useReadingForm';

const CHOICES = CONCENTRATION_UNITS.map((unit) => ({ value: unit, label: UNIT_SYMBOLS[unit] }));

/** Switches the unit of this form only; the unit in Settings stays. */
export function UnitChips({ unitField }: { unitField: keyof UnitPreferences }): ReactNode {
  const { t } = useTranslation();
  const { getValues } = useReadingForm();
  const updateForm = useUpdateForm();
  return (
    <ChoiceChips
      label={t('entry.unit')}
      choices={CHOICES}
      value={useFormValue(unitField)}
      onChange={(unit) => updateForm(changeUnit(getValues(), unitField, unit))}
    />
  );
}
