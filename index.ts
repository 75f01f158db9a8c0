import { DeviceDateTimePicker } from '@/components/ui/DeviceDateTimePicker';
import { applyNativeColorScheme } from '@/context/applyNativeColorScheme';
import { createRuntime } from '@/context/runtime';
import { DeviceDatabaseService } from '@/services/DeviceDatabaseService';
import { DeviceFileService } from '@/services/DeviceFileService';
import { DeviceImageService } from '@/services/DeviceImageService';
import { DeviceKeyStoreService } from '@/services/DeviceKeyStoreService';
import { DeviceLinkService } from '@/services/DeviceLinkService';
import { DeviceNotificationService } from '@/services/DeviceNotificationService';
import { DevicePrintService } from '@/services/DevicePrintService';
import { DeviceRandomService } from '@/services/DeviceRandomService';
import { DeviceRecognitionService } from '@/services/DeviceRecognitionService';
import { DeviceRestartService } from '@/services/DeviceRestartService';
import { SentryCrashReportService } from '@/services/SentryCrashReportService';

import { registerApp } from './registerApp';

const runtime = createRuntime({
  database: new DeviceDatabaseService(),
  keyStore: new DeviceKeyStoreService(),
  random: new DeviceRandomService(),
  files: new DeviceFileService(),
  images: new DeviceImageService(),
  recognition: new DeviceRecognitionService(process.env.EXPO_PUBLIC_API_URL),
  links: new DeviceLinkService(),
  print: new DevicePrintService(),
  notifications: new DeviceNotificationService(),
  crashReports: new SentryCrashReportService(process.env.EXPO_PUBLIC_SENTRY_DSN),
  restart: new DeviceRestartService(),
  DateTimePicker: DeviceDateTimePicker,
});

applyNativeColorScheme(runtime);
registerApp(runtime);
