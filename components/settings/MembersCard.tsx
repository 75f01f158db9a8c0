import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/members/MemberAvatar';
import { GradientCard } from '@/components/ui/GradientCard';
import { ListRow } from '@/components/ui/ListRow';
import { RADII, SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import { MAX_MEMBER_COUNT } from '@/domain/member';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';

const AVATAR_OVERLAP = 12;

export function MembersCard(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { members } = useFamily();
  const avatarCount = useLayout().isCompact ? 1 : 4;
  const avatars = (
    <View style={styles.avatars}>
      {members.slice(0, avatarCount).map((member) => (
        <View key={member.id} style={[styles.avatar, { borderColor: palette.surface }]}>
          <MemberAvatar member={member} size={38} />
        </View>
      ))}
    </View>
  );
  return (
    <GradientCard style={styles.card}>
      <ListRow
        leading={avatars}
        title={t('members.title')}
        subtitle={t('members.countOfLimit', { memberCount: members.length, max: MAX_MEMBER_COUNT })}
        onPress={() => router.navigate('/members')}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  avatars: { flexDirection: 'row', paddingRight: AVATAR_OVERLAP },
  avatar: { marginRight: -AVATAR_OVERLAP, borderWidth: 2, borderRadius: RADII.pill },
});
