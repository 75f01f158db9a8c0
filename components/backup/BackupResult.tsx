import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/components/navigation/closeScreen';
import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { NoticeCard } from '@/components/ui/NoticeCard';
import type { BackupFile } from '@/hooks/useBackupExport';

import { FileCard } from './FileCard';
import { ResultCard } from './ResultCard';

interface BackupResultProps {
  file: BackupFile;
  isSharing: boolean;
  hasShareFailed: boolean;
  onShare: () => void;
}

/** The share sheet does not tell whether a copy was kept, so this screen never says that one was. */
export function BackupResult({ file, isSharing, hasShareFailed, onShare }: BackupResultProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SubScreen
      title={t('backup.title')}
      footer={<AppButton label={t('common.done')} onPress={closeScreen} />}
    >
      {hasShareFailed && <NoticeCard tone="danger" icon="alert-circle" message={t('backup.shareFailed')} />}
      <ResultCard title={t('backup.readyTitle')} message={t('backup.readyMessage')} counts={file.counts} />
      <FileCard name={file.name} byteCount={file.content.length} />
      <AppButton
        variant="outlined"
        icon="share-outline"
        label={t('backup.shareAgain')}
        isLoading={isSharing}
        onPress={onShare}
      />
    </SubScreen>
  );
}
