import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReadingScreen } from '@/components/entry/ReadingScreen';
import type { ReadingRouteParams } from '@/components/navigation/openReadingForm';

export default function ReadingRoute(): ReactNode {
  return <ReadingScreen {...useLocalSearchParams<ReadingRouteParams>()} />;
}
