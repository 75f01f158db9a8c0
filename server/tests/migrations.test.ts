import { describe, expect } from 'vitest';
import { applyMigrations } from '../src/database/migrations.js';
import { it } from './support/fixtures.js';

const MIGRATION_NAMES = ['0001_recognition_daily_counts', '0002_rate_limits'];

describe('applyMigrations', () => {
  it('migrates an empty database', async ({ emptyDatabase }) => {
    expect(await applyMigrations(emptyDatabase.url)).toEqual(MIGRATION_NAMES);
  });

  it('applies nothing to a migrated database', async ({ database }) => {
    expect(await applyMigrations(database.url)).toEqual([]);
  });

  it('applies each migration once when instances start together', async ({ emptyDatabase }) => {
    const results = await Promise.all([
      applyMigrations(emptyDatabase.url),
      applyMigrations(emptyDatabase.url),
    ]);
    expect(results.flat()).toEqual(MIGRATION_NAMES);
  });

  it('rolls every migration back when one fails', async ({ emptyDatabase }) => {
    await emptyDatabase.runQuery('CREATE TABLE rate_limit_windows ()');
    await expect(applyMigrations(emptyDatabase.url)).rejects.toThrow('already exists');
    expect(await emptyDatabase.runQuery("SELECT to_regclass('recognition_daily_counts') AS name")).toEqual([
      { name: null },
    ]);
  });

  it('names DATABASE_URL when PostgreSQL is unreachable', async ({ proxy }) => {
    proxy.disconnect();
    await expect(applyMigrations(proxy.url)).rejects.toThrow(
      /^Cannot migrate the database at DATABASE_URL: ./,
    );
  });
});
