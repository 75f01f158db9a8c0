import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/RuntimeProvider';
import { type CsvTable, readTable } from '@/reports/csv/readTable';
import type { PickedFile } from '@/services/FileService';

export interface CsvFile {
  id: string;
  name: string;
  table: CsvTable;
}

type CsvFileState =
  | { status: 'none' }
  | { status: 'reading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; file: CsvFile };

/** Picks and reads a CSV file. Cancelling the picker keeps the current state. */
export function useCsvFile(): { state: CsvFileState; pickFile: () => void } {
  const { files, random } = useServices();
  const [state, setState] = useState<CsvFileState>({ status: 'none' });

  async function loadFile(pickedFile: PickedFile): Promise<void> {
    setState({ status: 'reading' });
    const table = await readTable(pickedFile);
    setState({ status: 'ready', file: { id: random.createId(), name: pickedFile.name, table } });
  }

  const picking = useMutation({
    async mutationFn() {
      const pickedFile = await files.pickFile();
      if (pickedFile !== null) await loadFile(pickedFile);
    },
    onError: (error) => setState({ status: 'failed', error }),
  });
  return { state, pickFile: () => picking.mutate() };
}
