import { DeviceImageService } from '@/services/DeviceImageService';

/** The picker and the manipulator work in a browser, where an image is an object URL instead of a file. */
export class BrowserImageService extends DeviceImageService {
  override deleteImage(uri: string): void {
    URL.revokeObjectURL(uri);
  }
}
