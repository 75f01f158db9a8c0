import { parseRecognitionLines, type RecognizedValues } from '@/domain/recognitionLines';

import type { LocalImage } from './ImageService';
import type { Services } from './Services';

const MAX_UPLOAD_SIDE_PX = 1600;

export type PhotoFailure = 'noValues' | 'unavailable';
export type PhotoOutcome = RecognizedValues | PhotoFailure;

/** Uploads a resized copy of `photo`, unless `signal` aborts first, and deletes that copy on every path. */
export async function recognizePhoto(
  { images, recognition }: Pick<Services, 'images' | 'recognition'>,
  photo: LocalImage,
  signal: AbortSignal,
): Promise<PhotoOutcome> {
  const jpeg = await images.createJpeg(photo, MAX_UPLOAD_SIDE_PX);
  try {
    if (signal.aborted) return 'unavailable';
    return parseRecognitionLines(await recognition.recognize(jpeg.uri)) ?? 'noValues';
  } catch {
    return 'unavailable';
  } finally {
    images.deleteImage(jpeg.uri);
  }
}
