import { openSettings, openURL } from 'expo-linking';

import type { LinkService } from './LinkService';

export class DeviceLinkService implements LinkService {
  async openUrl(url: string): Promise<void> {
    await openURL(url);
  }

  openAppSettings(): Promise<void> {
    return openSettings();
  }
}
