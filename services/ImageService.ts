/** An image file in the cache. Its owner deletes it with `deleteImage`. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageService {
  /** Opens the system gallery, which needs no permission. Resolves to `null` when the user cancels. */
  pickImage(): Promise<LocalImage | null>;
  /** Writes an upright JPEG copy, without EXIF data, whose longer side is at most `maxSidePx`. */
  createJpeg(image: LocalImage, maxSidePx: number): Promise<LocalImage>;
  /** Returns the centred square of `image` as a base64 JPEG whose side is `sidePx`. */
  createThumbnailBase64(image: LocalImage, sidePx: number): Promise<string>;
  deleteImage(uri: string): void;
}
