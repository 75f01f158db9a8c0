import type { TFunction } from 'i18next';

import { getDisplayedStatus } from '@/domain/age';
import { LIPID_FIELDS, type LipidField, type ReadingKind } from '@/domain/measurement';
import type { Member } from '@/domain/member';
import { roundTo } from '@/domain/numbers';
import type { Reading, ReadingOf } from '@/domain/reading';
import { formatClockTime, formatIsoDate, getLocalDay, getMinuteOfDay, getWallTime } from '@/domain/time';
import {
  type ConcentrationUnit,
  fromStoredGlucose,
  fromStoredLipid,
  toStoredGlucose,
  toStoredLipid,
  UNIT_SYMBOLS,
  type UnitPreferences,
} from '@/domain/units';

import type { CsvField, CsvUnit } from './fields';

type Cell = string | number | null;

interface ExportColumn {
  title: string;
  /** The metric whose readings fill the column; `null` for every metric. */
  kind: ReadingKind | null;
  getCell(reading: Reading, member: Member): Cell;
}

/** Uses a second decimal only where one would be imported as a neighbouring mg/dL value. */
function toGlucoseCell(mgdl: number, unit: ConcentrationUnit): number {
  const value = fromStoredGlucose(mgdl, unit, null);
  return roundTo(value, toStoredGlucose(roundTo(value, 1), unit, null) === mgdl ? 1 : 2);
}

/** A value that was entered in the other unit is written as entered, with that unit, so that it stays exact. */
function toLipidCell(mgdl: number | null, unit: ConcentrationUnit, field: LipidField): Cell {
  if (mgdl === null) return null;
  const mmol = roundTo(fromStoredLipid(mgdl, 'mmol', field), 3);
  const isExactInMmol = toStoredLipid(mmol, 'mmol', field) === mgdl;
  if (unit === 'mmol') return isExactInMmol ? mmol : `${mgdl} ${UNIT_SYMBOLS.mgdl}`;
  return isExactInMmol && roundTo(mgdl, 2) !== mgdl ? `${mmol} ${UNIT_SYMBOLS.mmol}` : mgdl;
}

/** ISO 8601 with milliseconds and the UTC offset, which a spreadsheet leaves as text. */
function formatTimestamp(reading: Reading): string {
  const { utcOffsetMinutes } = reading;
  const offset = `${utcOffsetMinutes < 0 ? '-' : '+'}${formatClockTime(Math.abs(utcOffsetMinutes))}`;
  return new Date(getWallTime(reading)).toISOString().replace('Z', offset);
}

/** Lists every column of an export, in order. The `member` column writes `member.name`. */
export function listExportColumns({ glucoseUnit, lipidUnit }: UnitPreferences, t: TFunction): ExportColumn[] {
  // Looked up once, since a call of `t` for each cell would dominate a large export.
  const labels = t('readings', { returnObjects: true });
  const yesLabel = t('csv.yes');

  function formatTitle(field: CsvField, unit?: CsvUnit): string {
    return unit ? `${t(`csv.fields.${field}`)} (${t(`csv.units.${unit}`)})` : t(`csv.fields.${field}`);
  }

  function defineSharedColumn(title: string, getCell: ExportColumn['getCell']): ExportColumn {
    return { title, kind: null, getCell };
  }

  function defineColumn<Kind extends ReadingKind>(
    kind: Kind,
    title: string,
    getCell: (reading: ReadingOf<Kind>) => Cell,
  ): ExportColumn {
    return { title, kind, getCell };
  }

  return [
    defineSharedColumn(formatTitle('member'), (_, { name }) => name),
    defineSharedColumn(formatTitle('date'), (reading) => formatIsoDate(getLocalDay(reading))),
    defineSharedColumn(formatTitle('time'), (reading) => formatClockTime(getMinuteOfDay(reading))),
    defineColumn('bp', formatTitle('systolic', 'mmHg'), ({ systolic }) => systolic),
    defineColumn('bp', formatTitle('diastolic', 'mmHg'), ({ diastolic }) => diastolic),
    defineColumn('bp', formatTitle('pulse', 'bpm'), ({ pulse }) => pulse),
    defineColumn('bp', formatTitle('arm'), ({ arm }) => arm && labels.arms[arm]),
    defineColumn('bp', formatTitle('posture'), ({ posture }) => posture && labels.postures[posture]),
    defineColumn('glucose', formatTitle('glucose', glucoseUnit), ({ glucoseMgdl, glucoseType }) =>
      glucoseType === 'hba1c' ? null : toGlucoseCell(glucoseMgdl, glucoseUnit),
    ),
    defineColumn('glucose', formatTitle('hba1c', 'percent'), ({ glucoseMgdl, glucoseType }) =>
      glucoseType === 'hba1c' ? glucoseMgdl : null,
    ),
    defineColumn(
      'glucose',
      formatTitle('glucoseType'),
      ({ glucoseType }) => labels.glucoseTypes[glucoseType],
    ),
    defineColumn('glucose', formatTitle('exercised'), ({ exercised }) => (exercised ? yesLabel : null)),
    defineColumn('glucose', formatTitle('medicated'), ({ medicated }) => (medicated ? yesLabel : null)),
    ...LIPID_FIELDS.map((field) =>
      defineColumn('lipid', formatTitle(field, lipidUnit), (lipids) =>
        toLipidCell(lipids[field], lipidUnit, field),
      ),
    ),
    defineColumn('body', formatTitle('weightKg', 'kg'), ({ weightKg }) => weightKg),
    defineColumn('body', formatTitle('heightCm', 'cm'), ({ heightCm }) => heightCm),
    defineColumn('body', labels.fields.bmi, ({ bmi }) => bmi),
    defineSharedColumn(t('csv.status'), (reading, member) => {
      const status = getDisplayedStatus(reading, member);
      return status && labels.statuses[status];
    }),
    defineSharedColumn(formatTitle('note'), ({ note }) => note || null),
    defineSharedColumn(formatTitle('timestamp'), formatTimestamp),
  ];
}
