import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/ui/AppIcon';
import { Footnote } from '@/components/ui/Footnote';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { METRIC_ICONS } from '@/constants/icons';
import { useFamily } from '@/context/FamilyContext';
import type { Reading } from '@/domain/reading';
import { getLocalDay } from '@/domain/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useUnits } from '@/hooks/useSettings';
import { describeReading } from '@/locales/readingText';
import { isBlank } from '@/reports/csv/cellText';
import type { ImportPreview } from '@/reports/csv/importPreview';
import { describeProblem } from '@/reports/csv/importText';
import type { SkippedRow } from '@/reports/csv/rowProblem';

import { PagedRows } from './PagedRows';
import { shortenText } from './shortenText';

const PAGE_SIZE = 5;
const MAX_EXCERPT_LENGTH = 80;

function PreviewReading({ reading, hasName }: { reading: Reading; hasName: boolean }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const dates = useDateFormatter();
  const member = useFamily().members.find(({ id }) => id === reading.memberId);
  const { value, unit, details } = describeReading(reading, useUnits(), t);
  const facts = [
    hasName ? member?.name : undefined,
    `${dates.formatDay(getLocalDay(reading), 'full')} ${dates.formatTime(reading)}`,
    ...details,
    shortenText(reading.note, MAX_EXCERPT_LENGTH),
  ];
  return (
    <ListRow
      leading={<IconTile icon={METRIC_ICONS[reading.kind]} color={palette.metric[reading.kind]} />}
      title={`${value} ${unit}`}
      subtitle={facts.filter(Boolean).join(' · ')}
    />
  );
}

function SkippedRows({ title, rows }: { title: string; rows: SkippedRow[] }): ReactNode {
  const { t } = useTranslation();
  const { caution } = useAppTheme().palette.status;
  if (rows.length === 0) return null;
  return (
    <Section title={title} detail={t('common.number', { value: rows.length })}>
      <PagedRows
        label={title}
        items={rows}
        pageSize={PAGE_SIZE}
        renderRow={(row, index) => (
          <ListRow
            key={index}
            leading={
              row.reason === 'duplicate' ? (
                <AppIcon name="copy-outline" size={22} />
              ) : (
                <AppIcon name="alert-circle-outline" size={22} color={caution.text} />
              )
            }
            title={describeProblem(row, t)}
            subtitle={t('common.labelWithValue', {
              label: t('csv.preview.row', { rowNumber: row.rowNumber }),
              value: shortenText(row.cells.filter((cell) => !isBlank(cell)).join(' · '), MAX_EXCERPT_LENGTH),
            })}
          />
        )}
      />
    </Section>
  );
}

/** The new readings, the skipped rows and the duplicates, a page of each at a time. */
export function PreviewLists({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const { readings, namedMemberIds, unknownNames } = preview;
  const hasNames = namedMemberIds.size + unknownNames.size > 1;
  return (
    <>
      {readings.length > 0 && (
        <Section title={t('csv.preview.readings')} detail={t('common.number', { value: readings.length })}>
          <PagedRows
            label={t('csv.preview.readings')}
            items={readings}
            pageSize={PAGE_SIZE}
            renderRow={(reading) => <PreviewReading key={reading.id} reading={reading} hasName={hasNames} />}
          />
        </Section>
      )}
      {preview.hasRowsWithoutTime && <Footnote>{t('csv.preview.withoutTime')}</Footnote>}
      <SkippedRows title={t('csv.preview.skipped')} rows={preview.skippedRows} />
      <SkippedRows title={t('csv.preview.duplicates')} rows={preview.duplicateRows} />
    </>
  );
}
