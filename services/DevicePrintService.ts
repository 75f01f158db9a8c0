import { printToFileAsync } from 'expo-print';

import type { TemporaryFile } from './FileService';
import { PRINT_PAGE, type PrintService } from './PrintService';

export class DevicePrintService implements PrintService {
  async printToFile(html: string, baseName: string): Promise<TemporaryFile> {
    const { width, height, margin } = PRINT_PAGE;
    // Only iOS reads `margins`. Android takes them from the `@page` rule of `html`.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without `textZoom`, Android applies the phone's text size, and the pages overflow.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    return { uri, name: `${baseName}.pdf`, mimeType: 'application/pdf' };
  }
}
