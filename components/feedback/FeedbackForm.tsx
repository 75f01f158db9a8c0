import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormExitGuard } from '@/components/navigation/FormExitGuard';
import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FlatCard } from '@/components/ui/FlatCard';
import { Footnote } from '@/components/ui/Footnote';
import { SPACING } from '@/constants/tokens';
import {
  FEEDBACK_CATEGORIES,
  type FeedbackDraft,
  feedbackSchema,
  MAX_FEEDBACK_LENGTH,
} from '@/domain/feedback';
import { useSendFeedback } from '@/hooks/useSendFeedback';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { describeIssue } from '@/locales/validationText';

/** Writes new feedback, or reopens `draft`. `children` follow the fields. */
export function FeedbackForm({ draft, children }: PropsWithChildren<{ draft?: FeedbackDraft }>): ReactNode {
  const { t } = useTranslation();
  const sending = useSendFeedback(draft?.id);
  const deletion = useStorageMutation((storage, draftId: string) => storage.feedback.delete(draftId));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { category: draft?.category ?? FEEDBACK_CATEGORIES[0], message: draft?.message ?? '' },
  });
  const submitForm = handleSubmit((feedback) => sending.mutate(feedback));

  return (
    <SubScreen
      title={t(draft ? 'feedback.draft' : 'settings.feedback')}
      footer={
        <AppButton
          icon="mail"
          label={t('feedback.send')}
          isLoading={sending.isPending}
          onPress={submitForm}
        />
      }
    >
      <FlatCard style={styles.card}>
        <AppText>{t('feedback.category')}</AppText>
        <Controller
          control={control}
          name="category"
          render={({ field }) => (
            <ChoiceChips
              label={t('feedback.category')}
              choices={FEEDBACK_CATEGORIES.map((value) => ({
                value,
                label: t(`feedback.categories.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="message"
          render={({ field, fieldState }) => (
            <AppTextInput
              multiline
              label={t('feedback.message')}
              hint={`${field.value.length}/${MAX_FEEDBACK_LENGTH}`}
              value={field.value}
              onChangeText={field.onChange}
              errorMessage={describeIssue(t, fieldState.error, { max: MAX_FEEDBACK_LENGTH })}
              contentStyle={styles.message}
            />
          )}
        />
      </FlatCard>
      <Footnote>{t('feedback.privacyNote')}</Footnote>
      {draft && (
        <AppButton
          variant="text"
          isDestructive
          label={t('feedback.deleteDraft')}
          onPress={() => deletion.mutate(draft.id)}
        />
      )}
      {children}
      <FormExitGuard hasChanges={formState.isDirty} isFinished={sending.isSuccess || deletion.isSuccess} />
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card },
  message: { minHeight: 150 },
});
