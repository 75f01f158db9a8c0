import { router } from 'expo-router';

import type { ReminderTemplate } from '@/domain/reminder';

/** The search parameters of `/reminder`. */
export type ReminderRouteParams = {
  /** Edits this reminder. Without it the form adds one from `template`. */
  id?: string;
  template?: ReminderTemplate;
};

export function openReminderForm(params: ReminderRouteParams): void {
  router.navigate({ pathname: '/reminder', params });
}
