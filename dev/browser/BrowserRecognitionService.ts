import type { RecognitionService } from '@/services/RecognitionService';
import { uploadPhoto } from '@/services/uploadPhoto';

/** Uses the real server. Only reading the image differs from a phone: `uri` is an object URL. */
export class BrowserRecognitionService implements RecognitionService {
  constructor(
    private readonly apiUrl: string = process.env.EXPO_PUBLIC_API_URL || `http://${location.hostname}:3000`,
  ) {}

  async recognize(uri: string): Promise<string[]> {
    const image = await fetch(uri);
    return uploadPhoto(this.apiUrl, await image.blob());
  }
}
