import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { ChartLayout } from '@/reports/chartLayout';

import { getLineColor } from './lineColors';

const LABEL_GAP = 5;
const LABEL_WIDTH = 120;

interface AxisLabelProps {
  label: string;
  fontSize: number;
  /** The vertical centre. */
  y: number;
  style: TextStyle;
}

/** `fontSize` already includes the text size setting. */
function AxisLabel({ label, fontSize, y, style }: AxisLabelProps): ReactNode {
  const lineHeight = fontSize * 1.3;
  return (
    <AppText
      isSecondary
      allowFontScaling={false}
      style={[styles.label, { top: y - lineHeight / 2, fontSize, lineHeight }, style]}
    >
      {label}
    </AppText>
  );
}

/** The grid, the reference lines and their labels. The chart library has only three reference lines. */
export function ChartAxes({ layout }: { layout: ChartLayout }): ReactNode {
  const { palette } = useAppTheme();
  const { width, height, fontSize, valueTicks, dayTicks, references } = layout;
  return (
    <>
      <Svg width={width} height={height + 2} viewBox={`0 -1 ${width} ${height + 2}`} style={styles.grid}>
        {valueTicks.map(({ y }) => (
          <Line key={y} x2={width} y1={y} y2={y} stroke={palette.strongOutline} strokeOpacity={0.2} />
        ))}
        {references.map(({ field, y, label }) => (
          <Line
            key={field + label}
            x2={width}
            y1={y}
            y2={y}
            stroke={getLineColor(field, palette)}
            strokeOpacity={0.7}
            strokeDasharray="4 4"
          />
        ))}
      </Svg>
      {valueTicks.map(({ y, label }) => (
        <AxisLabel key={label} label={label} fontSize={fontSize} y={y} style={styles.valueLabel} />
      ))}
      {references.map(({ field, labelY, label }) => (
        <AxisLabel
          key={field + label}
          label={label}
          fontSize={fontSize}
          y={labelY}
          style={{ left: width + LABEL_GAP, width: fontSize * 3, color: palette.text, fontWeight: '600' }}
        />
      ))}
      {dayTicks.map(({ x, label, labelX }) => (
        <AxisLabel
          key={x}
          label={label}
          fontSize={fontSize}
          y={height + fontSize * 1.4}
          style={{ left: labelX - LABEL_WIDTH / 2, textAlign: 'center' }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', top: -1, left: 0 },
  label: { position: 'absolute', width: LABEL_WIDTH, fontVariant: ['tabular-nums'] },
  valueLabel: { left: -LABEL_WIDTH - LABEL_GAP, textAlign: 'right' },
});
