import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldError } from '@/components/ui/FieldError';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/tokens';
import { GLUCOSE_TYPES } from '@/domain/measurement';
import { changeGlucoseType } from '@/domain/readingForm';
import { useLayout } from '@/hooks/useLayout';
import { useFormValue, useReadingForm, useUpdateForm } from '@/hooks/useReadingForm';

import { LiveStatus } from './LiveStatus';
import { NumberErrors } from './NumberErrors';
import { NumberTile } from './NumberTile';
import { UnitChips } from './UnitChips';

export function GlucoseFields({ autoFocus }: { autoFocus: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { control, getValues } = useReadingForm();
  const { errors } = useFormState({ control });
  const updateForm = useUpdateForm();
  const glucoseType = useFormValue('glucoseType');

  return (
    <>
      <View style={[styles.value, !isCompact && styles.row]}>
        <View style={!isCompact && styles.tile}>
          <NumberTile field="glucoseMgdl" autoFocus={autoFocus} />
        </View>
        {glucoseType !== 'hba1c' && <UnitChips unitField="glucoseUnit" isVertical={!isCompact} />}
      </View>
      <NumberErrors kind="glucose" />
      <FieldError message={errors.glucoseType && t('entry.glucoseTypeRequired')} />
      <View style={styles.types}>
        {isCompact && <SectionLabel>{t('entry.glucoseType')}</SectionLabel>}
        <ChoiceChips
          label={t('entry.glucoseType')}
          choices={GLUCOSE_TYPES.map((type) => ({ value: type, label: t(`readings.glucoseTypes.${type}`) }))}
          value={glucoseType}
          onChange={(type) => updateForm(changeGlucoseType(getValues(), type))}
        />
      </View>
      <LiveStatus kind="glucose" />
    </>
  );
}

const styles = StyleSheet.create({
  value: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { flex: 1 },
  types: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
