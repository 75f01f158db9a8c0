import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { FlatCard } from '@/components/ui/FlatCard';
import { PointList } from '@/components/ui/PointList';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useCsvFile } from '@/hooks/useCsvFile';
import { describeFileError } from '@/reports/csv/importText';
import { MAX_FILE_MEGABYTES } from '@/reports/csv/readTable';

import { ImportReview } from './ImportReview';

const STEPS = [
  { key: 'save', icon: 'share-outline', hue: 'blue' },
  { key: 'choose', icon: 'folder-open', hue: 'amber' },
  { key: 'check', icon: 'checkmark-done', hue: 'green' },
] as const;

function Introduction({ onPickFile }: { onPickFile: () => void }): ReactNode {
  const { t } = useTranslation();
  const points = STEPS.map(({ key, icon, hue }) => ({
    icon,
    hue,
    title: t(`csv.import.steps.${key}.title`),
    detail: t(`csv.import.steps.${key}.message`, { maxMegabytes: MAX_FILE_MEGABYTES }),
  }));
  return (
    <>
      <EmptyState
        icon="download-outline"
        title={t('csv.import.introTitle')}
        message={t('csv.import.introMessage')}
      >
        <AppButton label={t('csv.import.choose')} onPress={onPickFile} />
      </EmptyState>
      <FlatCard>
        <PointList points={points} />
      </FlatCard>
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { state, pickFile } = useCsvFile();
  const title = t('csv.import.title');

  switch (state.status) {
    case 'none':
      return (
        <SubScreen title={title}>
          <Introduction onPickFile={pickFile} />
        </SubScreen>
      );
    case 'reading':
      return (
        <SubScreen title={title} footer={<ProgressStatus label={t('csv.import.reading')} />}>
          <QueryFallback query={{ isError: false, refetch: pickFile }} />
        </SubScreen>
      );
    case 'failed':
      return (
        <SubScreen title={title}>
          <EmptyState isProblem icon="document-outline" {...describeFileError(state.error, t)}>
            <AppButton label={t('csv.import.chooseAnother')} onPress={pickFile} />
          </EmptyState>
        </SubScreen>
      );
    case 'ready':
      return <ImportReview key={state.file.id} file={state.file} onPickFile={pickFile} />;
  }
}
