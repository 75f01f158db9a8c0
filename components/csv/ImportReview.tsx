import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormExitGuard } from '@/components/navigation/FormExitGuard';
import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useFamily } from '@/context/FamilyContext';
import type { Reading } from '@/domain/reading';
import type { CsvFile } from '@/hooks/useCsvFile';
import { type CsvImport, useCsvImport } from '@/hooks/useCsvImport';
import type { ImportPreview } from '@/reports/csv/importPreview';

import { ColumnSection } from './ColumnSection';
import { FormatQuestions } from './FormatQuestions';
import { HeightQuestions } from './HeightQuestions';
import { ImportSummary } from './ImportSummary';
import { MemberSection } from './MemberSection';
import { PreviewLists } from './PreviewLists';

function ImportResult({ readings }: { readings: Reading[] }): ReactNode {
  const { t } = useTranslation();
  const { selectedMember, selectMember } = useFamily();

  function openHistory(): void {
    const reading = readings.find(({ memberId }) => memberId === selectedMember.id) ?? readings[0];
    if (reading) selectMember(reading.memberId);
    router.dismissTo('/history');
  }

  return (
    <SubScreen title={t('csv.import.title')}>
      <EmptyState
        icon="checkmark-circle"
        title={t('csv.import.doneTitle', { count: readings.length })}
        message={t('csv.import.doneMessage')}
      >
        <AppButton label={t('csv.import.openHistory')} onPress={openHistory} />
      </EmptyState>
    </SubScreen>
  );
}

function ImportFooter({
  csvImport: { previewQuery, saving, progress },
}: {
  csvImport: CsvImport;
}): ReactNode {
  const { t } = useTranslation();
  const { data: preview, isFetching } = previewQuery;
  if (saving.isPending) return <ProgressStatus label={t('csv.import.saving')} fraction={progress} />;
  if (isFetching) return <ProgressStatus label={t('csv.import.checking')} fraction={progress} />;
  if (!preview) return null;
  const count = preview.memberIdsWithoutHeight.size > 0 ? 0 : preview.readings.length;
  return (
    <>
      <FieldError message={saving.isError ? t('csv.import.failed') : undefined} />
      <AppButton
        label={count > 0 ? t('csv.import.confirm', { count }) : t('csv.import.confirmDisabled')}
        isDisabled={count === 0}
        onPress={() => saving.mutate(preview)}
      />
    </>
  );
}

/** Shows what importing `file` would do, takes the user's corrections, and saves. */
export function ImportReview({ file, onPickFile }: { file: CsvFile; onPickFile: () => void }): ReactNode {
  const { t } = useTranslation();
  const csvImport = useCsvImport(file);
  const { options, changeOptions, previewQuery, saving } = csvImport;
  if (saving.isSuccess) return <ImportResult readings={saving.variables.readings} />;

  function renderPreview(preview: ImportPreview): ReactNode {
    const summary = <ImportSummary fileName={file.name} preview={preview} />;
    if (saving.isPending) return summary;
    const sectionProps = { preview, options, onChange: changeOptions };
    return (
      <Columns
        first={
          <>
            {summary}
            <FormatQuestions {...sectionProps} />
            <HeightQuestions {...sectionProps} />
            <MemberSection {...sectionProps} />
            <ColumnSection table={file.table} {...sectionProps} />
          </>
        }
        second={
          <>
            <PreviewLists preview={preview} />
            <AppButton variant="outlined" label={t('csv.import.chooseAnother')} onPress={onPickFile} />
          </>
        }
      />
    );
  }

  return (
    <SubScreen isWide title={t('csv.import.title')} footer={<ImportFooter csvImport={csvImport} />}>
      <FormExitGuard hasChanges={csvImport.hasChangedOptions && !saving.isPending} isFinished={false} />
      {previewQuery.data ? renderPreview(previewQuery.data) : <QueryFallback query={previewQuery} />}
    </SubScreen>
  );
}
