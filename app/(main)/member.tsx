import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { MemberProfileScreen } from '@/components/members/MemberProfileScreen';
import { closeScreen } from '@/components/navigation/closeScreen';
import { useFamily } from '@/context/FamilyContext';

/** The profile of the member that the `id` parameter names. It closes when that member is deleted. */
export default function MemberRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useFamily().members.find((candidate) => candidate.id === id);
  useFocusEffect(
    useCallback(() => {
      if (!member) closeScreen();
    }, [member]),
  );
  return member && <MemberProfileScreen member={member} />;
}
