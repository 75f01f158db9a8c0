import { Platform, View } from 'react-native';

import { FakeNotificationService } from '@/dev/fakes/FakeNotificationService';
import { FakeRecognitionService } from '@/dev/fakes/FakeRecognitionService';
import type { DateTimePickerProps } from '@/services/DateTimePickerProps';
import type { Services } from '@/services/Services';

import { createTestStorageServices } from './testStorage';

/** Confirm it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

/** A real encrypted database, and a Jest mock for each other capability. */
export function createTestServices() {
  return {
    ...createTestStorageServices(),
    files: {
      pickFile: jest.fn().mockResolvedValue(null),
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareTemporaryFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      clearCache: jest.fn(),
    },
    images: {
      pickImage: jest.fn().mockResolvedValue(null),
      createJpeg: jest
        .fn()
        .mockResolvedValue({ uri: 'file:///cache/resized.jpg', width: 1200, height: 1600 }),
      createThumbnailBase64: jest.fn().mockResolvedValue('/9j/'),
      deleteImage: jest.fn(),
    },
    recognition: new FakeRecognitionService(),
    print: {
      printToFile: jest.fn(async (_html: string, baseName: string) => ({
        uri: 'file:///cache/Print/report.pdf',
        name: `${baseName}.pdf`,
        mimeType: 'application/pdf',
      })),
    },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
    },
    crashReports: { reportError: jest.fn() },
    restart: { restartApp: jest.fn().mockResolvedValue(undefined) },
    notifications: new FakeNotificationService(Platform.OS === 'android' ? 'android' : 'ios'),
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}
