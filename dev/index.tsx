import '@expo/metro-runtime';

import { createRuntime } from '@/context/runtime';
import { DeviceRandomService } from '@/services/DeviceRandomService';

import { registerApp } from '../registerApp';
import { BrowserCrashReportService } from './browser/BrowserCrashReportService';
import { BrowserDatabaseService } from './browser/BrowserDatabaseService';
import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { BrowserFileService } from './browser/BrowserFileService';
import { BrowserImageService } from './browser/BrowserImageService';
import { BrowserKeyStoreService } from './browser/BrowserKeyStoreService';
import { BrowserLinkService } from './browser/BrowserLinkService';
import { BrowserRestartService } from './browser/BrowserRestartService';
import { BrowserNotificationService } from './browser/BrowserNotificationService';
import { BrowserRecognitionService } from './browser/BrowserRecognitionService';
import { BrowserPrintService } from './browser/BrowserPrintService';
import { emulateFontScale } from './browser/emulateFontScale';
import { readPreviewOptions } from './browser/previewOptions';
import { withDemoFamily } from './demo/withDemoFamily';
import { FakeRecognitionService } from './fakes/FakeRecognitionService';

const options = readPreviewOptions();
if (options.fontScale !== undefined) emulateFontScale(options.fontScale);

const runtime = createRuntime({
  database: new BrowserDatabaseService(options.fault),
  keyStore: new BrowserKeyStoreService(),
  random: new DeviceRandomService(),
  files: new BrowserFileService(options.fault),
  images: new BrowserImageService(),
  recognition:
    options.recognition === undefined
      ? new BrowserRecognitionService(options.api)
      : new FakeRecognitionService(options.recognition),
  links: new BrowserLinkService(),
  print: new BrowserPrintService(),
  notifications: new BrowserNotificationService(options.notifications),
  crashReports: new BrowserCrashReportService(),
  restart: new BrowserRestartService(),
  DateTimePicker: BrowserDateTimePicker,
});

registerApp(options.demo === undefined ? runtime : withDemoFamily(runtime, options.demo));
