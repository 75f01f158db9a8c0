import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Share } from 'react-native';

import type { FileService, OutgoingFile, PickedFile, TemporaryFile } from './FileService';

const EXPORT_DIRECTORY_NAME = 'Exports';

/** The cache directories of this class and of the Expo modules that write user data. */
const CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** An export outlives the share sheet, because Android resolves before the recipient has read the file. */
function prepareExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  if (file.exists) file.delete();
  return file;
}

function openShareSheet(file: File, mimeType: string): Promise<void> {
  // An iPad shows the share sheet as a popover, which needs an anchor.
  const { width, height } = Dimensions.get('window');
  return shareAsync(file.uri, { mimeType, anchor: { x: width / 2, y: height / 2, width: 1, height: 1 } });
}

export class DeviceFileService implements FileService {
  async pickFile(): Promise<PickedFile | null> {
    // No MIME filter: providers report unreliable types for CSV files and none for backups.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      release: () => file.delete(),
    };
  }

  async shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
    const file = prepareExportFile(name);
    file.create();
    file.write(content);
    await openShareSheet(file, mimeType);
  }

  async shareTemporaryFile({ uri, name, mimeType }: TemporaryFile): Promise<void> {
    const file = prepareExportFile(name);
    await new File(uri).move(file);
    await openShareSheet(file, mimeType);
  }

  async shareText(text: string): Promise<void> {
    await Share.share({ message: text });
  }

  clearCache(): void {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  }
}
