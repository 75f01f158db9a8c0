// Usage: npm run --silent import:preview -- FILE
// Prints the readings as JSON, and the skipped rows on stderr. Exits with 1 when the app would stop or ask.
import { createI18n } from '@/locales/createI18n';
import { describeFileError } from '@/reports/csv/importText';
import { CsvFileError } from '@/reports/csv/readTable';

import { listMessages, previewFile, summarizeReading } from './previewFile';

const { t } = createI18n('en');

async function printPreview(path: string | undefined): Promise<void> {
  if (path === undefined) throw new Error('Usage: npm run --silent import:preview -- FILE');
  const preview = await previewFile(path, Date.now());
  for (const message of listMessages(preview, t)) console.error(message);
  if (preview.format.isResolved) console.log(JSON.stringify(preview.readings.map(summarizeReading), null, 2));
  else process.exitCode = 1;
}

printPreview(process.argv[2]).catch((error: Error) => {
  const { title, message } = describeFileError(error, t);
  console.error(error instanceof CsvFileError ? `${title}. ${message}` : error.message);
  process.exitCode = 1;
});
