import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { FamilyProvider } from '@/components/members/FamilyProvider';
import type { ReadingRouteParams } from '@/components/navigation/openReadingForm';
import { NotificationNavigator } from '@/components/reminders/NotificationNavigator';

/** A link to a sub-screen opens it above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };

const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;

/** A request for another form, such as a reminder's, opens above the current one and keeps its input. */
function getReadingFormId(_name: string, { id, kind, memberId, start }: ReadingRouteParams): string {
  return [id, kind, memberId, start].join();
}

export default function MainLayout(): ReactNode {
  return (
    <FamilyProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="reading" options={FORM_OPTIONS} dangerouslySingular={getReadingFormId} />
        <Stack.Screen name="member-form" options={FORM_OPTIONS} />
        <Stack.Screen name="reminder" options={FORM_OPTIONS} />
      </Stack>
      <NotificationNavigator />
    </FamilyProvider>
  );
}
