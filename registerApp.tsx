import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { listenToNotifications } from '@/context/handleNotificationEvent';
import type { AppRuntime } from '@/context/runtime';
import { RuntimeProvider } from '@/context/RuntimeProvider';

/** Registers the root component. Both entry points call it, each with a runtime on its own services. */
export function registerApp(runtime: AppRuntime): void {
  function App(): ReactNode {
    return (
      <RuntimeProvider runtime={runtime}>
        <ExpoRoot context={require.context('./app')} />
      </RuntimeProvider>
    );
  }

  listenToNotifications(runtime);
  registerRootComponent(App);
}
