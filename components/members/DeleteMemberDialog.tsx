import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppTextInput } from '@/components/ui/AppTextInput';
import type { Member } from '@/domain/member';
import { matchesMemberName } from '@/domain/memberForm';

interface DeleteMemberDialogProps {
  member: Member;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function DeleteMemberDialog({ member, onConfirm, onDismiss }: DeleteMemberDialogProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmed, setIsConfirmed] = useState(false);
  return (
    <AppDialog
      title={t('members.deleteTitle', { name: member.name })}
      message={t('members.deleteMessage')}
      onDismiss={onDismiss}
      actions={[
        { label: t('common.cancel'), onPress: onDismiss },
        { label: t('common.delete'), onPress: onConfirm, isDestructive: true, isDisabled: !isConfirmed },
      ]}
    >
      {/* Uncontrolled: a value that passes through Paper's portal arrives late and moves the cursor. */}
      <AppTextInput
        label={t('members.deletePrompt')}
        autoCorrect={false}
        onChangeText={(typedName) => setIsConfirmed(matchesMemberName(typedName, member))}
      />
    </AppDialog>
  );
}
