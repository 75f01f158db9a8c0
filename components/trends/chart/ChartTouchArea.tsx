import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type ChartLayout, type ChartPoint, findNearestPoint } from '@/reports/chartLayout';

import { ChartTooltip } from './ChartTooltip';

/** The movement after which a touch counts as sideways or as a vertical scroll. */
const DIRECTION_THRESHOLD = 8;

/** A tap or a sideways drag selects the nearest reading. A vertical drag is left to the scroll view. */
export function ChartTouchArea({ layout }: { layout: ChartLayout }): ReactNode {
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint>();

  function togglePoint(x: number): void {
    const point = findNearestPoint(layout, x);
    setSelectedPoint(point === selectedPoint ? undefined : point);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onUpdate(({ x }) => setSelectedPoint(findNearestPoint(layout, x)));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DIRECTION_THRESHOLD)
    .onStart(({ x }) => togglePoint(x));

  return (
    <>
      {selectedPoint && <ChartTooltip layout={layout} point={selectedPoint} />}
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}
