import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RootNavigator } from '@/components/navigation/RootNavigator';
import { ReminderScheduler } from '@/components/reminders/ReminderScheduler';
import { AppThemeProvider } from '@/components/ui/AppThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';

export { CrashScreen as ErrorBoundary } from '@/components/crash/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <RootNavigator />
          <ReminderScheduler />
          <ToastHost />
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
