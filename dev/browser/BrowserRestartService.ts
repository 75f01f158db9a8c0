import type { RestartService } from '@/services/RestartService';

export class BrowserRestartService implements RestartService {
  async restartApp(): Promise<void> {
    location.replace('/');
  }
}
