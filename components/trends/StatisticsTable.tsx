import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '@/constants/tokens';
import { clamp } from '@/domain/numbers';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useReportContext } from '@/hooks/useReportContext';
import { describeStatisticsRow, STATISTIC_NAMES, type StatisticsRow } from '@/reports/trendText';

const LABEL_WIDTH = 90;
/** Holds `140/100` at the default text size. */
const CELL_WIDTH = 72;

interface CellsProps {
  texts: string[];
  width: number;
  isHeader?: boolean;
}

function Cells({ texts, width, isHeader = false }: CellsProps): ReactNode {
  return (
    <View style={[styles.cells, { width }]}>
      {texts.map((text, index) => (
        <AppText
          key={index}
          variant={isHeader ? 'caption' : 'bodyStrong'}
          isSecondary={isHeader}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.cell}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

/** The average, maximum and minimum of several values. Where they need the width, each label moves above. */
export function StatisticsTable({ rows }: { rows: StatisticsRow[] }): ReactNode {
  const { palette } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const context = useReportContext();
  const cellsWidth = STATISTIC_NAMES.length * CELL_WIDTH * clamp(fontScale, 1, MAX_CONTROL_FONT_SCALE);
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <Cells
          isHeader
          width={cellsWidth}
          texts={STATISTIC_NAMES.map((name) => context.t(`trends.statistics.${name}`))}
        />
      </View>
      {rows.map((row) => (
        <View
          key={row.field}
          accessible
          role="group"
          aria-label={describeStatisticsRow(row, context)}
          style={[styles.row, styles.bodyRow, { borderTopColor: palette.outline }]}
        >
          <View style={styles.label}>
            <AppText variant="captionStrong">{row.label}</AppText>
            <AppText variant="caption" isSecondary>
              {row.unit}
            </AppText>
          </View>
          <Cells width={cellsWidth} texts={STATISTIC_NAMES.map((name) => row[name])} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  bodyRow: { paddingTop: 6, borderTopWidth: 1 },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexBasis: LABEL_WIDTH,
    columnGap: SPACING.xs,
  },
  cells: { flexDirection: 'row', maxWidth: '100%' },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
