import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import { MAX_MEMBER_COUNT } from '@/domain/member';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLastActivityTexts } from '@/hooks/useLastActivityTexts';
import { useLayout } from '@/hooks/useLayout';

import { AddMemberCircle } from './AddMemberCircle';
import { MemberAvatar } from './MemberAvatar';

const AVATAR_SIZE = 62;

interface MemberSheetProps {
  selectedMemberId: string;
  canAddMember: boolean;
  onSelect: (memberId: string) => void;
  onDismiss: () => void;
}

export function MemberSheet({
  selectedMemberId,
  canAddMember,
  onSelect,
  onDismiss,
}: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { members } = useFamily();
  const { isCompact, isShort } = useLayout();
  const activityTexts = useLastActivityTexts(members);
  const cell = [styles.cell, isShort && styles.narrowCell, isCompact && styles.wideCell];

  function selectMember(memberId: string): void {
    onDismiss();
    onSelect(memberId);
  }

  function addMember(): void {
    onDismiss();
    router.navigate('/member-form');
  }

  return (
    <BottomSheet
      title={t('members.sheetTitle')}
      detail={t('members.countOfLimit', { memberCount: members.length, max: MAX_MEMBER_COUNT })}
      onDismiss={onDismiss}
    >
      <View style={styles.grid}>
        {members.map((member) => (
          <Touchable
            key={member.id}
            role="radio"
            aria-checked={member.id === selectedMemberId}
            onPress={() => selectMember(member.id)}
            style={cell}
          >
            <MemberAvatar member={member} size={AVATAR_SIZE} hasRing={member.id === selectedMemberId} />
            <AppText variant="bodyStrong" isCentered maxFontSizeMultiplier={1.4}>
              {member.name}
            </AppText>
            <AppText variant="caption" isSecondary isCentered maxFontSizeMultiplier={1.5}>
              {activityTexts.get(member.id) ?? ' '}
            </AppText>
          </Touchable>
        ))}
        {canAddMember && members.length < MAX_MEMBER_COUNT && (
          <Touchable aria-label={t('members.addMember')} onPress={addMember} style={cell}>
            <AddMemberCircle size={AVATAR_SIZE} />
            <AppText variant="bodyStrong" color={palette.primary} maxFontSizeMultiplier={1.4}>
              {t('common.add')}
            </AppText>
          </Touchable>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { width: '33.33%', alignItems: 'center', paddingHorizontal: SPACING.xs },
  narrowCell: { width: '19.99%' },
  wideCell: { width: '50%' },
});
