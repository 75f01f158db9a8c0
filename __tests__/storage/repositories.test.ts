import { parseIsoDate } from '@/domain/time';
import { loadHistoryPage } from '@/storage/loadHistoryPage';

import {
  makeBody,
  makeGlucose,
  makeLipids,
  makeMember,
  makeMembers,
  makePressure,
  makeReminder,
} from '../support/builders';
import { openTestStorage } from '../support/testStorage';

describe('members', () => {
  it('refuses an eleventh member', async () => {
    const storage = await openTestStorage({ members: makeMembers(10) });
    await expect(storage.members.save(makeMember())).rejects.toThrow('cannot exceed 10');
  });

  it('updates a member of a full family', async () => {
    const storage = await openTestStorage({ members: makeMembers(10) });
    await storage.members.save(makeMember({ id: 'member-0', name: 'Renamed' }));
    expect((await storage.members.list())[0]?.name).toBe('Renamed');
  });

  it('keeps the readings of an updated member', async () => {
    const storage = await openTestStorage({ readings: [makePressure()] });
    await storage.members.save(makeMember({ name: 'Renamed' }));
    expect(await storage.readings.listAll('ana')).toHaveLength(1);
  });

  it('deletes the readings and reminders of a deleted member', async () => {
    const storage = await openTestStorage({ readings: [makePressure()], reminders: [makeReminder()] });
    await storage.members.delete('ana');
    expect([...(await storage.readings.listAll('ana')), ...(await storage.reminders.list())]).toEqual([]);
  });
});

describe('readings', () => {
  it.each([
    makePressure({ arm: 'left', posture: 'lying', note: "'); DROP TABLE readings; -- 头晕" }),
    makeGlucose({ exercised: true, utcOffsetMinutes: 480 }),
    makeLipids({ tcMgdl: 4.91 * 38.67 }),
    makeBody({ source: 'photo' }),
  ])('returns a $kind reading as it was saved', async (reading) => {
    const storage = await openTestStorage({ readings: [reading] });
    expect(await storage.readings.find(reading.id)).toEqual(reading);
  });

  it('saves more readings than one statement can hold', async () => {
    const storage = await openTestStorage({ readings: Array.from({ length: 2500 }, () => makePressure()) });
    expect(await storage.readings.listAll('ana')).toHaveLength(2500);
  });

  it("includes 00:00 on a range's first day and 23:59 on its last", async () => {
    const times = ['2027-01-04T23:59', '2027-01-05T00:00', '2027-01-11T23:59', '2027-01-12T00:00'];
    const readings = times.map((time) =>
      makePressure({ note: time, takenAt: Date.parse(`${time}+08:00`), utcOffsetMinutes: 480 }),
    );
    const storage = await openTestStorage({ readings });
    const range = { firstDay: parseIsoDate('2027-01-05'), lastDay: parseIsoDate('2027-01-11') };
    expect((await storage.readings.listInRange('ana', 'bp', range)).map(({ note }) => note)).toEqual(
      times.slice(1, 3),
    );
  });

  it('finds the latest reading by its instant after a flight west over the date line', async () => {
    const inTaipei = makePressure({ takenAt: Date.parse('2027-01-11T07:00+08:00'), utcOffsetMinutes: 480 });
    const inLosAngeles = makePressure({
      takenAt: Date.parse('2027-01-10T22:00-08:00'),
      utcOffsetMinutes: -480,
    });
    const storage = await openTestStorage({ readings: [inLosAngeles, inTaipei] });
    expect(await storage.readings.listLatest('ana', 'bp', 1)).toEqual([inLosAngeles]);
  });

  it('pages through readings with equal times without losing or repeating one', async () => {
    const readings = Array.from({ length: 70 }, () => makePressure());
    const storage = await openTestStorage({ readings });
    const filter = { memberId: 'ana', kind: null };
    const firstPage = await loadHistoryPage(storage, filter, null);
    const secondPage = await loadHistoryPage(storage, filter, firstPage.nextCursor);
    const pagedIds = [...firstPage.readings, ...secondPage.readings].map(({ id }) => id);
    expect(pagedIds.sort()).toEqual(readings.map(({ id }) => id).sort());
  });

  it('counts the whole of a day that continues on the next page', async () => {
    const storage = await openTestStorage({ readings: Array.from({ length: 70 }, () => makePressure()) });
    const { countsByDay } = await loadHistoryPage(storage, { memberId: 'ana', kind: 'bp' }, null);
    expect([...countsByDay.values()]).toEqual([70]);
  });
});

describe('transactions', () => {
  it('rolls back only its own writes', async () => {
    const storage = await openTestStorage();
    const failedTransaction = storage.runTransaction(async ({ readings }) => {
      await readings.save([makePressure({ note: 'inside' })]);
      throw new Error('Injected failure');
    });
    await Promise.allSettled([
      failedTransaction,
      storage.readings.save([makePressure({ note: 'concurrent' })]),
    ]);
    expect((await storage.readings.listAll('ana')).map(({ note }) => note)).toEqual(['concurrent']);
  });
});
