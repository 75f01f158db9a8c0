import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { GradientCard } from '@/components/ui/GradientCard';
import { SPACING } from '@/constants/tokens';
import type { Member } from '@/domain/member';
import { useToday } from '@/hooks/useClock';
import { useDeleteMember } from '@/hooks/useMemberMutations';
import { describeMember } from '@/locales/memberText';

import { DeleteMemberDialog } from './DeleteMemberDialog';
import { MemberAvatar } from './MemberAvatar';
import { MemberStatistics } from './MemberStatistics';

export function MemberProfileScreen({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteMember();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const details = describeMember(member, useToday(), t);

  function deleteMember(): void {
    setIsDeleteDialogOpen(false);
    deletion.mutate(member);
  }

  const editButton = (
    <AppButton
      variant="pill"
      icon="pencil"
      label={t('common.edit')}
      onPress={() => router.navigate({ pathname: '/member-form', params: { id: member.id } })}
    />
  );
  const identityCard = (
    <GradientCard style={styles.identity}>
      <MemberAvatar member={member} size={88} hasRing />
      <AppText variant="heading" isCentered>
        {member.name}
      </AppText>
      {details !== undefined && (
        <AppText variant="callout" isSecondary isCentered>
          {details}
        </AppText>
      )}
    </GradientCard>
  );
  const records = (
    <>
      <MemberStatistics memberId={member.id} />
      <AppButton
        variant="text"
        isDestructive
        label={t('members.deleteMember')}
        isLoading={deletion.isPending}
        onPress={() => setIsDeleteDialogOpen(true)}
      />
    </>
  );

  return (
    <SubScreen isWide title={t('members.profile')} control={editButton}>
      <Columns first={identityCard} second={records} />
      {isDeleteDialogOpen && (
        <DeleteMemberDialog
          member={member}
          onConfirm={deleteMember}
          onDismiss={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
});
