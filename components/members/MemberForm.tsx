import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormExitGuard } from '@/components/navigation/FormExitGuard';
import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Columns } from '@/components/ui/Columns';
import { GradientCard } from '@/components/ui/GradientCard';
import { SPACING } from '@/constants/tokens';
import { type Avatar, MAX_NAME_LENGTH, type Member } from '@/domain/member';
import { createBlankMemberForm, memberFormSchema, toMemberForm } from '@/domain/memberForm';
import { useSaveMember } from '@/hooks/useMemberMutations';
import { describeIssue } from '@/locales/validationText';

import { AvatarField } from './AvatarField';
import { MemberDetailFields } from './MemberDetailFields';

interface MemberFormProps {
  title: string;
  /** The member to edit. Without one the form adds a member. */
  member?: Member;
  defaultAvatar: Avatar;
  /** First run needs no closing: the navigator replaces it with Home once a member exists. */
  closesOnSave: boolean;
}

export function MemberForm({ title, member, defaultAvatar, closesOnSave }: MemberFormProps): ReactNode {
  const { t } = useTranslation();
  const saving = useSaveMember(member);
  const form = useForm({
    resolver: zodResolver(memberFormSchema),
    defaultValues: member ? toMemberForm(member) : createBlankMemberForm(defaultAvatar),
  });
  const submitForm = form.handleSubmit((fields) => saving.mutate(fields));

  const identityCard = (
    <GradientCard style={{ gap: SPACING.md }}>
      <Controller
        control={form.control}
        name="name"
        render={({ field, fieldState }) => (
          <AppTextInput
            ref={field.ref}
            label={t('members.name')}
            placeholder={t('members.namePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={describeIssue(t, fieldState.error, { max: MAX_NAME_LENGTH })}
            autoFocus={!member}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      />
      <AvatarField />
    </GradientCard>
  );

  return (
    <SubScreen
      isForm={closesOnSave}
      isWide
      title={title}
      footer={<AppButton label={t('members.saveMember')} isLoading={saving.isPending} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <Columns first={identityCard} second={<MemberDetailFields />} />
      </FormProvider>
      <FormExitGuard hasChanges={form.formState.isDirty} isFinished={closesOnSave && saving.isSuccess} />
    </SubScreen>
  );
}
