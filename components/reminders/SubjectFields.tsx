import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FlatCard } from '@/components/ui/FlatCard';
import { RadioList } from '@/components/ui/RadioList';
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
  // A chip has one line, which cuts a name off when the text is large.
  const MemberChoices = useLayout().isCompact ? RadioList : ChoiceChips;
  return (
    <FlatCard style={styles.card}>
      <AppTextInput
        label={t('reminders.form.title')}
        placeholder={t('reminders.form.titlePlaceholder')}
        returnKeyType="done"
        value={title.field.value}
        onChangeText={title.field.onChange}
        errorMessage={describeIssue(t, title.fieldState.error, { max: MAX_TITLE_LENGTH })}
      />
      <View style={styles.member}>
        <AppText>{t('reminders.form.member')}</AppText>
        <MemberChoices<string | null>
          label={t('reminders.form.member')}
          choices={[
            ...members.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('reminders.everyone') },
          ]}
          value={memberId.value}
          onChange={memberId.onChange}
        />
      </View>
    </FlatCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.card }, member: { gap: SPACING.sm } });
