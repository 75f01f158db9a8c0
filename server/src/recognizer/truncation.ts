/** Decides whether the photo's edge can hide part of a reading. All margins are in digit heights. */
import { mapToPhoto, mapToRegion, type Photo, type Region } from './photo.js';
import { isValidValue, type Quantity } from './quantities.js';

/** Covers the locator's box error, so that a digit cut by the edge cannot pass as another digit. */
const SIDE_MARGIN = 0.1;
const VERTICAL_MARGIN = 0.03;
/** Shows enough of a neighbouring digit for the reader to notice it. */
const LEADING_DIGIT_MARGIN = 0.6;
/** Larger than the leading margin, because a seven-segment 1 lies at the right of its cell. */
const TRAILING_DIGIT_MARGIN = 0.9;
/** The unlit part of the cell of a seven-segment 1, which is outside the number's box. */
const UNLIT_CELL_MARGIN = 0.45;
const ROW_ABOVE_MARGIN = 1.3;
const ROW_BEFORE_MARGIN = 2;

type PhotoSize = Pick<Photo, 'width' | 'height'>;

interface Margins {
  left?: number;
  top?: number;
  right?: number;
  bottom?: number;
}

function isInsidePhoto(photo: PhotoSize, box: Region, margins: Margins): boolean {
  const { left = 0, top = 0, right = 0, bottom = 0 } = margins;
  const acrossOffsets = [-box.width / 2 - left * box.height, box.width / 2 + right * box.height];
  const downOffsets = [-(0.5 + top) * box.height, (0.5 + bottom) * box.height];
  return acrossOffsets
    .flatMap((across) => downOffsets.map((down) => mapToPhoto(box, across, down)))
    .every(([x, y]) => x >= 0 && y >= 0 && x <= photo.width && y <= photo.height);
}

function computeLeftMargin(text: string, quantity: Quantity): number {
  const canHaveLeadingDigit = isValidValue(`1${text}`, quantity);
  // The right half of a 3 or a 4 looks like a 1, so 312 mg/dL can be cut to 112.
  const canBeHalfDigit = text.startsWith('1') && isValidValue(`3${text.slice(1)}`, quantity);
  return (
    (canHaveLeadingDigit ? LEADING_DIGIT_MARGIN : SIDE_MARGIN) + (canBeHalfDigit ? UNLIT_CELL_MARGIN : 0)
  );
}

/** Returns whether `number` could be the visible part of another valid value of `quantity`. */
export function canBeTruncated(
  photo: PhotoSize,
  number: Region & { text: string },
  quantity: Quantity,
): boolean {
  return !isInsidePhoto(photo, number, {
    left: computeLeftMargin(number.text, quantity),
    right: isValidValue(`${number.text}0`, quantity) ? TRAILING_DIGIT_MARGIN : SIDE_MARGIN,
    top: VERTICAL_MARGIN,
    bottom: VERTICAL_MARGIN,
  });
}

/**
 * Returns whether the photo's edge may be why only the rows `first` and `second` are valid. They could then be
 * the diastolic and the pulse, or have lost their last digits.
 */
export function canBePartialDisplay(photo: PhotoSize, first: Region, second: Region): boolean {
  const [, down] = mapToRegion(first, second.centerX, second.centerY);
  const isSameLine = down < first.height / 2;
  return !isInsidePhoto(photo, first, {
    left: isSameLine ? ROW_BEFORE_MARGIN : 0,
    top: ROW_ABOVE_MARGIN,
    right: TRAILING_DIGIT_MARGIN,
  });
}
