import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

const HEIGHT = 40;
const DOT_RADIUS = 3.5;
/** Small differences are not stretched to the full height. */
const MIN_VALUE_SPAN = 16;

interface SparklineProps {
  /** Oldest first. Fewer than two draw nothing. */
  values: number[];
  width: number;
  color: string;
}

export function Sparkline({ values, width, color }: SparklineProps): ReactNode {
  const center = (Math.min(...values) + Math.max(...values)) / 2;
  const span = Math.max(Math.max(...values) - Math.min(...values), MIN_VALUE_SPAN);
  const points = values.map((value, index) => ({
    x: DOT_RADIUS + (index / (values.length - 1)) * (width - 2 * DOT_RADIUS),
    y: HEIGHT / 2 - ((value - center) / span) * (HEIGHT - 2 * DOT_RADIUS),
  }));
  const lastPoint = points.at(-1);
  if (points.length < 2 || !lastPoint) return null;
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={color} />
      </Svg>
    </View>
  );
}
