import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, OutgoingFile, PickedFile, TemporaryFile } from '@/services/FileService';

import type { PreviewOptions } from './previewOptions';

/** Downloads what a phone would hand to the share sheet. */
export class BrowserFileService implements FileService {
  constructor(private readonly fault: PreviewOptions['fault']) {}

  async pickFile(): Promise<PickedFile | null> {
    const { assets } = await getDocumentAsync({ base64: false });
    const [asset] = assets ?? [];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  }

  shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
    const uri = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    return this.shareTemporaryFile({ uri, name, mimeType });
  }

  async shareTemporaryFile({ uri, name }: TemporaryFile): Promise<void> {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  }

  shareText(text: string): Promise<void> {
    return this.shareFile({ name: 'shared-text.txt', mimeType: 'text/plain', content: text });
  }

  clearCache(): void {
    // A browser keeps no files between page loads. The root layout calls this as it mounts.
    if (this.fault === 'crash') throw new Error('Injected fault: crash');
  }
}
