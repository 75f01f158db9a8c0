import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useRuntime } from '@/context/RuntimeProvider';
import { READING_KINDS } from '@/domain/measurement';
import type { Member } from '@/domain/member';
import type { Trend } from '@/domain/trends/trend';
import { loadReportTrends } from '@/reports/pdf/loadReportTrends';
import { renderReport } from '@/reports/pdf/reportDocument';
import { buildReportFileName } from '@/reports/reportFileName';
import { buildTextSummary } from '@/reports/textSummary';
import { describeMetric } from '@/reports/trendText';

import { useToday } from './useClock';
import { useReportContext } from './useReportContext';

export const EXPORT_FORMATS = ['pdf', 'image', 'text'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface PdfOptions {
  includesAllMetrics: boolean;
  includesNotes: boolean;
}

interface ReportSharingInput {
  member: Member;
  trend: Trend;
  pdfOptions: PdfOptions;
  /** The mounted preview, which becomes the image. */
  imageRef: RefObject<View | null>;
}

/** Creates a report in the given format and opens the share sheet. */
export function useReportSharing({
  member,
  trend,
  pdfOptions,
  imageRef,
}: ReportSharingInput): UseMutationResult<void, Error, ExportFormat> {
  const { getStorage, services } = useRuntime();
  const context = useReportContext();
  const today = useToday();
  const { kind, range } = trend;

  async function sharePdf(): Promise<void> {
    const { includesAllMetrics, includesNotes } = pdfOptions;
    const kinds = includesAllMetrics ? READING_KINDS : [kind];
    const trends = await loadReportTrends(await getStorage(), member, kinds, range);
    const html = renderReport({ member, trends, includesNotes, createdDay: today }, context);
    const title = context.t(includesAllMetrics ? 'reports.allMetrics' : `readings.kinds.${kind}`);
    const file = await services.print.printToFile(html, buildReportFileName(member, title, range));
    await services.files.shareTemporaryFile(file);
  }

  async function shareImage(): Promise<void> {
    // As a file, the capture could land in Android's external cache, which the app does not clear.
    const base64 = await captureRef(imageRef, { format: 'png', result: 'base64' });
    await services.files.shareFile({
      name: `${buildReportFileName(member, describeMetric(trend, context), range)}.png`,
      mimeType: 'image/png',
      content: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
    });
  }

  function shareText(): Promise<void> {
    return services.files.shareText(buildTextSummary(member, trend, context));
  }

  const actions = { pdf: sharePdf, image: shareImage, text: shareText };
  return useMutation({ mutationFn: (format: ExportFormat) => actions[format]() });
}
