import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIconButton } from '@/components/ui/AppIconButton';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FlatCard } from '@/components/ui/FlatCard';
import { Footnote } from '@/components/ui/Footnote';
import { FormRow } from '@/components/ui/FormRow';
import { DateChip } from '@/components/ui/PickerChips';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/tokens';
import { SEXES } from '@/domain/member';
import type { MemberFormInput } from '@/domain/memberForm';
import { VALUE_RANGES } from '@/domain/ranges';
import { formatIsoDate, parseIsoDate } from '@/domain/time';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { describeIssue } from '@/locales/validationText';

const EARLIEST_BIRTH_DAY = parseIsoDate('1900-01-01');
const INITIAL_PICKER_DAY = parseIsoDate('1960-01-01');

function BirthDateRow(): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const today = useToday();
  const { field } = useController<MemberFormInput, 'birthDate'>({ name: 'birthDate' });
  const birthDay = field.value === null ? null : parseIsoDate(field.value);
  return (
    <FormRow label={t('members.birthDate')}>
      <DateChip
        isBirthDate
        label={t('members.birthDate')}
        text={birthDay === null ? t('members.chooseDate') : dates.formatDay(birthDay, 'full')}
        value={birthDay ?? INITIAL_PICKER_DAY}
        minDay={EARLIEST_BIRTH_DAY}
        maxDay={today}
        onChange={(day) => field.onChange(formatIsoDate(day))}
      />
      {birthDay !== null && (
        <View style={styles.clearButton}>
          <AppIconButton
            icon="close-circle-outline"
            label={t('members.clearBirthDate')}
            onPress={() => field.onChange(null)}
          />
        </View>
      )}
    </FormRow>
  );
}

function SexRow(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<MemberFormInput, 'sex'>({ name: 'sex' });
  return (
    <FormRow label={t('members.sex')}>
      <ChoiceChips
        label={t('members.sex')}
        choices={SEXES.map((value) => ({ value, label: t(`members.sexes.${value}`) }))}
        value={field.value}
        onChange={(sex) => field.onChange(sex === field.value ? null : sex)}
      />
    </FormRow>
  );
}

function HeightRow(): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<MemberFormInput, 'heightCm'>({ name: 'heightCm' });
  return (
    <View style={styles.inputRow}>
      <AppTextInput
        ref={ref}
        label={t('members.height')}
        inputMode="decimal"
        value={value}
        onChangeText={onChange}
        errorMessage={describeIssue(t, fieldState.error, VALUE_RANGES.heightCm)}
      />
    </View>
  );
}

export function MemberDetailFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('members.optionalDetails')}>
        <FlatCard hasRows>
          <BirthDateRow />
          <SexRow />
          <HeightRow />
        </FlatCard>
      </Section>
      <Footnote>{t('members.detailsReason')}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { margin: -SPACING.sm },
  inputRow: { padding: SPACING.md, paddingTop: SPACING.card },
});
