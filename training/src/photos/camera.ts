import sharp, { type Region } from 'sharp';

export const PHOTO_WIDTH = 960;
export const PHOTO_HEIGHT = 1280;

export interface Camera {
  tableColor: string;
  rotationDegrees: number;
  skewDegrees: number;
  /** Photo pixels per device unit. */
  scale: number;
  blurSigma: number;
  /** The part of the frame that the photo keeps, in pixels. The whole frame when absent. */
  crop?: Region;
}

export const DEFAULT_CAMERA: Camera = {
  tableColor: '#c9a57c',
  rotationDegrees: -2,
  skewDegrees: 0,
  scale: 1,
  blurSigma: 0.6,
};

/** Returns a JPEG of `device`, SVG markup whose origin appears at the centre of the frame. */
export async function capturePhoto(device: string, camera: Camera): Promise<Buffer> {
  const grain = Array.from(
    { length: 40 },
    (_, index) =>
      `<rect y="${index * 32 + ((index * 37) % 19)}" width="100%" height="${2 + ((index * 13) % 9)}" opacity="0.04"/>`,
  );
  const markup = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
    <linearGradient id="light" x2="0.7" y2="1">
      <stop stop-color="#fff" stop-opacity="0.2"/>
      <stop offset="0.5" stop-color="#888" stop-opacity="0"/>
      <stop offset="1" stop-opacity="0.18"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${camera.tableColor}"/>
    ${grain.join('')}
    <g transform="translate(${PHOTO_WIDTH / 2} ${PHOTO_HEIGHT / 2}) rotate(${camera.rotationDegrees})
      skewX(${camera.skewDegrees}) scale(${camera.scale})">${device}</g>
    <rect width="100%" height="100%" fill="url(#light)"/>
  </svg>`;
  return sharp(Buffer.from(markup))
    .extract(camera.crop ?? { left: 0, top: 0, width: PHOTO_WIDTH, height: PHOTO_HEIGHT })
    .blur(camera.blurSigma)
    .jpeg({ quality: 72 })
    .toBuffer();
}
