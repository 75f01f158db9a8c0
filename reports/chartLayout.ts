import { millisecondsInDay } from 'date-fns/constants';

import { clamp } from '@/domain/numbers';
import type { Reading } from '@/domain/reading';
import type { DayRange } from '@/domain/time';
import { buildValueAxis, listDayTicks, separateLabels } from '@/domain/trends/chartAxes';
import type { Series } from '@/domain/trends/series';
import { type SeriesField, toDisplayValue } from '@/domain/trends/seriesField';
import { countDays } from '@/domain/trends/trendRange';

import { formatReferenceValue } from './fieldText';
import type { ReportContext } from './ReportContext';

/** The area that the lines fill. Coordinates count from its top left corner. */
export interface PlotArea {
  width: number;
  height: number;
  fontSize: number;
}

export interface ChartPoint {
  x: number;
  y: number;
  reading: Reading;
}

export interface ChartLayout extends PlotArea {
  /** `hasMarkers` is `false` where a marker on each point would hide the line. */
  lines: { field: SeriesField; points: ChartPoint[]; hasMarkers: boolean }[];
  references: { field: SeriesField; y: number; label: string; labelY: number }[];
  valueTicks: { y: number; label: string }[];
  dayTicks: { x: number; label: string; labelX: number }[];
}

const MIN_MARKER_SPACING = 7;
const MAX_DAY_TICK_COUNT = 7;
/** From this length, a range can hold the same day and month twice. */
const YEAR_LABEL_MIN_DAY_COUNT = 366;
/** The room for one date label, in multiples of the font size. */
const DAY_LABEL_WIDTH_EM = { axis: 5.4, full: 7.4 };
/** Keeps the outer labels, when they have a year, within the margins beside the area. */
const DAY_LABEL_INSET_EM = { axis: 0, full: 1.5 };

/** Positions `series` in `area`, each point at its true time. The screen and the PDF both draw the result. */
export function buildChartLayout(
  series: Series[],
  range: DayRange,
  area: PlotArea,
  { units, dates }: ReportContext,
): ChartLayout {
  const axis = buildValueAxis(
    series.flatMap(({ field, statistics, referenceValues }) =>
      [statistics.minimum, statistics.maximum, ...referenceValues].map((value) =>
        toDisplayValue(value, field, units),
      ),
    ),
  );
  const dayCount = countDays(range);
  const getX = (day: number): number => ((day - range.firstDay) / dayCount) * area.width;
  const getY = (displayValue: number): number =>
    ((axis.max - displayValue) / (axis.max - axis.min)) * area.height;

  const references = series
    .flatMap(({ field, referenceValues }) =>
      referenceValues.map((value) => ({
        field,
        y: getY(toDisplayValue(value, field, units)),
        label: formatReferenceValue(value, field, units),
      })),
    )
    .sort((a, b) => a.y - b.y);
  const labelPositions = separateLabels(
    references.map(({ y }) => y),
    area.fontSize * 1.1,
  );
  const decimalCount = axis.ticks.every(Number.isInteger) ? 0 : 1;
  const dayStyle = dayCount >= YEAR_LABEL_MIN_DAY_COUNT ? 'full' : 'axis';
  const dayLabelWidth = area.fontSize * DAY_LABEL_WIDTH_EM[dayStyle];
  const dayLabelInset = area.fontSize * DAY_LABEL_INSET_EM[dayStyle];
  const maxDayTickCount = clamp(Math.floor(area.width / dayLabelWidth), 2, MAX_DAY_TICK_COUNT);

  return {
    ...area,
    lines: series.map(({ field, points }) => ({
      field,
      hasMarkers: points.length * MIN_MARKER_SPACING <= area.width,
      points: points.map(({ wallTime, value, reading }) => ({
        x: getX(wallTime / millisecondsInDay),
        y: getY(toDisplayValue(value, field, units)),
        reading,
      })),
    })),
    references: references.map((line, index) => ({ ...line, labelY: labelPositions[index] ?? line.y })),
    valueTicks: axis.ticks.map((tick) => ({ y: getY(tick), label: tick.toFixed(decimalCount) })),
    // A day's label stands at its noon.
    dayTicks: listDayTicks(range, maxDayTickCount).map((day) => ({
      x: getX(day + 0.5),
      labelX: clamp(getX(day + 0.5), dayLabelInset, area.width - dayLabelInset),
      label: dates.formatDay(day, dayStyle),
    })),
  };
}

export function findNearestPoint({ lines }: ChartLayout, x: number): ChartPoint | undefined {
  const getDistance = (point: ChartPoint): number => Math.abs(point.x - x);
  return lines
    .flatMap(({ points }) => points)
    .reduce<ChartPoint | undefined>(
      (nearest, point) => (nearest && getDistance(nearest) <= getDistance(point) ? nearest : point),
      undefined,
    );
}
