import { computeZoomView, type Display, groupDisplay } from './display.js';
import { type Fields, hasContradiction, hasOneDirection, hasLegibleNumber } from './fields.js';
import { formatGlucoseLines, hasCertainAnalyte, isGlucoseConfirmed } from './glucose.js';
import { locateObjects } from './locator.js';
import type { Network } from './network.js';
import type { Photo, Region } from './photo.js';
import { formatPressureLines, isPressureConfirmed } from './pressure.js';
import { readBoxes } from './reader.js';
import { spotCaptions } from './spotter.js';

/** The second overview serves small displays. The locator predicts orientation, so no overview is rotated. */
const OVERVIEW_PIXEL_COUNTS = [352 * 288, 608 * 448];
const RETRY_CONFIDENCE = 0.5;
const ZOOM_SIZE = 256;

interface Networks {
  locator: Network;
  reader: Network;
  spotter: Network;
}

interface Recognition {
  lines: string[];
  fields: Fields;
}

/** Runs the locator on the whole photo, resampled to about `pixelCount` pixels. */
async function locateInOverview(
  locator: Network,
  photo: Photo,
  pixelCount: number,
): Promise<Display | undefined> {
  const aspectRatio = Math.min(4, Math.max(0.25, photo.width / photo.height));
  const [width, height] = [aspectRatio, 1 / aspectRatio].map(
    (ratio) => Math.round(Math.sqrt(pixelCount * ratio) / 32) * 32,
  );
  const scale = Math.max(photo.width / width, photo.height / height);
  const view = {
    centerX: photo.width / 2,
    centerY: photo.height / 2,
    width: width * scale,
    height: height * scale,
    angle: 0,
  };
  return groupDisplay(await locateObjects(locator, photo, view, width, height));
}

async function readView(networks: Networks, photo: Photo, view: Region): Promise<Recognition> {
  const display = groupDisplay(await locateObjects(networks.locator, photo, view, ZOOM_SIZE, ZOOM_SIZE));
  if (!display) return { lines: [], fields: {} };
  const objects = Object.values(display);
  const transcriptions = await readBoxes(networks.reader, photo, objects);
  const fields: Fields = Object.fromEntries(
    objects.map((object, index) => [object.label, { ...object, ...transcriptions[index] }]),
  );
  if (!hasOneDirection(fields)) return { lines: [], fields };
  const lines = fields.glucose ? formatGlucoseLines(photo, fields) : formatPressureLines(photo, fields);
  // In a turned view, two rows without a valid pulse can be an upside-down display.
  const isTurned = Math.cos(view.angle) < Math.SQRT1_2;
  return { lines: isTurned && fields.pulse && lines.length === 2 ? [] : lines, fields };
}

async function readDisplay(networks: Networks, photo: Photo, overview: Display): Promise<Recognition> {
  const first = await readView(networks, photo, computeZoomView(overview));
  const isComplete = first.lines.length === (first.fields.glucose ? 1 : 3);
  const isPromising = Object.values(first.fields).some(
    ({ label, confidence }) => label !== 'unit' && confidence >= RETRY_CONFIDENCE,
  );
  if (isComplete || !isPromising) return first;
  // The zoomed pass gives a better centre, scale and angle than the overview, so it is repeated.
  const second = await readView(networks, photo, computeZoomView(first.fields));
  if (hasContradiction(first.fields, second.fields)) return { ...second, lines: [] };
  return second.lines.length >= first.lines.length ? second : first;
}

/** Returns whether the captions on the display agree with the reading. Three pressure rows need no check. */
async function isConfirmed(spotter: Network, photo: Photo, { lines, fields }: Recognition): Promise<boolean> {
  const { glucose, unit, systolic } = fields;
  if (glucose && unit) {
    if (!isGlucoseConfirmed(glucose, unit, await spotCaptions(spotter, photo, glucose, 'normal')))
      return false;
    return !hasCertainAnalyte(await spotCaptions(spotter, photo, glucose, 'close'));
  }
  if (systolic && lines.length === 2)
    return isPressureConfirmed(await spotCaptions(spotter, photo, systolic, 'normal'));
  return true;
}

/** Returns the reply lines for `photo`, or [] when no pass yields a valid reading. */
export async function readPhoto(networks: Networks, photo: Photo): Promise<string[]> {
  for (const pixelCount of OVERVIEW_PIXEL_COUNTS) {
    const overview = await locateInOverview(networks.locator, photo, pixelCount);
    if (!overview) continue;
    const recognition = await readDisplay(networks, photo, overview);
    if (recognition.lines.length > 0) {
      return (await isConfirmed(networks.spotter, photo, recognition)) ? recognition.lines : [];
    }
    // The display was found, so another overview would only add a chance of a wrong value.
    if (hasLegibleNumber(recognition.fields)) break;
  }
  return [];
}
