import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/MemberAvatar';
import { openReadingForm } from '@/components/navigation/openReadingForm';
import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { IconTile } from '@/components/ui/IconTile';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RadioList } from '@/components/ui/RadioList';
import { Section } from '@/components/ui/Section';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useToday } from '@/hooks/useClock';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useScreenQuery } from '@/hooks/useStorageQuery';
import { buildFileName, countReadings, loadMemberTotals, type MemberTotals } from '@/reports/csv/buildExport';

import { FileCard, KindCounts } from './FileCard';

const EVERYONE = 'everyone';

/** `family` holds only the members who have readings. */
function ExportForm({ family }: { family: MemberTotals[] }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const today = useToday();
  const { sharing, progress } = useCsvExport();
  const [choice, setChoice] = useState(family.length > 1 ? EVERYONE : (family[0]?.member.id ?? EVERYONE));
  const selected = family.find(({ member }) => member.id === choice);
  const allTotals = family.flatMap(({ totals }) => totals);
  const selectedTotals = selected?.totals ?? allTotals;

  const memberChoices = family.map(({ member, totals }) => ({
    value: member.id,
    label: member.name,
    description: t('readings.readingCount', { count: countReadings(totals) }),
    leading: <MemberAvatar member={member} size={36} />,
  }));
  const everyoneChoice = {
    value: EVERYONE,
    label: t('csv.export.everyone'),
    description: t('readings.readingCount', { count: countReadings(allTotals) }),
    leading: <IconTile icon="people" color={palette.accent} />,
  };

  const footer = (
    <>
      <FieldError message={sharing.isError ? t('csv.export.failed') : undefined} />
      {progress === null ? (
        <AppButton
          icon="share-outline"
          label={t('csv.export.share')}
          isDisabled={sharing.isPending}
          onPress={() => sharing.mutate(selected?.member.id ?? null)}
        />
      ) : (
        <ProgressStatus label={t('csv.export.working')} fraction={progress} />
      )}
    </>
  );

  return (
    <SubScreen isWide title={t('csv.export.title')} footer={footer}>
      <Columns
        first={
          <FileCard name={buildFileName(selected?.member.name, today)}>
            <AppText variant="callout" isSecondary>
              {t('csv.export.intro')}
            </AppText>
            <KindCounts
              getCount={(kind) => countReadings(selectedTotals.filter((total) => total.kind === kind))}
            />
          </FileCard>
        }
        second={
          <>
            <Section title={t('csv.export.whose')}>
              <RadioList
                label={t('csv.export.whose')}
                choices={family.length > 1 ? [everyoneChoice, ...memberChoices] : memberChoices}
                value={choice}
                onChange={setChoice}
              />
            </Section>
            <NoticeCard tone="low" icon="lock-open-outline" message={t('csv.export.privacy')} />
          </>
        }
      />
    </SubScreen>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useScreenQuery(['memberTotals'], loadMemberTotals);
  const family = query.data?.filter(({ totals }) => totals.length > 0);
  if (family?.length) return <ExportForm family={family} />;
  return (
    <SubScreen title={t('csv.export.title')}>
      {family === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title={t('csv.export.emptyTitle')}
          message={t('csv.export.emptyMessage')}
        >
          <AppButton icon="add" label={t('readings.addReading')} onPress={() => openReadingForm({})} />
        </EmptyState>
      )}
    </SubScreen>
  );
}
