import { useWindowDimensions } from 'react-native';

import { NAVIGATION_RAIL_MIN_WIDTH, TWO_COLUMN_MIN_WIDTH } from '@/constants/tokens';

/** Below this window width, divided by the text scale, rows no longer fit side by side. */
const COMPACT_MAX_WIDTH = 300;
const SHORT_MAX_HEIGHT = 480;
/** A phone in landscape has no height to spare for a bottom bar. */
const SHORT_RAIL_MIN_WIDTH = 740;

export interface Layout {
  hasNavigationRail: boolean;
  hasTwoColumns: boolean;
  /** The text is large for the window: stack what is otherwise side by side. */
  isCompact: boolean;
  /** A phone in landscape. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const scaledWidth = width / Math.max(fontScale, 1);
  const isShort = height < SHORT_MAX_HEIGHT;
  return {
    hasNavigationRail: width >= NAVIGATION_RAIL_MIN_WIDTH || (isShort && width >= SHORT_RAIL_MIN_WIDTH),
    hasTwoColumns: scaledWidth >= TWO_COLUMN_MIN_WIDTH,
    isCompact: scaledWidth < COMPACT_MAX_WIDTH,
    isShort,
  };
}
