import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlatCard } from '@/components/ui/FlatCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppTheme } from '@/hooks/useAppTheme';
import { isBlank } from '@/reports/csv/cellText';
import type { Column } from '@/reports/csv/columns';
import { CSV_FIELDS, type CsvField } from '@/reports/csv/fields';
import { changeColumnField } from '@/reports/csv/importOptions';
import { describeColumn } from '@/reports/csv/importText';
import type { CsvTable } from '@/reports/csv/readTable';

import { ChoiceRow } from './ChoiceRow';
import { PagedRows } from './PagedRows';
import type { ReviewSectionProps } from './ReviewSectionProps';
import { shortenText } from './shortenText';

const PAGE_SIZE = 12;
const SAMPLE_ROW_COUNT = 100;
const MAX_TEXT_LENGTH = 40;

function findSample({ rows }: CsvTable, { index }: Column): string | undefined {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT).find((cells) => !isBlank(cells[index] ?? ''))?.[index];
  return sample && shortenText(sample, MAX_TEXT_LENGTH);
}

/** Lists what each column is read as, and lets the user correct it. It starts open if one is missing. */
export function ColumnSection({
  table,
  preview,
  options,
  onChange,
}: ReviewSectionProps & { table: CsvTable }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(preview.format.missingColumn !== null);
  const choices: { value: CsvField | null; label: string }[] = [
    { value: null, label: t('csv.columns.ignored') },
    ...CSV_FIELDS.map((field) => ({ value: field, label: t(`csv.fields.${field}`) })),
  ];
  const readCount = t('csv.columns.readCount', {
    readCount: preview.format.columns.length,
    columnCount: options.columns.length,
  });

  return (
    <Section title={t('csv.columns.title')} detail={readCount}>
      {isExpanded ? (
        <PagedRows
          label={t('csv.columns.title')}
          items={options.columns}
          pageSize={PAGE_SIZE}
          renderRow={(column) => (
            <ChoiceRow
              key={column.index}
              label={shortenText(describeColumn(column, t), MAX_TEXT_LENGTH)}
              subtitle={findSample(table, column)}
              choices={choices}
              value={preview.format.repeatedColumns.includes(column) ? null : column.field}
              onChange={(field) => onChange(changeColumnField(options, column, field))}
            />
          )}
        />
      ) : (
        <FlatCard hasRows>
          <ListRow
            leading={<IconTile icon="grid" color={palette.hue.purple.graphic} />}
            title={t('csv.columns.check')}
            onPress={() => setIsExpanded(true)}
          />
        </FlatCard>
      )}
    </Section>
  );
}
