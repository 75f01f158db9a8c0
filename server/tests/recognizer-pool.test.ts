import { pino } from 'pino';
import { describe, expect } from 'vitest';
import { startRecognizerPool } from '../src/inference/recognizer-pool.js';
import { it } from './support/fixtures.js';
import { PRESSURE_LINES, PRESSURE_PHOTO } from './support/photos.js';

describe('the recognizer pool', () => {
  it('turns telemetry off in the process environment, which the native library reads', async () => {
    delete process.env.ORT_DISABLE_TELEMETRY;
    const pool = await startRecognizerPool(pino());
    await pool.close();
    expect(process.env.ORT_DISABLE_TELEMETRY).toBe('1');
  });

  it('refuses photos beyond the queue bound', async ({ recognizer }) => {
    const results = await Promise.allSettled(
      Array.from({ length: 40 }, () => recognizer.recognizePhoto(PRESSURE_PHOTO)),
    );
    expect(results.at(0)).toMatchObject({ value: PRESSURE_LINES });
    expect(results.at(-1)).toMatchObject({ reason: { status: 503, retryAfterSeconds: 1 } });
  });
});
