import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Trigger } from '@/domain/trigger';
import type { NotificationAccess } from '@/services/NotificationService';

export interface NotificationState {
  /** As of the last reschedule; `null` before the first. */
  access: NotificationAccess | null;
  hasSchedulingFailed: boolean;
  /** A pressed notification whose screen is not open yet. */
  pressedTrigger: Trigger | null;
}

export function createNotificationStore(): StoreApi<NotificationState> {
  return createStore<NotificationState>(() => ({
    access: null,
    hasSchedulingFailed: false,
    pressedTrigger: null,
  }));
}
