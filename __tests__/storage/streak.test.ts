import fc from 'fast-check';

import { toDayNumber, toLocalDate, toZonedTime } from '@/domain/time';

import { makeMember, makePressure, NOW } from '../support/builders';
import { openTestStorage } from '../support/testStorage';
import { setTimeZone } from '../support/timeZone';

const today = toDayNumber(NOW);

function makeReadingDaysAgo(dayCount: number, fields = {}) {
  return makePressure({ takenAt: toLocalDate(today - dayCount).getTime(), ...fields });
}

it.each([
  [[], 0],
  [[0], 1],
  [[0, 0, 1, 2], 3],
  [[1, 2, 3], 3],
  [[2, 3], 0],
  [[0, 1, 3, 4], 2],
])('counts readings from %j days ago as a streak of %i', async (dayCounts, expected) => {
  const storage = await openTestStorage({
    readings: dayCounts.map((dayCount) => makeReadingDaysAgo(dayCount)),
  });
  expect(await storage.activity.calculateStreak('ana', today)).toBe(expected);
});

it('continues across a daylight-saving day', async () => {
  setTimeZone('Europe/Berlin');
  const instants = ['2027-03-27T23:50', '2027-03-28T23:50', '2027-03-29T00:10'].map(Date.parse);
  const storage = await openTestStorage({
    readings: instants.map((instant) => makePressure(toZonedTime(instant))),
  });
  expect(await storage.activity.calculateStreak('ana', toDayNumber(instants[2]!))).toBe(3);
});

it('equals a day-by-day count after any sequence of saves, moves and deletions', async () => {
  const storage = await openTestStorage({ members: [makeMember(), makeMember({ id: 'leo' })] });
  const change = fc.record({
    id: fc.integer({ min: 0, max: 11 }).map(String),
    memberId: fc.constantFrom('ana', 'ana', 'leo'),
    dayCount: fc.option(fc.integer({ min: -1, max: 5 })),
  });

  await fc.assert(
    fc.asyncProperty(change, async ({ id, memberId, dayCount }) => {
      if (dayCount === null) await storage.readings.delete(id);
      else await storage.readings.save([makeReadingDaysAgo(dayCount, { id, memberId })]);

      const days = new Set(
        (await storage.readings.listAll('ana')).map(({ takenAt }) => toDayNumber(takenAt)),
      );
      const lastDay = days.has(today) ? today : today - 1;
      let expected = 0;
      while (days.has(lastDay - expected)) expected++;
      expect(await storage.activity.calculateStreak('ana', today)).toBe(expected);
    }),
    { seed: 20270111, numRuns: 400, endOnFailure: true },
  );
});
