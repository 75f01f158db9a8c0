import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { summarizeReading } from '@/dev/import/previewFile';
import type { Member } from '@/domain/member';
import { createImportOptions, type ImportOptions } from '@/reports/csv/importOptions';
import { buildImportPreview, type PreviewRequest } from '@/reports/csv/importPreview';
import { readTable } from '@/reports/csv/readTable';

import { makeMember, NOW } from './builders';

export function readImportFixture(name: string) {
  return readFileSync(join(__dirname, '../fixtures/imports', name), 'utf8');
}

export function makePickedFile(content: string | Uint8Array, name = 'readings.csv') {
  const bytes = Buffer.from(content);
  return { name, byteCount: bytes.length, readBytes: jest.fn(async () => bytes), release: jest.fn() };
}

interface PreviewSettings extends Partial<Omit<PreviewRequest, 'options' | 'table'>> {
  answers?: Partial<ImportOptions>;
}

const DEFAULT_MEMBERS: Member[] = [makeMember({ heightCm: 170 })];

/** Previews `text` for Ana, who is 170 cm tall and has no readings. */
export async function previewText(text: string, { answers, ...request }: PreviewSettings = {}) {
  const table = await readTable(makePickedFile(text));
  return buildImportPreview({
    table,
    options: { ...createImportOptions(table, 'ana'), ...answers },
    members: DEFAULT_MEMBERS,
    storedReadings: { listInRange: async () => [] },
    importId: 'import',
    now: NOW,
    ...request,
  });
}

/** Returns the readings of `text` in the shape of `fixtures/imports/expected.json`. */
export async function listImportedReadings(text: string, settings?: PreviewSettings) {
  return (await previewText(text, settings)).readings.map(summarizeReading);
}
