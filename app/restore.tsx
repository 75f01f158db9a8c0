import { type ReactNode, useState } from 'react';

import { RestoreFileStep } from '@/components/backup/RestoreFileStep';
import { RestorePassphraseStep } from '@/components/backup/RestorePassphraseStep';
import { RestorePreviewStep } from '@/components/backup/RestorePreviewStep';
import { RestoreResultStep } from '@/components/backup/RestoreResultStep';
import { useBackupPicker } from '@/hooks/useBackupPicker';
import type { RestoreResult } from '@/hooks/useRestore';
import type { BackupDocument } from '@/storage/backup/document';

/** Opens from Settings, from first run and from recovery, so it depends on neither members nor a database. */
export default function RestoreScreen(): ReactNode {
  const picker = useBackupPicker();
  const [document, setDocument] = useState<BackupDocument | null>(null);
  const [result, setResult] = useState<RestoreResult | null>(null);
  const chooseFile = (): void => picker.mutate();

  if (result) return <RestoreResultStep {...result} />;
  if (document) return <RestorePreviewStep document={document} onRestored={setResult} />;
  if (picker.data) {
    return <RestorePassphraseStep backup={picker.data} onChooseFile={chooseFile} onDecrypted={setDocument} />;
  }
  return <RestoreFileStep error={picker.error} isReading={picker.isPending} onChoose={chooseFile} />;
}
