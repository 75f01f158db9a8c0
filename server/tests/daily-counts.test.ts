import { pino } from 'pino';
import { describe, expect, vi } from 'vitest';
import { DailyCounts } from '../src/database/daily-counts.js';
import { Database } from '../src/database/database.js';
import { it as baseIt } from './support/fixtures.js';
import { createBlankJpeg, EMPTY_FILE, PRESSURE_PHOTO } from './support/photos.js';

const OUTCOME_COUNTS_SQL =
  'SELECT outcome, request_count::integer FROM recognition_daily_counts ORDER BY outcome';

const it = baseIt.extend<{ dailyCounts: DailyCounts }>({
  dailyCounts: async ({ proxy }, use) => {
    const database = new Database(proxy.url, pino({ enabled: false }));
    await use(new DailyCounts(database, 'model-1'));
    await database.close();
  },
});

describe('the server', () => {
  it('counts requests by outcome', async ({ server, database }) => {
    for (const file of [PRESSURE_PHOTO, PRESSURE_PHOTO, await createBlankJpeg(64, 64), EMPTY_FILE]) {
      await server.uploadFile(file);
    }
    await expect
      .poll(() => database.runQuery(OUTCOME_COUNTS_SQL))
      .toEqual([
        { outcome: 'empty_image', request_count: 1 },
        { outcome: 'no_values', request_count: 1 },
        { outcome: 'recognized', request_count: 2 },
      ]);
  });

  it('counts an upload that the client cancels', async ({ server, database }) => {
    const upload = await server.openUpload();
    upload.request.destroy();
    await expect
      .poll(() => database.runQuery(OUTCOME_COUNTS_SQL))
      .toEqual([{ outcome: 'cancelled', request_count: 1 }]);
  });

  it('stores the last counts when it stops, and nothing else about the photo', async ({
    server,
    database,
    recognizer,
  }) => {
    await server.uploadFile(PRESSURE_PHOTO);
    await server.stop();
    expect(await database.runQuery('SELECT * FROM recognition_daily_counts')).toEqual([
      {
        day: expect.any(Date),
        outcome: 'recognized',
        model_version: recognizer.modelVersion,
        request_count: '1',
        total_duration_ms: expect.stringMatching(/^[1-9]\d*$/),
      },
    ]);
  });
});

describe('DailyCounts', () => {
  it('adds each flush to the stored totals', async ({ dailyCounts, database }) => {
    dailyCounts.recordRequest('recognized', 50);
    dailyCounts.recordRequest('recognized', 60);
    await dailyCounts.flush();
    dailyCounts.recordRequest('recognized', 70);
    await dailyCounts.flush();
    expect(
      await database.runQuery('SELECT request_count, total_duration_ms FROM recognition_daily_counts'),
    ).toEqual([{ request_count: '3', total_duration_ms: '180' }]);
  });

  it('starts a new row at midnight UTC', async ({ dailyCounts, database }) => {
    for (const time of ['2026-03-01T23:59:59Z', '2026-03-02T00:00:00Z']) {
      vi.setSystemTime(time);
      dailyCounts.recordRequest('recognized', 50);
    }
    vi.useRealTimers();
    await dailyCounts.flush();
    expect(await database.runQuery('SELECT day::text FROM recognition_daily_counts ORDER BY day')).toEqual([
      { day: '2026-03-01' },
      { day: '2026-03-02' },
    ]);
  });

  it('keeps counts through an outage', async ({ dailyCounts, database, proxy }) => {
    proxy.disconnect();
    dailyCounts.recordRequest('recognized', 50);
    await dailyCounts.flush();
    proxy.restore();
    await dailyCounts.flush();
    expect(await database.runQuery(OUTCOME_COUNTS_SQL)).toEqual([
      { outcome: 'recognized', request_count: 1 },
    ]);
  });
});
