import { buildReportFileName } from '@/reports/reportFileName';
import { buildTextSummary } from '@/reports/textSummary';
import { describeStatistics, formatShare } from '@/reports/trendText';

import { makeGlucose, makeMember } from '../support/builders';
import { makeExamplePressures, makeReportContext, makeTrend, takenAt, TODAY } from '../support/trends';

it('summarizes blood pressure for a chat', () => {
  expect(
    buildTextSummary(makeMember(), makeTrend(makeExamplePressures()), makeReportContext()).split('\n'),
  ).toEqual([
    'Ana · Blood pressure',
    '13 Dec 2026 – 11 Jan 2027 · 5 readings',
    '',
    'Blood pressure (mmHg): average 130/83, maximum 140/90, minimum 120/78',
    'Pulse (bpm): average 71, maximum 80, minimum 60',
    'Morning average: 132/84 (3 readings)',
    'Evening average: 130/78 (1 reading)',
    '',
    'Recorded with Kinpulse. For reference only; please see a doctor about abnormal results.',
  ]);
});

it('summarizes glucose in mmol/L, with HbA1c as a percentage', () => {
  const latestHba1c = makeGlucose({ glucoseType: 'hba1c', glucoseMgdl: 6.5, ...takenAt('2026-11-02T09:00') });
  const trend = makeTrend(
    [makeGlucose({ glucoseMgdl: 110 }), makeGlucose({ glucoseMgdl: 63, glucoseType: 'night' })],
    { latestHba1c },
  );
  expect(
    buildTextSummary(makeMember(), trend, makeReportContext('en', 'mmol')).split('\n').slice(3, 8),
  ).toEqual([
    'Glucose (mmol/L): average 4.8, maximum 6.1, minimum 3.5',
    'Fasting average: 6.1',
    'Night average: 3.5',
    'Low readings: 1',
    'Latest HbA1c: 6.5% (2 Nov 2026)',
  ]);
});

it('gives the change as the difference of the displayed averages', () => {
  const previousAverages = { systolic: 133.5, diastolic: 81 };
  const [row] = describeStatistics(
    makeTrend(makeExamplePressures(), { previousAverages }).series,
    makeReportContext(),
  );
  expect(row?.comparison).toEqual({ previousAverage: '134/81', change: '−4/+2' });
});

it.each([
  [0, '0%'],
  [0.002, '<1%'],
  [0.666, '67%'],
  [0.998, '>99%'],
  [1, '100%'],
])('formats the share %d as %s', (ratio, expected) => {
  expect(formatShare(ratio)).toBe(expected);
});

it.each([
  ['Ana', 'Ana_Blood-pressure_2027-01-05_2027-01-11'],
  ['王奶奶', '王奶奶_Blood-pressure_2027-01-05_2027-01-11'],
  ['Mum / Zoë #2?', 'Mum-Zoë-2_Blood-pressure_2027-01-05_2027-01-11'],
  ['👵', 'Blood-pressure_2027-01-05_2027-01-11'],
])('names the file of %s %s', (name, expected) => {
  expect(
    buildReportFileName(makeMember({ name }), 'Blood pressure', { firstDay: TODAY - 6, lastDay: TODAY }),
  ).toBe(expected);
});
