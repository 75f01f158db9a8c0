import type { TFunction } from 'i18next';
import Papa from 'papaparse';

import type { Member } from '@/domain/member';
import { type DayNumber, formatIsoDate } from '@/domain/time';
import type { UnitPreferences } from '@/domain/units';
import type { OutgoingFile } from '@/services/FileService';
import type { KindTotal } from '@/storage/activityRepository';
import type { Repositories } from '@/storage/storage';

import { processInBatches, type ProgressOptions } from './batches';
import { FORMULA_START_PATTERN } from './cellText';
import { listExportColumns } from './exportColumns';
import { buildUniqueNames } from './memberNames';

export interface ExportRequest extends ProgressOptions {
  /** `null` exports every member. */
  memberId: string | null;
  units: UnitPreferences;
  t: TFunction;
  today: DayNumber;
}

export interface MemberTotals {
  member: Member;
  totals: KindTotal[];
}

const LINE_END = '\r\n';

export async function loadMemberTotals({ members, activity }: Repositories): Promise<MemberTotals[]> {
  const memberList = await members.list();
  return Promise.all(
    memberList.map(async (member) => ({ member, totals: await activity.countByKind(member.id) })),
  );
}

export function countReadings(totals: KindTotal[]): number {
  return totals.reduce((sum, { readingCount }) => sum + readingCount, 0);
}

function formatRows(rows: unknown[][]): string {
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_START_PATTERN }) + LINE_END;
}

export function buildFileName(memberName: string | undefined, today: DayNumber): string {
  // Keeps ASCII letters and digits and the letters of other scripts, which are safe in a path and a URI.
  const safeName = memberName?.replace(/[^\w\u00c0-\u1fff\u3040-\ud7ff]+/g, '-');
  return `Kinpulse-${safeName ?? ''}-${formatIsoDate(today)}.csv`.replace(/-+/g, '-');
}

/** Builds a CSV file with one row per reading, and the columns of the metrics that have readings. */
export async function buildExport(
  repositories: Repositories,
  { memberId, units, t, today, onProgress }: ExportRequest,
): Promise<OutgoingFile & { content: string }> {
  const family = await loadMemberTotals(repositories);
  const names = buildUniqueNames(family.map(({ member }) => member));
  const selection = family.filter(({ member }) => memberId === null || member.id === memberId);
  const totals = selection.flatMap((entry) => entry.totals);
  const columns = listExportColumns(units, t).filter(
    ({ kind }) => kind === null || totals.some((total) => total.kind === kind),
  );

  // Excel needs the byte order mark to read the file as UTF-8.
  const chunks = [Papa.BYTE_ORDER_MARK, formatRows([columns.map(({ title }) => title)])];
  let writtenCount = 0;
  for (const { member } of selection) {
    const namedMember = { ...member, name: names.get(member.id) ?? member.name };
    const readings = await repositories.readings.listAll(member.id);
    await processInBatches(
      readings,
      (batch) => {
        const rows = batch.map((reading) =>
          columns.map(({ kind, getCell }) =>
            kind === null || kind === reading.kind ? getCell(reading, namedMember) : null,
          ),
        );
        chunks.push(formatRows(rows));
        writtenCount += batch.length;
        onProgress?.(writtenCount / countReadings(totals));
      },
      {},
    );
  }
  return {
    name: buildFileName(names.get(memberId ?? ''), today),
    mimeType: 'text/csv',
    content: chunks.join(''),
  };
}
