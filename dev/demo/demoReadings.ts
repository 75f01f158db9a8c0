import type { GlucoseType, Measurement } from '@/domain/measurement';
import { roundTo } from '@/domain/numbers';
import { buildReading, type Reading } from '@/domain/reading';
import { parseClockTime, toDayNumber, toLocalDate, toZonedTime } from '@/domain/time';

/** The habits and typical values of one member. */
export interface ReadingProfile {
  dayCount: number;
  /** The share of days, before the last twelve, without any reading. */
  skippedDayRatio: number;
  pressure?: { systolic: number; diastolic: number; times: string[] };
  glucose?: { fastingMgdl: number; types: Exclude<GlucoseType, 'hba1c'>[] };
  body?: { heightCm: number; weightKg: number };
  hasLipids?: boolean;
  notes?: string[];
}

const UNBROKEN_DAY_COUNT = 12;

const GLUCOSE_SCHEDULE = {
  night: { time: '03:00', offsetMgdl: -6 },
  fasting: { time: '06:30', offsetMgdl: 0 },
  preMeal: { time: '11:40', offsetMgdl: 2 },
  postMeal1h: { time: '13:10', offsetMgdl: 52 },
  postMeal2h: { time: '14:10', offsetMgdl: 34 },
  random: { time: '16:30', offsetMgdl: 16 },
  bedtime: { time: '22:00', offsetMgdl: 8 },
};

/** A Lehmer generator: equal seeds give equal sequences from 0 to 1. */
function createRandom(seed: number): () => number {
  let state = seed * 7919;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function createDayMeasurements(
  profile: ReadingProfile,
  daysAgo: number,
  random: () => number,
): [string, Measurement][] {
  const vary = (center: number, spread: number): number => center + (random() + random() - 1) * spread;
  // Values were higher a few months ago, so that the charts show a trend.
  const drift = Math.min(daysAgo, 120) / 120;
  const { pressure, glucose, body } = profile;
  const measurements: [string, Measurement][] = [];

  if (pressure) {
    for (const time of pressure.times) {
      const shift = vary(time < '12:00' ? 3 : -2, 8) + drift * 12;
      const systolic = Math.round(vary(pressure.systolic + shift, 3));
      const diastolic = Math.round(vary(pressure.diastolic + shift / 2, 3));
      const pulse = Math.round(vary(70, 8));
      measurements.push([time, { kind: 'bp', systolic, diastolic, pulse, arm: 'left', posture: 'sitting' }]);
    }
  }
  if (glucose) {
    for (const glucoseType of glucose.types) {
      const { time, offsetMgdl } = GLUCOSE_SCHEDULE[glucoseType];
      const isLow = glucoseType === 'preMeal' && daysAgo % 13 === 4;
      const glucoseMgdl = Math.round(
        isLow ? vary(64, 4) : vary(glucose.fastingMgdl + offsetMgdl + drift * 10, 14),
      );
      const flags = {
        exercised: isLow || random() < 0.08,
        medicated: glucose.fastingMgdl > 110 && random() < 0.6,
      };
      measurements.push([time, { kind: 'glucose', glucoseMgdl, glucoseType, ...flags }]);
    }
    if (daysAgo % 80 === 16) {
      const glucoseMgdl = roundTo(glucose.fastingMgdl / 18 + drift / 2, 1);
      measurements.push([
        '09:35',
        { kind: 'glucose', glucoseMgdl, glucoseType: 'hba1c', exercised: false, medicated: false },
      ]);
    }
  }
  if (body && daysAgo % 7 === 2) {
    const weightKg = roundTo(vary(body.weightKg * (1 + drift * 0.03), 0.4), 1);
    measurements.push(['08:05', { kind: 'body', heightCm: body.heightCm, weightKg }]);
  }
  if (profile.hasLipids && daysAgo % 35 === 9) {
    const draw = (center: number): number => Math.round(vary(center + drift * 18, 5));
    const hdlMgdl = Math.round(vary(54, 4));
    measurements.push([
      '09:30',
      { kind: 'lipid', tcMgdl: draw(188), hdlMgdl, ldlMgdl: draw(114), tgMgdl: draw(108) },
    ]);
  }
  return measurements;
}

/** Returns plausible readings up to `now`, oldest day first. Equal arguments give equal readings. */
export function createDemoReadings(
  memberId: string,
  profile: ReadingProfile,
  now: number,
  seed: number,
): Reading[] {
  const random = createRandom(seed);
  const today = toDayNumber(now);
  const readings: Reading[] = [];
  for (let daysAgo = profile.dayCount - 1; daysAgo >= 0; daysAgo--) {
    if (daysAgo >= UNBROKEN_DAY_COUNT && random() < profile.skippedDayRatio) continue;
    for (const [time, measurement] of createDayMeasurements(profile, daysAgo, random)) {
      const takenAt = toLocalDate(
        today - daysAgo,
        parseClockTime(time) + Math.floor(random() * 25),
      ).getTime();
      if (takenAt > now) continue;
      const notes = measurement.kind === 'bp' && random() < 0.12 ? (profile.notes ?? []) : [];
      const details = {
        id: `${memberId}-reading-${readings.length}`,
        memberId,
        ...toZonedTime(takenAt),
        source: measurement.kind === 'bp' && random() < 0.25 ? ('photo' as const) : ('manual' as const),
        note: notes[Math.floor(random() * notes.length)] ?? '',
        createdAt: takenAt,
        updatedAt: takenAt,
      };
      readings.push(buildReading(details, measurement));
    }
  }
  return readings;
}
