import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AppButton } from '@/components/ui/AppButton';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { type Member, memberSchema } from '@/domain/member';
import { parseTypedNumber } from '@/domain/numbers';
import { VALUE_RANGES } from '@/domain/ranges';
import { describeIssue } from '@/locales/validationText';

import { QuestionCard } from './QuestionCard';
import type { ReviewSectionProps } from './ReviewSectionProps';

const heightFormSchema = z.object({
  heightCm: z.string().transform(parseTypedNumber).pipe(memberSchema.shape.heightCm.unwrap()),
});

export function HeightQuestion({
  member,
  options,
  onChange,
}: ReviewSectionProps & { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(heightFormSchema),
    defaultValues: { heightCm: '' },
  });
  const { field, fieldState } = useController({ control, name: 'heightCm' });
  const submitHeight = handleSubmit(({ heightCm }) =>
    onChange({ heightByMemberId: new Map(options.heightByMemberId).set(member.id, heightCm) }),
  );
  return (
    <QuestionCard
      question={t('csv.questions.height', { name: member.name })}
      detail={t('csv.questions.heightReason')}
      isAnswered={false}
    >
      <AppTextInput
        label={t('members.height')}
        inputMode="decimal"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitHeight()}
        errorMessage={describeIssue(t, fieldState.error, VALUE_RANGES.heightCm)}
      />
      <AppButton variant="outlined" label={t('csv.questions.useHeight')} onPress={() => submitHeight()} />
    </QuestionCard>
  );
}
