import type { Palette } from '@/constants/palette';
import type { SeriesField } from '@/domain/trends/seriesField';

export function getLineColor(field: SeriesField, { line, metric, hue }: Palette): string {
  const colors: Record<SeriesField, string> = {
    ...line,
    glucose: metric.glucose,
    hba1c: metric.glucose,
    tcMgdl: metric.lipid,
    hdlMgdl: hue.teal.graphic,
    ldlMgdl: hue.amber.graphic,
    tgMgdl: line.diastolic,
    weightKg: metric.body,
    bmi: metric.body,
    heightCm: metric.body,
  };
  return colors[field];
}
