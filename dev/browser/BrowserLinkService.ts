import type { LinkService } from '@/services/LinkService';

/** Behaves like a phone without a mail app, so that the fallbacks can be seen. */
export class BrowserLinkService implements LinkService {
  async openUrl(url: string): Promise<void> {
    throw new Error(`The preview has no app that opens ${url}`);
  }

  async openAppSettings(): Promise<void> {
    alert('A phone opens its system settings here.');
  }
}
