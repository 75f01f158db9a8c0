import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/RuntimeProvider';
import { getNextSortIndex, type Member } from '@/domain/member';
import type { MemberFormOutput } from '@/domain/memberForm';
import { playDeleteHaptic, playSaveHaptic } from '@/services/haptics';

import { useUpdateSettings } from './useSettings';
import { useStorageMutation } from './useStorageMutation';
import { useToast } from './useToast';

/** Updates `member`, or without one adds a member and selects it. */
export function useSaveMember(member: Member | undefined): UseMutationResult<void, Error, MemberFormOutput> {
  const { random } = useServices();
  const updateSettings = useUpdateSettings();
  // One id for the life of the form, so that a double tap on Save adds one member.
  const [newId] = useState(() => random.createId());

  return useStorageMutation(async (storage, fields: MemberFormOutput) => {
    const now = Date.now();
    const base = member ?? {
      id: newId,
      sortIndex: getNextSortIndex(await storage.members.list()),
      createdAt: now,
    };
    await storage.members.save({ ...base, ...fields, updatedAt: now });
    if (!member) updateSettings({ selectedMemberId: newId });
    playSaveHaptic();
  });
}

export function useDeleteMember(): UseMutationResult<void, Error, Member> {
  const { t } = useTranslation();
  const showToast = useToast();
  return useStorageMutation(async (storage, { id, name }: Member) => {
    await storage.members.delete(id);
    playDeleteHaptic();
    showToast(t('members.deleted', { name }));
  });
}
