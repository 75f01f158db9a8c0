import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFamily } from '@/context/FamilyContext';
import { MAX_MEMBER_COUNT, suggestAvatar } from '@/domain/member';

import { MemberForm } from './MemberForm';

/** Edits the member that the `id` parameter names, or adds one. */
export function MemberFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { members } = useFamily();
  const member = members.find((candidate) => candidate.id === id);
  // Kept from the first render: saving the tenth member must not redirect.
  const [wasFull] = useState(members.length >= MAX_MEMBER_COUNT);
  if (!member && wasFull) return <Redirect href="/members" />;
  return (
    <MemberForm
      closesOnSave
      title={t(member ? 'members.editMember' : 'members.addMember')}
      member={member}
      defaultAvatar={suggestAvatar(members)}
    />
  );
}
