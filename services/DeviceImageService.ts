import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
  SaveFormat,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImageService, LocalImage } from './ImageService';

const JPEG_QUALITY = 0.85;

async function saveJpeg(context: ImageManipulatorContext, base64: boolean): Promise<ImageResult> {
  const rendering = await context.renderAsync();
  try {
    return await rendering.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    rendering.release();
    context.release();
  }
}

export class DeviceImageService implements ImageService {
  async pickImage(): Promise<LocalImage | null> {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0] ?? null;
  }

  createJpeg({ uri, width, height }: LocalImage, maxSidePx: number): Promise<LocalImage> {
    const context = ImageManipulator.manipulate(uri);
    // resize also enlarges, and distorts when it is given both sides.
    if (Math.max(width, height) > maxSidePx) {
      context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
    }
    return saveJpeg(context, false);
  }

  async createThumbnailBase64({ uri, width, height }: LocalImage, sidePx: number): Promise<string> {
    const side = Math.min(width, height);
    const origin = { originX: Math.floor((width - side) / 2), originY: Math.floor((height - side) / 2) };
    const context = ImageManipulator.manipulate(uri)
      .crop({ ...origin, width: side, height: side })
      .resize({ width: sidePx });
    const thumbnail = await saveJpeg(context, true);
    this.deleteImage(thumbnail.uri);
    if (thumbnail.base64 === undefined) throw new Error('saveAsync returned no base64 data');
    return thumbnail.base64;
  }

  deleteImage(uri: string): void {
    const file = new File(uri);
    if (file.exists) file.delete();
  }
}
