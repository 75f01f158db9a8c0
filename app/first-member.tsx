import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberForm } from '@/components/members/MemberForm';
import { suggestAvatar } from '@/domain/member';

export default function FirstMemberRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <MemberForm title={t('onboarding.firstMember')} defaultAvatar={suggestAvatar([])} closesOnSave={false} />
  );
}
