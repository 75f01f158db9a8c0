import { millisecondsInMinute } from 'date-fns/constants';

import type { Reading } from '@/domain/reading';
import { getLocalDay } from '@/domain/time';
import type { ReadingRepository } from '@/storage/readingRepository';

/** Stored readings are loaded in periods of this many days, and only for the periods that a file covers. */
const PERIOD_DAY_COUNT = 256;

function describeValues(reading: Reading): string {
  switch (reading.kind) {
    case 'bp':
      return `${reading.systolic} ${reading.diastolic} ${reading.pulse}`;
    case 'glucose':
      return `${reading.glucoseMgdl}`;
    case 'lipid':
      return `${reading.tcMgdl} ${reading.hdlMgdl} ${reading.ldlMgdl} ${reading.tgMgdl}`;
    case 'body':
      return `${reading.weightKg}`;
  }
}

/** Times are compared to the minute, which is all that many files record. */
function getComparisonKey(reading: Reading): string {
  return `${Math.floor(reading.takenAt / millisecondsInMinute)} ${describeValues(reading)}`;
}

/** Finds the imported readings that equal a stored one in member, time and values. */
export class DuplicateFinder {
  private readonly countsByPeriod = new Map<string, Map<string, number>>();

  constructor(private readonly repository: Pick<ReadingRepository, 'listInRange'>) {}

  /** Each stored reading matches once, so a file's second equal measurement in a minute is not lost. */
  async findDuplicates(readings: Reading[]): Promise<Set<Reading>> {
    const duplicates = new Set<Reading>();
    for (const reading of readings) {
      const periodIndex = Math.floor(
        getLocalDay({ takenAt: reading.takenAt, utcOffsetMinutes: 0 }) / PERIOD_DAY_COUNT,
      );
      const periodKey = `${reading.memberId} ${reading.kind} ${periodIndex}`;
      const counts = this.countsByPeriod.get(periodKey) ?? (await this.countStored(reading, periodIndex));
      this.countsByPeriod.set(periodKey, counts);
      if (counts.size === 0) continue;
      const key = getComparisonKey(reading);
      const count = counts.get(key) ?? 0;
      if (count === 0) continue;
      counts.set(key, count - 1);
      duplicates.add(reading);
    }
    return duplicates;
  }

  private async countStored({ memberId, kind }: Reading, periodIndex: number): Promise<Map<string, number>> {
    // Periods are in UTC days, and a stored reading's own day may be one earlier or later.
    const range = {
      firstDay: periodIndex * PERIOD_DAY_COUNT - 1,
      lastDay: (periodIndex + 1) * PERIOD_DAY_COUNT,
    };
    const counts = new Map<string, number>();
    for (const stored of await this.repository.listInRange(memberId, kind, range)) {
      const key = getComparisonKey(stored);
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
    return counts;
  }
}
