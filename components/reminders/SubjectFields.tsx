import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import type { ChoiceControlProps } from '@/components/ui/Choice';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FlatCard } from '@/components/ui/FlatCard';
import { RadioList } from '@/components/ui/RadioList';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import { MAX_TITLE_LENGTH } from '@/domain/reminder';
import type { ReminderFormValues } from '@/domain/reminderForm';
import { useLayout } from '@/hooks/useLayout';
import { describeIssue } from '@/locales/validationText';

/** The title and the member. */
export function SubjectFields({ control }: { control: Control<ReminderFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { members } = useFamily();
  const title = useController({ control, name: 'title' });
  const memberId = useController({ control, name: 'memberId' }).field;
  const { isCompact } = useLayout();
  const memberProps: ChoiceControlProps<string | null> = {
    label: t('reminders.form.member'),
    choices: [
      ...members.map(({ id, name }) => ({ value: id, label: name })),
      { value: null, label: t('reminders.everyone') },
    ],
    value: memberId.value,
    onChange: memberId.onChange,
  };
  return (
    <>
      <FlatCard style={styles.card}>
        <AppTextInput
          label={t('reminders.form.title')}
          placeholder={t('reminders.form.titlePlaceholder')}
          returnKeyType="done"
          value={title.field.value}
          onChangeText={title.field.onChange}
          errorMessage={describeIssue(t, title.fieldState.error, { max: MAX_TITLE_LENGTH })}
        />
        {!isCompact && (
          <View style={styles.member}>
            <AppText>{memberProps.label}</AppText>
            <ChoiceChips {...memberProps} />
          </View>
        )}
      </FlatCard>
      {/* A chip has one line, which cuts a name off when the text is large. */}
      {isCompact && (
        <Section title={memberProps.label}>
          <RadioList {...memberProps} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.card }, member: { gap: SPACING.sm } });
