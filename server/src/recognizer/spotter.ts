import type { Network } from './network.js';
import type { Photo, Region } from './photo.js';
import { resampleRegion } from './resampling.js';

/** Sides in digit heights. `normal` gives digits the size that the spotter was trained on; `close` enlarges captions. */
const VIEW_EXTENTS = { normal: 5, close: 4 };
const VIEW_SIZE = 384;
const CELL_COUNT = (VIEW_SIZE / 8) ** 2;

/** The highest probability of each kind of caption around a number. */
export interface CaptionScores {
  /** A measurement other than glucose, such as KET, CHOL or UA. */
  analyte: number;
  /** A unit or caption of another instrument, such as °C, kg or HUMIDITY. */
  instrument: number;
  /** The word mmol/L. */
  millimolar: number;
}

/** Searches the display around `number` for captions that tell what was measured. */
export async function spotCaptions(
  spotter: Network,
  photo: Photo,
  number: Region,
  view: keyof typeof VIEW_EXTENTS,
): Promise<CaptionScores> {
  const side = number.height * VIEW_EXTENTS[view];
  const image = resampleRegion(photo, { ...number, width: side, height: side }, VIEW_SIZE, VIEW_SIZE);
  const output = await spotter.runInference(image, [1, 3, VIEW_SIZE, VIEW_SIZE]);
  // The channel order is that of CAPTION_LABELS in training/train/models.py.
  const [analyte, instrument, millimolar] = [0, 1, 2].map((channel) => {
    const maximumLogit = Math.max(...output.subarray(channel * CELL_COUNT, (channel + 1) * CELL_COUNT));
    return 1 / (1 + Math.exp(-maximumLogit));
  });
  return { analyte, instrument, millimolar };
}
