import type { DayRange } from '@/domain/time';
import type { Series } from '@/domain/trends/series';
import type { SeriesField } from '@/domain/trends/seriesField';

import { buildChartLayout, type ChartLayout } from '../chartLayout';
import { getFieldLabel, getFieldUnit } from '../fieldText';
import type { ReportContext } from '../ReportContext';
import { type Markup, markup } from './markup';

const CHART_WIDTH = 690;
const FONT_SIZE = 10;
const GUTTER = { top: 8, side: 36, bottom: 22 };
/** One of several dense lines has only this many markers, which tell it from the others. */
const SPARSE_MARKER_COUNT = 12;

interface LineStyle {
  color: string;
  width: number;
  /** A path around the current point. */
  markerPath: string;
  isMarkerFilled: boolean;
}

const CIRCLE = 'm-2.4 0a2.4 2.4 0 1 0 4.8 0a2.4 2.4 0 1 0-4.8 0';
const SQUARE = 'm-2.3-2.3h4.6v4.6h-4.6z';
const TRIANGLE = 'm0-2.8l2.6 4.6h-5.2z';
const DIAMOND = 'm0-3.2l3.2 3.2l-3.2 3.2l-3.2-3.2z';

const MAIN_STYLE: LineStyle = { color: '#9B1C1C', width: 1.4, markerPath: CIRCLE, isMarkerFilled: true };
const SECOND_STYLE: LineStyle = { color: '#1C4E9B', width: 1.4, markerPath: SQUARE, isMarkerFilled: false };
const THIRD_STYLE: LineStyle = { color: '#777777', width: 0.8, markerPath: TRIANGLE, isMarkerFilled: true };
const FOURTH_STYLE: LineStyle = { color: '#1B5E20', width: 1.4, markerPath: DIAMOND, isMarkerFilled: false };
const SINGLE_STYLE: LineStyle = { ...MAIN_STYLE, color: SECOND_STYLE.color, width: 1.1 };

const LINE_STYLES: Partial<Record<SeriesField, LineStyle>> = {
  systolic: MAIN_STYLE,
  diastolic: SECOND_STYLE,
  pulse: THIRD_STYLE,
  tcMgdl: MAIN_STYLE,
  ldlMgdl: SECOND_STYLE,
  tgMgdl: THIRD_STYLE,
  hdlMgdl: FOURTH_STYLE,
};

function getLineStyle(field: SeriesField): LineStyle {
  return LINE_STYLES[field] ?? SINGLE_STYLE;
}

interface Position {
  x: number;
  y: number;
}

function formatPosition({ x, y }: Position): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function renderLine(field: SeriesField, points: Position[], markers: Position[]): Markup {
  const { color, width, markerPath, isMarkerFilled } = getLineStyle(field);
  const markersPath = markers.map((marker) => `M${formatPosition(marker)}${markerPath}`).join('');
  return markup`<g stroke="${color}" stroke-linejoin="round">
    <path fill="none" stroke-width="${width}" d="M${points.map(formatPosition).join('L')}"/>
    <path fill="${isMarkerFilled ? color : '#fff'}" d="${markersPath}"/></g>`;
}

function renderAxes({ width, height, valueTicks, dayTicks, references }: ChartLayout): Markup {
  return markup`${valueTicks.map(
    ({ y, label }) => markup`<path stroke="#ddd" d="M0 ${y}H${width}"/>
      <text x="-6" y="${y + 3.5}" text-anchor="end">${label}</text>`,
  )}${dayTicks.map(
    ({ x, label, labelX }) => markup`<path stroke="#999" d="M${x} ${height}v4"/>
      <text x="${labelX}" y="${height + 16}" text-anchor="middle">${label}</text>`,
  )}${references.map(
    ({
      field,
      y,
      label,
      labelY,
    }) => markup`<path stroke="${getLineStyle(field).color}" stroke-width="0.7" stroke-dasharray="4 3" d="M0 ${y}H${width}"/>
      <text x="${width + 5}" y="${labelY + 3.5}" font-weight="700">${label}</text>`,
  )}`;
}

function renderLegend(series: Series[], context: ReportContext): Markup {
  const sample = [0, 22].map((x) => ({ x, y: 5 }));
  const entries = series.map(
    ({
      field,
    }) => markup`<span><svg width="22" height="10">${renderLine(field, sample, [{ x: 11, y: 5 }])}</svg>
      <b>${getFieldLabel(field, context)}</b> ${getFieldUnit(field, context)}</span>`,
  );
  return markup`<div class="legend">${entries}</div>`;
}

/** Draws `series` as inline SVG with a legend. Each line has its own marker shape. */
export function renderChart(
  series: Series[],
  range: DayRange,
  plotHeight: number,
  context: ReportContext,
): Markup {
  const area = { width: CHART_WIDTH - 2 * GUTTER.side, height: plotHeight, fontSize: FONT_SIZE };
  const layout = buildChartLayout(series, range, area, context);
  const lines = layout.lines.map(({ field, points, hasMarkers }) => {
    const markerInterval =
      hasMarkers || series.length === 1 ? 1 : Math.ceil(points.length / SPARSE_MARKER_COUNT);
    return renderLine(
      field,
      points,
      points.filter((_, index) => index % markerInterval === 0),
    );
  });
  const height = plotHeight + GUTTER.top + GUTTER.bottom;
  return markup`${renderLegend(series, context)}
    <svg class="chart" width="${CHART_WIDTH}" height="${height}" viewBox="${-GUTTER.side} ${-GUTTER.top} ${CHART_WIDTH} ${height}">
    ${renderAxes(layout)}${lines.reverse()}</svg>`;
}
