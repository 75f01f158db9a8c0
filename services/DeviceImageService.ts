import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
  SaveFormat,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImageService, LocalImage } from './ImageService';

const JPEG_QUALITY = 0.85;

type Transform = (context: ImageManipulatorContext, size: { width: number; height: number }) => void;

/** Gives `transform` the size of the decoded, upright image: the picker can report a size of zero. */
async function saveJpeg(uri: string, transform: Transform, base64: boolean): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let rendering: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    transform(context, original);
    rendering = await context.renderAsync();
    return await rendering.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    rendering?.release();
    original?.release();
    context.release();
  }
}

export class DeviceImageService implements ImageService {
  async pickImage(): Promise<LocalImage | null> {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0] ?? null;
  }

  createJpeg({ uri }: LocalImage, maxSidePx: number): Promise<LocalImage> {
    const shrink: Transform = (context, { width, height }) => {
      // resize also enlarges, and distorts when it is given both sides.
      if (Math.max(width, height) <= maxSidePx) return;
      context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
    };
    return saveJpeg(uri, shrink, false);
  }

  async createThumbnailBase64({ uri }: LocalImage, sidePx: number): Promise<string> {
    const cropToSquare: Transform = (context, { width, height }) => {
      const side = Math.min(width, height);
      const origin = { originX: Math.floor((width - side) / 2), originY: Math.floor((height - side) / 2) };
      context.crop({ ...origin, width: side, height: side }).resize({ width: sidePx });
    };
    const thumbnail = await saveJpeg(uri, cropToSquare, true);
    this.deleteImage(thumbnail.uri);
    if (!thumbnail.base64) throw new Error('saveAsync returned no base64 data');
    return thumbnail.base64;
  }

  deleteImage(uri: string): void {
    const file = new File(uri);
    if (file.exists) file.delete();
  }
}
