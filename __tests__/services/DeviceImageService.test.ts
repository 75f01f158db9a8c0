import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { DeviceImageService } from '@/services/DeviceImageService';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const service = new DeviceImageService();
/** The picker reports a size of zero when the system gives it none. */
const IMAGE = { uri: 'file:///cache/ImagePicker/photo.heic', width: 0, height: 0 };

function stubManipulator(width: number, height: number) {
  const outputFile = new File(Paths.cache, 'output.jpg');
  outputFile.write('jpeg');
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: outputFile.uri, base64: '/9j/' }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    crop: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image, outputFile };
}

it('resolves to null when the user cancels the gallery', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await service.pickImage()).toBeNull();
});

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 1200, []],
  [640, 480, []],
])('limits only the longer side of a decoded %d × %d image', async (width, height, expectedCalls) => {
  const { context } = stubManipulator(width, height);
  await service.createJpeg(IMAGE, 1600);
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('encodes even a small image again, which drops its EXIF data', async () => {
  const { image, outputFile } = stubManipulator(640, 480);
  expect((await service.createJpeg(IMAGE, 1600)).uri).toBe(outputFile.uri);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('releases the native context when decoding fails', async () => {
  const { context } = stubManipulator(640, 480);
  context.renderAsync.mockRejectedValue(new Error('not an image'));
  await expect(service.createJpeg(IMAGE, 1600)).rejects.toThrow('not an image');
  expect(context.release).toHaveBeenCalled();
});

it('crops a thumbnail from the centre', async () => {
  const { context } = stubManipulator(3000, 4001);
  await service.createThumbnailBase64(IMAGE, 256);
  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 500, width: 3000, height: 3000 });
});

it('leaves no thumbnail file in the cache', async () => {
  const { outputFile } = stubManipulator(3000, 4000);
  expect(await service.createThumbnailBase64(IMAGE, 256)).toBe('/9j/');
  expect(outputFile.exists).toBe(false);
});

it('ignores the deletion of a file that does not exist', () => {
  expect(() => service.deleteImage(new File(Paths.cache, 'missing.jpg').uri)).not.toThrow();
});
