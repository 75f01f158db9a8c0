import Constants from 'expo-constants';
import { File } from 'expo-file-system';

import type { RecognitionService } from './RecognitionService';
import { uploadPhoto } from './uploadPhoto';

const DEVELOPMENT_SERVER_PORT = 3000;

export class DeviceRecognitionService implements RecognitionService {
  /** Without `apiUrl`, a development build uses the server on the computer that runs Metro. */
  constructor(private readonly apiUrl: string | undefined) {}

  async recognize(uri: string): Promise<string[]> {
    // expo/fetch rejects the `{ uri, name, type }` parts of React Native's own fetch.
    return uploadPhoto(this.getBaseUrl(), new File(uri));
  }

  private getBaseUrl(): string {
    if (this.apiUrl) return this.apiUrl;
    const metroAddress = Constants.expoConfig?.hostUri;
    if (!metroAddress) throw new Error('EXPO_PUBLIC_API_URL is not set');
    return `http://${new URL(`http://${metroAddress}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
  }
}
