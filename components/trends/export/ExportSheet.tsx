import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RADII, SPACING } from '@/constants/tokens';
import type { Member } from '@/domain/member';
import type { Series } from '@/domain/trends/series';
import type { Trend } from '@/domain/trends/trend';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useReportContext } from '@/hooks/useReportContext';
import {
  EXPORT_FORMATS,
  type ExportFormat,
  type PdfOptions,
  useReportSharing,
} from '@/hooks/useReportSharing';
import { MAX_REPORT_READING_COUNT, ReportTooLargeError } from '@/reports/pdf/loadReportTrends';
import { buildTextSummary } from '@/reports/textSummary';
import { describeRange } from '@/reports/trendText';

import { PdfOptionsForm } from './PdfOptionsForm';
import { ReportImage } from './ReportImage';

function FailureNotice({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  const texts =
    error instanceof ReportTooLargeError
      ? {
          title: t('reports.tooLargeTitle'),
          message: t('reports.tooLargeMessage', {
            max: MAX_REPORT_READING_COUNT,
            readingCount: error.readingCount,
          }),
        }
      : { title: t('reports.failedTitle'), message: t('reports.failedMessage') };
  return <NoticeCard tone="danger" icon="alert-circle-outline" {...texts} />;
}

interface ExportSheetProps {
  member: Member;
  trend: Trend;
  /** The series that the screen's chart shows, which the image repeats. */
  chartSeries: Series[];
  onDismiss: () => void;
}

export function ExportSheet({ member, trend, chartSeries, onDismiss }: ExportSheetProps): ReactNode {
  const { palette } = useAppTheme();
  const context = useReportContext();
  const { t } = context;
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [pdfOptions, setPdfOptions] = useState<PdfOptions>({
    includesAllMetrics: false,
    includesNotes: true,
  });
  const imageRef = useRef<View>(null);
  const sharing = useReportSharing({ member, trend, pdfOptions, imageRef });
  const hasFailed = sharing.isError && sharing.variables === format;

  return (
    <BottomSheet
      title={t('trends.export')}
      detail={describeRange(trend.range, context)}
      onDismiss={onDismiss}
    >
      <SegmentedControl
        label={t('reports.format')}
        choices={EXPORT_FORMATS.map((value) => ({ value, label: t(`reports.formats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <View style={[styles.frame, { borderColor: palette.outline }]}>
        {format === 'pdf' && (
          <PdfOptionsForm kind={trend.kind} options={pdfOptions} onChange={setPdfOptions} />
        )}
        {format === 'image' && (
          <ReportImage ref={imageRef} member={member} trend={trend} chartSeries={chartSeries} />
        )}
        {format === 'text' && (
          <AppText variant="callout" style={[styles.text, { backgroundColor: palette.background }]}>
            {buildTextSummary(member, trend, context)}
          </AppText>
        )}
      </View>
      {hasFailed && <FailureNotice error={sharing.error} />}
      <AppButton
        icon="share-outline"
        label={t(sharing.isPending ? 'reports.preparing' : `reports.share.${format}`)}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate(format)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADII.lg, overflow: 'hidden' },
  text: { padding: SPACING.md },
});
