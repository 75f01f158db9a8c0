import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { FamilyProvider } from '@/components/members/FamilyProvider';
import { NotificationNavigator } from '@/components/reminders/NotificationNavigator';

/** A link to a sub-screen opens it above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };

const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;

export default function MainLayout(): ReactNode {
  return (
    <FamilyProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="reading" options={FORM_OPTIONS} />
        <Stack.Screen name="member-form" options={FORM_OPTIONS} />
        <Stack.Screen name="reminder" options={FORM_OPTIONS} />
      </Stack>
      <NotificationNavigator />
    </FamilyProvider>
  );
}
