import type { TemporaryFile } from './FileService';

/** A4, in points. */
export const PRINT_PAGE = { width: 595, height: 842, margin: 36 } as const;

export interface PrintService {
  /** Prints `html` on `PRINT_PAGE` to a file in the cache, and adds the file's extension to `baseName`. */
  printToFile(html: string, baseName: string): Promise<TemporaryFile>;
}
