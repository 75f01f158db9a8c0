import type Ionicons from '@expo/vector-icons/Ionicons';

import type { ReadingKind } from '@/domain/measurement';

export type IconName = keyof typeof Ionicons.glyphMap;

export const METRIC_ICONS: Record<ReadingKind, IconName> = {
  bp: 'heart',
  glucose: 'water',
  lipid: 'flask',
  body: 'scale',
};
