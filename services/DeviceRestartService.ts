import { reloadAppAsync } from 'expo';

import type { RestartService } from './RestartService';

export class DeviceRestartService implements RestartService {
  restartApp(): Promise<void> {
    return reloadAppAsync('Restart after an error');
  }
}
