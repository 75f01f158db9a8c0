import { formatIsoDate } from '@/domain/time';

import { NOW } from '../../support/builders';
import { listImportedReadings, previewText } from '../../support/csvFiles';
import { setTimeZone } from '../../support/timeZone';

function buildFile(...dates: string[]) {
  return ['Date;BP', ...dates.map((date) => `${date};120/80`)].join('\n');
}

describe('date spellings', () => {
  it.each([
    '2026-03-25 19:05',
    '2026-03-25T19:05:00',
    '2026/3/25 7:05 PM',
    '2026.03.25 7:05p.m.',
    '25/03/2026 19:05',
    '3/25/2026, 7:05:00 pm',
    '3/25/26 19:05',
    '25.03.2026 19:05',
    '19:05 25-03-2026',
    '25 Mar 2026 19:05',
    '25-Mar-26 19:05',
    'Wednesday, March 25th, 2026 at 7:05\u202fPM',
    '2026年3月25日 下午7:05',
    '2026年3月25日（週三）晚上7點05分',
    '２０２６／３／２５　１９：０５',
    '20260325 19:05',
    '1774465500',
    '1774465500000',
    '46106.7951388889',
    '46106 19:05',
  ])('reads %s', async (date) => {
    expect(await listImportedReadings(buildFile(date))).toMatchObject([{ localTime: '2026-03-25T19:05' }]);
  });

  it.each([
    ['12:05 am', '00:05'],
    ['12:05 pm', '12:05'],
    ['7pm', '19:00'],
  ])('reads %s as %s', async (time, expectedTime) => {
    const [reading] = await listImportedReadings(buildFile(`2026-03-25 ${time}`));
    expect(reading?.localTime).toBe(`2026-03-25T${expectedTime}`);
  });

  it.each([
    '2026-02-30 07:00',
    '2026-03-25 24:10',
    '2026-03-25 07:61',
    '2026-03-25 19:05 am',
    '2026-03-25 晚上12:30',
    '2026-03-25 07:05 EST',
    '25 March',
    '1.77E+12',
    '202603251905',
    '1899-03-25 07:00',
  ])('skips %s', async (date) => {
    expect((await previewText(buildFile(date))).skippedRows).toMatchObject([{ reason: 'invalidTime' }]);
  });

  it('reads a separate AM/PM column', async () => {
    const readings = await listImportedReadings('Date,Time,AM/PM,BP\n2026-03-25,7:05,PM,120/80');
    expect(readings).toMatchObject([{ localTime: '2026-03-25T19:05' }]);
  });

  it('places a date without a time at noon', async () => {
    expect(await listImportedReadings(buildFile('2026-03-25'))).toMatchObject([
      { localTime: '2026-03-25T12:00' },
    ]);
  });

  it('does not place today’s date without a time in the future', async () => {
    expect((await previewText(buildFile('2027-01-11'))).readings).toMatchObject([{ takenAt: NOW }]);
  });

  it('skips a time in the future', async () => {
    expect((await previewText(buildFile('2027-01-11 09:01'))).skippedRows).toMatchObject([
      { reason: 'futureTime' },
    ]);
  });
});

describe('date order', () => {
  it.each([
    [['03/02/2026'], ['2026-02-03', '2026-03-02']],
    [['25/03/26'], ['2026-03-25', '2025-03-26']],
    [
      ['25/03/2026', '03/26/2026'],
      ['2026-03-25', null],
    ],
  ])('asks about %j', async (dates, expectedDays) => {
    const { format } = await previewText(buildFile(...dates));
    expect(format.dateOrderQuestion?.choices.map(({ day }) => day && formatIsoDate(day))).toEqual(
      expectedDays,
    );
  });

  it('gives no readings until the question is answered', async () => {
    expect(await listImportedReadings(buildFile('03/02/2026', '2026-03-25'))).toEqual([]);
  });

  it('applies the answer', async () => {
    const readings = await listImportedReadings(buildFile('03/02/2026'), {
      answers: { dateOrder: 'monthFirst' },
    });
    expect(readings).toMatchObject([{ localTime: '2026-03-02T12:00' }]);
  });

  it('takes the order from another row', async () => {
    const [reading] = await listImportedReadings(buildFile('03/02/2026', '25/02/2026'));
    expect(reading?.localTime).toBe('2026-02-03T12:00');
  });

  it('does not ask when day and month are equal', async () => {
    expect(await listImportedReadings(buildFile('03/03/2026'))).toHaveLength(1);
  });
});

describe('time zones, on a phone in New York', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  it.each([
    ['Date,BP\n2026-07-01 07:00,120/80', '2026-07-01T11:00Z', -240],
    ['Date,BP\n2026-01-01 07:00,120/80', '2026-01-01T12:00Z', -300],
    ['Date,BP\n2026-07-01T07:00+08:00,120/80', '2026-06-30T23:00Z', 480],
    ['Date,BP\n2026-07-01T07:00Z,120/80', '2026-07-01T07:00Z', -240],
    ['Date (UTC),BP\n2026-07-01 07:00,120/80', '2026-07-01T07:00Z', -240],
    ['Date,Timezone,BP\n2026-07-01 07:00,GMT+05:30,120/80', '2026-07-01T01:30Z', 330],
  ])('reads %j', async (text, instant, utcOffsetMinutes) => {
    expect((await previewText(text)).readings).toMatchObject([
      { takenAt: Date.parse(instant), utcOffsetMinutes },
    ]);
  });

  it('keeps a wall time that daylight saving skips', async () => {
    expect(await listImportedReadings(buildFile('2026-03-08 02:30'))).toMatchObject([
      { localTime: '2026-03-08T02:30' },
    ]);
  });
});

it('prefers an edited time to the exact time beside it', async () => {
  const text = 'Date,Time,BP,Exact time\n2026-03-25,08:30,120/80,2026-03-25T07:05:13.456+00:00';
  expect(await listImportedReadings(text)).toMatchObject([{ localTime: '2026-03-25T08:30' }]);
});
