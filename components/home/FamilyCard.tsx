import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AddMemberCircle } from '@/components/members/AddMemberCircle';
import { MemberAvatar } from '@/components/members/MemberAvatar';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import { MAX_MEMBER_COUNT } from '@/domain/member';
import { useLayout } from '@/hooks/useLayout';
import type { CheckIn } from '@/storage/loadHomeSummary';

import { CheckInRow } from './CheckInRow';

const AVATAR_SIZE = 44;
const MAX_NAME_FONT_SCALE = 1.3;

/** Switches the member with one tap, above the selected member's daily check-in. */
export function FamilyCard({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { t } = useTranslation();
  const { members, selectedMember, selectMember } = useFamily();
  const cell = [styles.cell, useLayout().isCompact && styles.wideCell];
  return (
    <GradientCard style={styles.card}>
      <View style={styles.grid}>
        {members.map((member) => {
          const isSelected = member.id === selectedMember.id;
          return (
            <Touchable
              key={member.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectMember(member.id)}
              style={cell}
            >
              <MemberAvatar member={member} size={AVATAR_SIZE} hasRing={isSelected} />
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                isSecondary={!isSelected}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
              >
                {member.name}
              </AppText>
            </Touchable>
          );
        })}
        {members.length < MAX_MEMBER_COUNT && (
          <Touchable
            aria-label={t('members.addMember')}
            onPress={() => router.navigate('/member-form')}
            style={cell}
          >
            <AddMemberCircle size={AVATAR_SIZE} />
            <AppText variant="caption" isSecondary maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
              {t('common.add')}
            </AppText>
          </Touchable>
        )}
      </View>
      <Divider />
      <Touchable
        accessibilityHint={t('home.openProfile')}
        onPress={() => router.navigate({ pathname: '/member', params: { id: selectedMember.id } })}
      >
        <CheckInRow checkIn={checkIn} />
      </Touchable>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.card, paddingBottom: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginHorizontal: -SPACING.sm },
  // Five cells of 20% can exceed the row by a rounding error, and wrap.
  cell: { width: '19.99%', alignItems: 'center', paddingHorizontal: 2 },
  wideCell: { width: '25%' },
});
