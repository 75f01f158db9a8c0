import type { TemporaryFile } from '@/services/FileService';
import type { PrintService } from '@/services/PrintService';

/** A web page cannot write a PDF. This returns the markup, which the browser's Print command turns into one. */
export class BrowserPrintService implements PrintService {
  async printToFile(html: string, baseName: string): Promise<TemporaryFile> {
    const mimeType = 'text/html';
    return {
      uri: URL.createObjectURL(new Blob([html], { type: mimeType })),
      name: `${baseName}.html`,
      mimeType,
    };
  }
}
