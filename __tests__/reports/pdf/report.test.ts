import { READING_KINDS } from '@/domain/measurement';
import type { Reading } from '@/domain/reading';
import { getTrailingRange } from '@/domain/time';
import {
  loadReportTrends,
  MAX_REPORT_READING_COUNT,
  ReportTooLargeError,
} from '@/reports/pdf/loadReportTrends';
import { renderReport } from '@/reports/pdf/reportDocument';

import { makeBody, makeGlucose, makeLipids, makeMember, makePressure } from '../../support/builders';
import { openTestStorage } from '../../support/testStorage';
import { makeExamplePressures, makeReportContext, takenAt, TODAY } from '../../support/trends';

async function renderHtml(readings: Reading[], { member = makeMember(), includesNotes = true } = {}) {
  const storage = await openTestStorage({ members: [member], readings });
  const trends = await loadReportTrends(storage, member, READING_KINDS, getTrailingRange(TODAY, 30));
  return renderReport({ member, trends, includesNotes, createdDay: TODAY }, makeReportContext());
}

function listPageTexts(html: string) {
  const [, ...pages] = html.split('<section class="page">');
  return pages.map((page) => page.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' '));
}

it.each([
  ['the member', 'Ana 47 years old · Female'],
  ['the range', '13 Dec 2026 – 11 Jan 2027 5 readings on 5 of 30 days'],
  ['the statistics', 'Blood pressure mmHg 130/83 140/90 120/78'],
  ['the morning average', 'Morning average 132/84 04:00–11:59 · 3 readings'],
  ['the shares', 'High-normal 60% 3'],
  ['the references', 'Ideal: below 120/80 Normal: below 130/85'],
  ['the disclaimer', 'for adults who are not pregnant'],
])('has %s on page one', async (_title, expected) => {
  const member = makeMember({ birthDate: '1979-04-12', sex: 'f' });
  expect(listPageTexts(await renderHtml(makeExamplePressures(), { member }))[0]).toContain(expected);
});

describe('glucose', () => {
  const hba1c = makeGlucose({ glucoseMgdl: 6.8, glucoseType: 'hba1c', ...takenAt('2027-01-09T09:00') });
  const readings = [
    makeGlucose({ glucoseMgdl: 104, medicated: true, ...takenAt('2027-01-10T07:00') }),
    makeGlucose({ glucoseMgdl: 62, glucoseType: 'bedtime', exercised: true, ...takenAt('2027-01-10T22:15') }),
    hba1c,
  ];

  it.each([
    ['the average of each type', 'Fasting 104 104–104 1 Bedtime 62 62–62 1'],
    ['each low', '2027-01-10 22:15 ▼ 62 Bedtime'],
    ['the latest HbA1c', 'Latest HbA1c 6.8% 9 Jan 2027'],
  ])('has %s on page one', async (_title, expected) => {
    expect(listPageTexts(await renderHtml(readings))[0]).toContain(expected);
  });

  it('continues with a logbook that marks medication and exercise', async () => {
    expect(listPageTexts(await renderHtml(readings))[1]).toContain(
      'Date Fasting Bedtime 2027-01-10 104 M ▼ 62 E',
    );
  });

  it('lists HbA1c in a table of its own', async () => {
    expect(listPageTexts(await renderHtml(readings)).at(-1)).toMatch(
      /HbA1c: every reading.* 2027-01-09 09:00 6.8 ▲ High/,
    );
  });

  it('summarizes HbA1c when the range has no other glucose', async () => {
    expect(listPageTexts(await renderHtml([hba1c]))[0]).toContain('HbA1c 6.8 % · Latest');
  });
});

it('flags each lipid value on its own', async () => {
  const html = await renderHtml([makeLipids({ tcMgdl: 180, hdlMgdl: 35, ldlMgdl: 120 })]);
  expect(listPageTexts(html)[1]).toContain('07:00 180 ▼ 35 ▲ 120 ▲ High');
});

it('leaves notes out when they are not included', async () => {
  expect(await renderHtml([makePressure({ note: 'After coffee' })], { includesNotes: false })).not.toContain(
    'After coffee',
  );
});

it('escapes markup in a name', async () => {
  const html = await renderHtml([makePressure()], { member: makeMember({ name: '</title><i>Ana' }) });
  expect(html).not.toContain('<i>');
  expect(html).toContain('<h1>&lt;/title&gt;&lt;i&gt;Ana</h1>');
});

it('gives a child no adult status or reference, and says why', async () => {
  const html = await renderHtml([makeBody({ heightCm: 110, weightKg: 18 })], {
    member: makeMember({ birthDate: '2021-06-01' }),
  });
  expect(html).not.toMatch(/Underweight|stroke-dasharray/);
  expect(html).toContain('Adult ranges do not apply under age 18');
});

it('refuses more readings than the limit', async () => {
  const readings = Array.from({ length: MAX_REPORT_READING_COUNT + 1 }, () => makePressure());
  await expect(renderHtml(readings)).rejects.toThrow(ReportTooLargeError);
});
