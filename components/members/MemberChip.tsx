import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import type { Member } from '@/domain/member';
import { useAppTheme } from '@/hooks/useAppTheme';

import { MemberAvatar } from './MemberAvatar';
import { MemberSheet } from './MemberSheet';

interface MemberChipProps {
  member: Member;
  onChange: (memberId: string) => void;
  /** Offers "Add" in the sheet while there is room for another member. */
  canAddMember?: boolean;
}

/** Shows `member`, and opens the sheet that chooses another. */
export function MemberChip({ member, onChange, canAddMember = false }: MemberChipProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable
        testID="member-chip"
        accessibilityHint={t('members.switchMember')}
        hitSlop={SPACING.xs}
        onPress={openSheet}
        style={[styles.chip, { backgroundColor: palette.surface, borderColor: palette.outline }]}
      >
        <MemberAvatar member={member} size={30} />
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.name}
        >
          {member.name}
        </AppText>
        <AppIcon name="chevron-down" size={16} />
      </Touchable>
      {isSheetOpen && (
        <MemberSheet
          selectedMemberId={member.id}
          canAddMember={canAddMember}
          onSelect={onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The header control of a tab, which switches the app's selected member. */
export function SelectedMemberChip(): ReactNode {
  const { selectedMember, selectMember } = useFamily();
  return <MemberChip canAddMember member={selectedMember} onChange={selectMember} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    maxWidth: '52%',
    minHeight: 42,
    paddingLeft: 5,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  name: { flexShrink: 1 },
});
