import sharp from 'sharp';
import { ApiError } from '../api-error.js';
import { MAXIMUM_PIXEL_COUNT } from '../limits.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

async function readDimensions(jpeg: Buffer): Promise<{ width: number; height: number }> {
  try {
    // sharp's own pixel limit is off, so that a huge image is reported as huge and not as corrupt.
    return await sharp(jpeg, { limitInputPixels: false }).metadata();
  } catch {
    throw new ApiError('corrupt_image', 'The JPEG header is truncated or corrupt');
  }
}

/** Rejects with an `ApiError` unless `file` is a JPEG within the pixel limit. Reads only the header. */
export async function validateJpeg(file: Buffer): Promise<void> {
  if (file.length === 0) throw new ApiError('empty_image', 'The image file is empty');
  // The signature comes first, so that no other format's parser ever sees an upload.
  if (!file.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('not_jpeg', 'The image file is not a JPEG');
  }
  const { width, height } = await readDimensions(file);
  if (width * height > MAXIMUM_PIXEL_COUNT) {
    throw new ApiError(
      'too_many_pixels',
      `The image is ${width}x${height}; the limit is ${MAXIMUM_PIXEL_COUNT} pixels`,
    );
  }
}
