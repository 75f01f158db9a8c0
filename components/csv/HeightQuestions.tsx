import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AppButton } from '@/components/ui/AppButton';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { useFamily } from '@/context/FamilyContext';
import { type Member, memberSchema } from '@/domain/member';
import { parseTypedNumber } from '@/domain/numbers';
import { VALUE_RANGES } from '@/domain/ranges';
import { describeIssue } from '@/locales/validationText';

import { QuestionCard } from './QuestionCard';
import type { ReviewSectionProps } from './ReviewSectionProps';

const heightFormSchema = z.object({
  heightCm: z.string().transform(parseTypedNumber).pipe(memberSchema.shape.heightCm.unwrap()),
});

function HeightQuestion({ member, options, onChange }: ReviewSectionProps & { member: Member }): ReactNode {
  const { t } = useTranslation();
  const answer = options.heightByMemberId.get(member.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(heightFormSchema),
    defaultValues: { heightCm: String(answer ?? '') },
  });
  const { field, fieldState } = useController({ control, name: 'heightCm' });
  const isAnswered = parseTypedNumber(field.value) === answer;
  const submitHeight = handleSubmit(({ heightCm }) =>
    onChange({ heightByMemberId: new Map(options.heightByMemberId).set(member.id, heightCm) }),
  );
  return (
    <QuestionCard
      question={t('csv.questions.height', { name: member.name })}
      detail={t('csv.questions.heightReason')}
      isAnswered={isAnswered}
    >
      <AppTextInput
        label={t('members.height')}
        inputMode="decimal"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitHeight()}
        errorMessage={describeIssue(t, fieldState.error, VALUE_RANGES.heightCm)}
      />
      {!isAnswered && <AppButton label={t('csv.questions.useHeight')} onPress={() => submitHeight()} />}
    </QuestionCard>
  );
}

/** Asks for each height that a weight needs. An answered question stays, so that it can be corrected. */
export function HeightQuestions(props: ReviewSectionProps): ReactNode {
  const { preview, options } = props;
  return useFamily()
    .members.filter(({ id }) => preview.memberIdsWithoutHeight.has(id) || options.heightByMemberId.has(id))
    .map((member) => <HeightQuestion key={member.id} member={member} {...props} />);
}
