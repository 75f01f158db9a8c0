import type { CrashReportService } from '@/services/CrashReportService';

export class BrowserCrashReportService implements CrashReportService {
  reportError(error: unknown): void {
    console.info('Crash report:', error);
  }
}
