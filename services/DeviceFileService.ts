import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform, Share } from 'react-native';

import type { FileService, OutgoingFile, PickedFile, TemporaryFile } from './FileService';

const EXPORT_DIRECTORY_NAME = 'Exports';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** The cache directories of this class and of the Expo modules that write user data. */
const CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Camera',
  PICKER_DIRECTORY_NAME,
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

function prepareCacheFile(directoryName: string, name: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  if (file.exists) file.delete();
  return file;
}

function describeCopy(name: string, copy: File): PickedFile {
  return {
    name,
    byteCount: copy.size,
    readBytes: () => copy.bytes(),
    release() {
      if (copy.exists) copy.delete();
    },
  };
}

/** An export outlives the share sheet, because Android resolves before the recipient has read the file. */
function openShareSheet(file: File, mimeType: string): Promise<void> {
  // An iPad shows the share sheet as a popover, which needs an anchor.
  const { width, height } = Dimensions.get('window');
  return shareAsync(file.uri, { mimeType, anchor: { x: width / 2, y: height / 2, width: 1, height: 1 } });
}

export class DeviceFileService implements FileService {
  async pickFile(): Promise<PickedFile | null> {
    // No MIME filter: providers report unreliable types for CSV files and none for backups.
    // No copy: the picker would copy a file of any size before a caller could refuse it.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // iOS hands over a temporary copy of its own. Android hands over the user's document, which must stay.
    if (Platform.OS === 'ios') return describeCopy(asset.name, file);
    if (typeof asset.size === 'number') {
      return {
        name: asset.name,
        byteCount: asset.size,
        readBytes: () => file.bytes(),
        release: () => undefined,
      };
    }
    // A provider that streams its documents reports no size, so only a copy can be measured.
    const copy = prepareCacheFile(PICKER_DIRECTORY_NAME, 'document');
    await file.copy(copy);
    return describeCopy(asset.name, copy);
  }

  async shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
    const file = prepareCacheFile(EXPORT_DIRECTORY_NAME, name);
    file.create();
    file.write(content);
    await openShareSheet(file, mimeType);
  }

  async shareTemporaryFile({ uri, name, mimeType }: TemporaryFile): Promise<void> {
    const file = prepareCacheFile(EXPORT_DIRECTORY_NAME, name);
    await new File(uri).move(file);
    await openShareSheet(file, mimeType);
  }

  async shareText(text: string): Promise<void> {
    await Share.share({ message: text });
  }

  clearCache(): void {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      try {
        if (directory.exists) directory.delete();
      } catch {
        // A file that cannot be deleted must not stop the app from starting. The next launch tries again.
      }
    }
  }
}
