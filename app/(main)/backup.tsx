import type { ReactNode } from 'react';

import { BackupForm } from '@/components/backup/BackupForm';
import { BackupResult } from '@/components/backup/BackupResult';
import { useBackupExport } from '@/hooks/useBackupExport';

export default function BackupScreen(): ReactNode {
  const { creation, file, shareFile, ...sharingState } = useBackupExport();
  if (file === null) return <BackupForm creation={creation} />;
  return <BackupResult file={file} onShare={() => shareFile(file)} {...sharingState} />;
}
