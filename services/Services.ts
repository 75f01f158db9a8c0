import type { ComponentType } from 'react';

import type { CrashReportService } from './CrashReportService';
import type { DatabaseService } from './DatabaseService';
import type { DateTimePickerProps } from './DateTimePickerProps';
import type { FileService } from './FileService';
import type { ImageService } from './ImageService';
import type { KeyStoreService } from './KeyStoreService';
import type { LinkService } from './LinkService';
import type { NotificationService } from './NotificationService';
import type { PrintService } from './PrintService';
import type { RandomService } from './RandomService';
import type { RecognitionService } from './RecognitionService';
import type { RestartService } from './RestartService';

/** Every capability of the platform. An entry point creates them and hands them to `registerApp`. */
export interface Services {
  database: DatabaseService;
  keyStore: KeyStoreService;
  random: RandomService;
  files: FileService;
  images: ImageService;
  recognition: RecognitionService;
  links: LinkService;
  print: PrintService;
  notifications: NotificationService;
  crashReports: CrashReportService;
  restart: RestartService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
