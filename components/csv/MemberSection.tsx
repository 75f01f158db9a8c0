import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/members/MemberAvatar';
import { MemberSheet } from '@/components/members/MemberSheet';
import { FlatCard } from '@/components/ui/FlatCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import { MAX_MEMBER_COUNT, MAX_NAME_LENGTH } from '@/domain/member';

import { ChoiceRow } from './ChoiceRow';
import { PagedRows } from './PagedRows';
import type { ReviewSectionProps } from './ReviewSectionProps';
import { shortenText } from './shortenText';

const NO_MEMBER_ID = '';

function UnknownNames({ preview, options, onChange }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation();
  const { members } = useFamily();
  const names = useMemo(() => [...preview.unknownNames], [preview]);
  const choices = [
    { value: NO_MEMBER_ID, label: t('csv.preview.notImported') },
    ...members.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <PagedRows
      label={t('csv.preview.importFor')}
      items={names}
      pageSize={MAX_MEMBER_COUNT}
      renderRow={(name) => (
        <ChoiceRow
          key={name}
          label={shortenText(name, MAX_NAME_LENGTH)}
          subtitle={t('csv.reasons.unknownMember')}
          choices={choices}
          value={options.memberIdByName.get(name) ?? NO_MEMBER_ID}
          onChange={(memberId) =>
            onChange({ memberIdByName: new Map(options.memberIdByName).set(name, memberId) })
          }
        />
      )}
    />
  );
}

/** Shows who gets the readings: the chosen member, the members that the file names, and unknown names. */
export function MemberSection(props: ReviewSectionProps): ReactNode {
  const { t } = useTranslation();
  const { members } = useFamily();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { preview, options, onChange } = props;
  const hasTarget = preview.hasUnnamedRows || !options.columns.some(({ field }) => field === 'member');
  const target = hasTarget ? members.find(({ id }) => id === options.memberId) : undefined;
  const namedMembers = members.filter((member) => member !== target && preview.namedMemberIds.has(member.id));
  const hasKnownMembers = target !== undefined || namedMembers.length > 0;
  if (!hasKnownMembers && preview.unknownNames.size === 0) return null;

  return (
    <Section title={t('csv.preview.importFor')}>
      <View style={styles.cards}>
        {hasKnownMembers && (
          <FlatCard hasRows>
            {target && (
              <ListRow
                leading={<MemberAvatar member={target} size={36} />}
                title={target.name}
                value={t('csv.preview.changeMember')}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
            {namedMembers.map((member) => (
              <ListRow
                key={member.id}
                leading={<MemberAvatar member={member} size={36} />}
                title={member.name}
                value={t('csv.preview.matchedByName')}
              />
            ))}
          </FlatCard>
        )}
        {preview.unknownNames.size > 0 && <UnknownNames {...props} />}
      </View>
      {isSheetOpen && (
        <MemberSheet
          selectedMemberId={options.memberId}
          canAddMember={false}
          onSelect={(memberId) => onChange({ memberId })}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.card } });
