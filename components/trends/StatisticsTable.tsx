import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';
import { useReportContext } from '@/hooks/useReportContext';
import { describeStatisticsRow, STATISTIC_NAMES, type StatisticsRow } from '@/reports/trendText';

function Cell({ text, isHeader = false }: { text: string; isHeader?: boolean }): ReactNode {
  return (
    <AppText
      variant={isHeader ? 'caption' : 'bodyStrong'}
      isSecondary={isHeader}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={styles.cell}
    >
      {text}
    </AppText>
  );
}

/** The average, maximum and minimum of several values. With large text each label gets its own line. */
export function StatisticsTable({ rows }: { rows: StatisticsRow[] }): ReactNode {
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  const context = useReportContext();
  const labelStyle = isCompact ? styles.fullWidthLabel : styles.label;
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {!isCompact && <View style={styles.label} />}
        {STATISTIC_NAMES.map((name) => (
          <Cell key={name} isHeader text={context.t(`trends.statistics.${name}`)} />
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.field}
          accessible
          role="group"
          aria-label={describeStatisticsRow(row, context)}
          style={[styles.row, styles.bodyRow, { borderTopColor: palette.outline }]}
        >
          <View style={[styles.labelTexts, labelStyle]}>
            <AppText variant="captionStrong">{row.label}</AppText>
            <AppText variant="caption" isSecondary>
              {row.unit}
            </AppText>
          </View>
          {STATISTIC_NAMES.map((name) => (
            <Cell key={name} text={row[name]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingBottom: 6 },
  bodyRow: { paddingTop: 6, borderTopWidth: 1 },
  labelTexts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  label: { width: '32%' },
  fullWidthLabel: { width: '100%' },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
