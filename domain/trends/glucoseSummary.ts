import { GLUCOSE_TYPES, type GlucoseType } from '../measurement';
import type { Reading, ReadingOf } from '../reading';
import { calculateFieldStatistics } from './series';
import type { Statistics } from './statistics';

interface GlucoseTypeStatistics extends Statistics {
  glucoseType: GlucoseType;
}

export interface GlucoseSummary {
  /** In mg/dL, for each type that has a reading. HbA1c is never among them. */
  byType: GlucoseTypeStatistics[];
  lows: ReadingOf<'glucose'>[];
  /** The latest one up to the end of the range. It may precede the range. */
  latestHba1c: ReadingOf<'glucose'> | null;
}

export function summarizeGlucose(
  readings: Reading[],
  latestHba1c: ReadingOf<'glucose'> | null,
): GlucoseSummary {
  const glucoseReadings = readings.filter((reading) => reading.kind === 'glucose');
  const byType = GLUCOSE_TYPES.flatMap((glucoseType) => {
    const typeReadings = glucoseReadings.filter((reading) => reading.glucoseType === glucoseType);
    const statistics = calculateFieldStatistics(typeReadings, 'glucose');
    return statistics === null ? [] : [{ glucoseType, ...statistics }];
  });
  return { byType, lows: glucoseReadings.filter(({ status }) => status === 'low'), latestHba1c };
}
