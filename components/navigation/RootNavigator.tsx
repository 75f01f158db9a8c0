import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';
import { useMembers } from '@/hooks/useMembers';
import { useOnForeground } from '@/hooks/useOnForeground';

/** Shows recovery when the database does not open, first run without members, and otherwise the app. */
export function RootNavigator(): ReactNode {
  const { services, updateLanguage } = useRuntime();
  const { data: members, isFetched } = useMembers();

  useOnForeground(updateLanguage);
  useEffect(() => services.files.clearCache(), [services]);
  useEffect(() => {
    if (isFetched) hideSplashScreen();
  }, [isFetched]);

  if (!isFetched) return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={members !== undefined && members.length > 0}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={members?.length === 0}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="first-member" />
      </Stack.Protected>
      <Stack.Protected guard={members === undefined}>
        <Stack.Screen name="recovery" />
      </Stack.Protected>
    </Stack>
  );
}
