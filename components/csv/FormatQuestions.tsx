import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { describeColumn } from '@/reports/csv/importText';

import { QuestionCard } from './QuestionCard';
import type { ReviewSectionProps } from './ReviewSectionProps';

function DateOrderQuestion({ preview, options, onChange }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  if (preview.format.dateOrderQuestion === null) return null;
  const { example, choices } = preview.format.dateOrderQuestion;
  const question = t('csv.questions.dateOrder', { example });
  return (
    <QuestionCard question={question} isAnswered={options.dateOrder !== null}>
      <ChoiceChips
        label={question}
        choices={choices.map(({ order, day }) => ({
          value: order,
          label: day === null ? t(`csv.questions.dateOrders.${order}`) : dates.formatDay(day, 'full'),
        }))}
        value={options.dateOrder}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
    </QuestionCard>
  );
}

/** Asks for what the file leaves open: a column, the order of day and month, and units. */
export function FormatQuestions(props: ReviewSectionProps): ReactNode {
  const { t } = useTranslation();
  const { preview, options, onChange } = props;
  const { missingColumn, repeatedColumns, unitQuestions } = preview.format;
  const titles = repeatedColumns.map((column) => describeColumn(column, t)).join(', ');
  return (
    <>
      {missingColumn && (
        <NoticeCard tone="caution" icon="help-circle" message={t(`csv.columns.missing.${missingColumn}`)} />
      )}
      {titles !== '' && (
        <NoticeCard tone="caution" icon="alert-circle" message={t('csv.columns.repeated', { titles })} />
      )}
      <DateOrderQuestion {...props} />
      {unitQuestions.map(({ column, example, units, unit }) => {
        const question = t('csv.questions.unit', { column: describeColumn(column, t) });
        return (
          <QuestionCard
            key={column.index}
            question={question}
            detail={t('csv.questions.unitExample', { example })}
            isAnswered={unit !== null}
          >
            <ChoiceChips
              label={question}
              choices={units.map((value) => ({ value, label: t(`csv.units.${value}`) }))}
              value={options.unitByColumnIndex.get(column.index) ?? unit}
              onChange={(value) =>
                onChange({ unitByColumnIndex: new Map(options.unitByColumnIndex).set(column.index, value) })
              }
            />
          </QuestionCard>
        );
      })}
    </>
  );
}
