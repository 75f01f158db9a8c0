import { router } from 'expo-router';

import type { ReadingKind } from '@/domain/measurement';

/** The search parameters of `/reading`. */
export type ReadingRouteParams = {
  /** Edits this reading. Without it the form adds one. */
  id?: string;
  kind?: ReadingKind;
  /** Defaults to the selected member. */
  memberId?: string;
  /** `camera` opens the viewfinder first. */
  start?: 'camera';
};

export function openReadingForm(params: ReadingRouteParams): void {
  router.navigate({ pathname: '/reading', params });
}
