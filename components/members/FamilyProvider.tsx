import { type PropsWithChildren, type ReactNode, useMemo } from 'react';

import { type Family, FamilyContext } from '@/context/FamilyContext';
import { useMembers } from '@/hooks/useMembers';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

/** Renders nothing in the moment between deleting the last member and the return to first run. */
export function FamilyProvider({ children }: PropsWithChildren): ReactNode {
  const { data: members } = useMembers();
  const selectedMemberId = useSetting('selectedMemberId');
  const updateSettings = useUpdateSettings();

  const family = useMemo((): Family | null => {
    const selectedMember = members?.find(({ id }) => id === selectedMemberId) ?? members?.[0];
    if (!members || !selectedMember) return null;
    return { members, selectedMember, selectMember: (id) => updateSettings({ selectedMemberId: id }) };
  }, [members, selectedMemberId, updateSettings]);

  return family && <FamilyContext value={family}>{children}</FamilyContext>;
}
