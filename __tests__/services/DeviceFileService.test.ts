import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { DeviceFileService } from '@/services/DeviceFileService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const service = new DeviceFileService();
const CONTENT = Uint8Array.of(1, 2, 3);

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

function writeFile(parent: Directory, directoryName: string, name: string) {
  const directory = new Directory(parent, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  file.write(CONTENT);
  return file;
}

async function pickDocument(platform: 'ios' | 'android', size: number | undefined) {
  jest.replaceProperty(Platform, 'OS', platform);
  const source = writeFile(Paths.document, 'Provider', 'document-7');
  const assets = [{ uri: source.uri, name: 'family.kinpulse', size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return { source, pickedFile: (await service.pickFile())! };
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await service.pickFile()).toBeNull();
  });

  it.each([
    ['ios', 3],
    ['android', 3],
    ['android', undefined],
  ] as const)('gives the name, size and content on %s with a reported size of %s', async (platform, size) => {
    const { pickedFile } = await pickDocument(platform, size);
    expect(pickedFile).toMatchObject({ name: 'family.kinpulse', byteCount: 3 });
    expect([...(await pickedFile.readBytes())]).toEqual([...CONTENT]);
  });

  it('gives the size of a large document without copying it', async () => {
    const copy = jest.spyOn(File.prototype, 'copy');
    const { pickedFile } = await pickDocument('android', 4e9);
    expect(pickedFile.byteCount).toBe(4e9);
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
    expect(copy).not.toHaveBeenCalled();
  });

  it.each([3, undefined])('never deletes an Android document with a reported size of %s', async (size) => {
    const { source, pickedFile } = await pickDocument('android', size);
    pickedFile.release();
    expect(source.exists).toBe(true);
  });

  it('deletes the copy that it made to measure a document', async () => {
    (await pickDocument('android', undefined)).pickedFile.release();
    expect(new Directory(Paths.cache, 'DocumentPicker').list()).toEqual([]);
  });

  it('deletes the temporary copy of iOS', async () => {
    const { source, pickedFile } = await pickDocument('ios', 3);
    pickedFile.release();
    expect(source.exists).toBe(false);
  });
});

describe('sharing', () => {
  it('shares the latest content under a name that was used before', async () => {
    await service.shareFile({ name: 'readings.csv', mimeType: 'text/csv', content: 'first export' });
    await service.shareFile({ name: 'readings.csv', mimeType: 'text/csv', content: 'second' });
    expect(getSharedFile().name).toBe('readings.csv');
    expect(await getSharedFile().text()).toBe('second');
  });

  it('passes the MIME type for Android and an anchor for iPad', async () => {
    await service.shareFile({ name: 'readings.csv', mimeType: 'text/csv', content: '' });
    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
      mimeType: 'text/csv',
      anchor: expect.objectContaining({ x: expect.any(Number), y: expect.any(Number) }),
    });
  });

  it('moves a temporary file to its shared name', async () => {
    const { uri } = writeFile(Paths.cache, 'Print', 'random.pdf');
    await service.shareTemporaryFile({ uri, name: 'report.pdf', mimeType: 'application/pdf' });
    expect(getSharedFile()).toMatchObject({ name: 'report.pdf', exists: true });
    expect(new File(uri).exists).toBe(false);
  });

  it('shares text without a file', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await service.shareText('Average 130/83');
    expect(share).toHaveBeenCalledWith({ message: 'Average 130/83' });
  });
});

describe('clearCache', () => {
  it.each(['Exports', 'Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'])(
    'deletes the %s directory',
    (directoryName) => {
      const file = writeFile(Paths.cache, directoryName, 'leftover');
      service.clearCache();
      expect(file.exists).toBe(false);
    },
  );

  it('continues after a directory that cannot be deleted', () => {
    writeFile(Paths.cache, 'Exports', 'locked');
    const photo = writeFile(Paths.cache, 'Camera', 'photo.jpg');
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Unable to delete');
    });
    service.clearCache();
    expect(photo.exists).toBe(false);
  });
});
