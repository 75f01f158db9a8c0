import { expect, test } from '@playwright/test';
import { millisecondsInHour } from 'date-fns/constants';

import { makeGlucose, makeMember, makePressure, NOW } from '@/__tests__/support/builders';
import { makeReportContext, makeTrend, TODAY } from '@/__tests__/support/trends';
import { createDemoFamily } from '@/dev/demo/demoFamily';
import { GLUCOSE_TYPES, READING_KINDS } from '@/domain/measurement';
import { getLocalDay, getTrailingRange } from '@/domain/time';
import type { Trend } from '@/domain/trends/trend';
import { renderReport } from '@/reports/pdf/reportDocument';

import { printPageTexts } from '../support/pdf';

function renderHtml(trends: Trend[], member = makeMember(), context = makeReportContext()) {
  return renderReport({ member, trends, includesNotes: true, createdDay: TODAY }, context);
}

/** Each section numbers itself, so one that overflows its page shifts every later number. */
function expectOneSectionPerPage(pages: string[]) {
  const pageNumbers = pages.map((text) => / · (\d+ \/ \d+)/.exec(text)?.[1]);
  expect(pageNumbers).toEqual(pages.map((_, index) => `${index + 1} / ${pages.length}`));
}

function getTimeBefore(hourCount: number) {
  return { takenAt: NOW - hourCount * millisecondsInHour };
}

test('prints each of 2,000 rows exactly once, below a header on every page', async ({ context }) => {
  const marks = Array.from({ length: 2000 }, (_, index) => `ROW${String(index).padStart(4, '0')}`);
  const readings = marks.map((note, index) => makePressure({ note, ...getTimeBefore((2000 - index) * 6) }));
  const html = renderHtml([makeTrend(readings, { range: getTrailingRange(TODAY, 501) })]);

  const pages = await printPageTexts(context, html, 'report-2000-rows');

  expect(pages.join(' ').match(/ROW\d{4}/g)).toEqual(marks);
  expect(pages.slice(1).filter((text) => !text.includes('Date and time'))).toEqual([]);
  expectOneSectionPerPage(pages);
});

test('prints a Chinese name under the English interface', async ({ context }) => {
  const html = renderHtml([makeTrend([makePressure()])], makeMember({ name: '王奶奶' }));
  const [firstPage] = await printPageTexts(context, html, 'report-chinese-name');
  expect(firstPage).toContain('王奶奶');
});

test('prints a note that holds a script as text', async ({ context }) => {
  const html = renderHtml([makeTrend([makePressure({ note: '<script>alert(1)</script>' })])]);
  const pages = await printPageTexts(context, html, 'report-script-note');
  expect(pages[1]).toContain('<script>alert(1)</script>');
});

test('keeps rows with the longest notes on their pages', async ({ context }) => {
  const notes = ['FELT DIZZY AFTER MORNING WALK ', '昨晚没睡好，', 'ok '].map((text) =>
    text.repeat(200).slice(0, 500),
  );
  const readings = Array.from({ length: 24 }, (_, index) =>
    makeGlucose({
      note: notes[Math.floor(index / 8)],
      glucoseType: 'postMeal2h',
      medicated: true,
      exercised: true,
      ...getTimeBefore(100 - index),
    }),
  );
  expectOneSectionPerPage(
    await printPageTexts(context, renderHtml([makeTrend(readings)]), 'report-long-notes'),
  );
});

test('fits the fullest glucose summary on page one', async ({ context }) => {
  const readings = Array.from({ length: 210 }, (_, index) =>
    makeGlucose({
      glucoseType: GLUCOSE_TYPES[index % 7],
      glucoseMgdl: 50 + ((index * 37) % 31) ** 1.6,
      medicated: true,
      exercised: true,
      ...getTimeBefore(640 - index * 3),
    }),
  );
  const member = makeMember({
    name: '住在乡下老家的外婆'.repeat(4).slice(0, 30),
    birthDate: '1950-01-01',
    sex: 'f',
  });
  const html = renderHtml([makeTrend(readings)], member, makeReportContext('en', 'mmol'));

  const pages = await printPageTexts(context, html, 'report-fullest-glucose');

  expect(pages[0]).toContain('earlier low readings are marked');
  expect(pages[0]).toContain('Please see a doctor about abnormal results.');
  expectOneSectionPerPage(pages);
});

for (const language of ['en', 'zh-Hans', 'zh-Hant'] as const) {
  test(`prints one summary page for each metric in ${language}`, async ({ context }) => {
    const reportContext = makeReportContext(language, language === 'zh-Hans' ? 'mmol' : 'mgdl');
    const { members, readings } = createDemoFamily(language === 'en' ? 'family' : 'chinese', NOW);
    const trends = READING_KINDS.map((kind) => {
      // The third member has the fullest glucose log, and the second the most of everything else.
      const { id } = members[kind === 'glucose' ? 2 : 1]!;
      const range = getTrailingRange(TODAY, kind === 'bp' || kind === 'glucose' ? 30 : 90);
      const kindReadings = readings.filter((reading) => reading.memberId === id && reading.kind === kind);
      return makeTrend(
        kindReadings.filter((reading) => getLocalDay(reading) >= range.firstDay),
        { range },
      );
    });

    const pages = await printPageTexts(
      context,
      renderHtml(trends, members[1], reportContext),
      `report.${language}`,
    );

    const disclaimer = reportContext.t('common.disclaimer').normalize('NFKC').replaceAll(' ', '');
    expect(pages.slice(0, 5).map((text) => text.replaceAll(' ', '').includes(disclaimer))).toEqual([
      true,
      true,
      true,
      true,
      false,
    ]);
    expectOneSectionPerPage(pages);
  });
}
