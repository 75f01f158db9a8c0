import { Appearance } from 'react-native';

import type { AppRuntime } from './runtime';

/** Makes the keyboard, the system pickers and the navigation bar follow the theme setting. */
export function applyNativeColorScheme({ settingsStore }: AppRuntime): void {
  settingsStore.subscribe(({ theme }, previousSettings) => {
    if (theme !== previousSettings.theme)
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  });
}
