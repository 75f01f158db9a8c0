import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { FlatCard } from '@/components/ui/FlatCard';
import { Footnote } from '@/components/ui/Footnote';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFamily } from '@/context/FamilyContext';
import { MAX_MEMBER_COUNT } from '@/domain/member';
import { useToday } from '@/hooks/useClock';
import { describeMember } from '@/locales/memberText';

import { MemberAvatar } from './MemberAvatar';

export function MemberListScreen(): ReactNode {
  const { t } = useTranslation();
  const { members } = useFamily();
  const today = useToday();
  const isFull = members.length >= MAX_MEMBER_COUNT;
  const addButton = (
    <AppButton icon="add" label={t('members.addMember')} onPress={() => router.navigate('/member-form')} />
  );
  return (
    <SubScreen title={t('members.title')} footer={isFull ? undefined : addButton}>
      <Section title={t('members.countOfLimit', { memberCount: members.length, max: MAX_MEMBER_COUNT })}>
        <FlatCard hasRows>
          {members.map((member) => (
            <ListRow
              key={member.id}
              leading={<MemberAvatar member={member} size={48} />}
              title={member.name}
              subtitle={describeMember(member, today, t)}
              onPress={() => router.navigate({ pathname: '/member', params: { id: member.id } })}
            />
          ))}
        </FlatCard>
      </Section>
      {isFull && <Footnote>{t('members.limitReached', { max: MAX_MEMBER_COUNT })}</Footnote>}
    </SubScreen>
  );
}
