import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppChip } from '@/components/ui/AppChip';
import { SPACING } from '@/constants/tokens';
import { changeUnit } from '@/domain/readingForm';
import { CONCENTRATION_UNITS, UNIT_SYMBOLS, type UnitPreferences } from '@/domain/units';
import { useFormValue, useReadingForm, useUpdateForm } from '@/hooks/useReadingForm';

interface UnitChipsProps {
  unitField: keyof UnitPreferences;
  isVertical?: boolean;
}

/** Switches the unit of this form only; the unit in Settings stays. */
export function UnitChips({ unitField, isVertical = false }: UnitChipsProps): ReactNode {
  const { t } = useTranslation();
  const { getValues } = useReadingForm();
  const updateForm = useUpdateForm();
  const selectedUnit = useFormValue(unitField);
  return (
    <View role="group" aria-label={t('entry.unit')} style={[styles.chips, !isVertical && styles.row]}>
      {CONCENTRATION_UNITS.map((unit) => (
        <AppChip
          key={unit}
          label={UNIT_SYMBOLS[unit]}
          isSelected={unit === selectedUnit}
          onPress={() => updateForm(changeUnit(getValues(), unitField, unit))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
