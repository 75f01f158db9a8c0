import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';
import Constants from 'expo-constants';

import type { CrashReportService } from './CrashReportService';
import { dropForeignFrames, scrubCrashEvent } from './scrubCrashEvent';

/** Also reports uncaught errors and unhandled rejections. Without a `dsn`, Sentry never starts. */
export class SentryCrashReportService implements CrashReportService {
  constructor(private readonly dsn: string | undefined) {
    if (!dsn) return;
    init({
      dsn,
      release: `kinpulse@${Constants.expoConfig?.version}`,
      // The native SDKs bypass beforeSend, and store events on disk while Sentry is unreachable.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      attachStacktrace: false,
      defaultIntegrations: false,
      integrations: [
        reactNativeErrorHandlersIntegration(),
        dedupeIntegration(),
        { name: 'DropForeignFrames', processEvent: dropForeignFrames },
        createReactNativeRewriteFrames(),
      ],
      beforeSend: scrubCrashEvent,
    });
  }

  reportError(error: unknown): void {
    if (this.dsn) captureException(error);
  }
}
