import type { ImportOptions } from '@/reports/csv/importOptions';
import type { ImportPreview } from '@/reports/csv/importPreview';

/** The props of each part of the import review that changes an option. */
export interface ReviewSectionProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}
