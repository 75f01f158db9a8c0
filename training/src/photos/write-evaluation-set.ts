/** Writes photos of each case in cases.ts, and labels.jsonl with the expected values of each photo. */
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { Random } from '../random.js';
import { capturePhoto } from './camera.js';
import { CASE_SAMPLERS } from './cases.js';

const { values } = parseArgs({
  options: {
    'output-directory': { type: 'string', default: 'evaluation' },
    seed: { type: 'string', default: '0' },
    'photos-per-case': { type: 'string', default: '200' },
  },
});
const outputDirectory = values['output-directory'];
const random = new Random(Number(values.seed));
const labelLines: string[] = [];
await mkdir(outputDirectory, { recursive: true });
for (const [group, sampleCase] of Object.entries(CASE_SAMPLERS)) {
  for (let index = 0; index < Number(values['photos-per-case']); index++) {
    const { device, camera, expected } = sampleCase(random);
    const file = `${group}-${index}.jpg`;
    await writeFile(join(outputDirectory, file), await capturePhoto(device, camera));
    labelLines.push(`${JSON.stringify({ file, group, ...expected })}\n`);
  }
}
await writeFile(join(outputDirectory, 'labels.jsonl'), labelLines.join(''));
