import type { RecognitionService } from '@/services/RecognitionService';

type FakeRecognitionMode = 'fake' | 'empty' | 'offline';

/** Reads every photo as 128/84/72, reads nothing, or fails as it does without a network. */
export class FakeRecognitionService implements RecognitionService {
  constructor(private readonly mode: FakeRecognitionMode = 'fake') {}

  async recognize(): Promise<string[]> {
    if (this.mode === 'offline') throw new TypeError('Network request failed');
    return this.mode === 'empty' ? [] : ['SYS 128', 'DIA 84', 'PUL 72'];
  }
}
