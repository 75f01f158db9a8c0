import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/MemberAvatar';
import { FlatCard } from '@/components/ui/FlatCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Reading } from '@/domain/reading';
import type { BackupDocument } from '@/storage/backup/document';

function countByMember(readings: Reading[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { memberId } of readings) counts.set(memberId, (counts.get(memberId) ?? 0) + 1);
  return counts;
}

export function BackupMemberList({ document }: { document: BackupDocument }): ReactNode {
  const { t } = useTranslation();
  const readingCounts = useMemo(() => countByMember(document.readings), [document]);
  return (
    <Section title={t('backup.restore.membersLabel')}>
      <FlatCard hasRows>
        {document.members.map((member) => (
          <ListRow
            key={member.id}
            title={member.name}
            value={t('readings.readingCount', { count: readingCounts.get(member.id) ?? 0 })}
            leading={<MemberAvatar member={member} size={36} />}
          />
        ))}
      </FlatCard>
    </Section>
  );
}
