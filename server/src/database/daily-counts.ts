import type { Database } from './database.js';

const ADD_COUNT_SQL = `
  INSERT INTO recognition_daily_counts AS stored (day, outcome, model_version, request_count, total_duration_ms)
  VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT (day, outcome, model_version) DO UPDATE SET
    request_count = stored.request_count + excluded.request_count,
    total_duration_ms = stored.total_duration_ms + excluded.total_duration_ms`;

interface DailyCount {
  /** The UTC date, as YYYY-MM-DD. */
  day: string;
  outcome: string;
  requestCount: number;
  totalDurationMs: number;
}

/** Sums requests in memory until `flush`, so that no reply waits for the write and an outage loses no count. */
export class DailyCounts {
  private readonly pendingCounts = new Map<string, DailyCount>();

  constructor(
    private readonly database: Database,
    private readonly modelVersion: string,
  ) {}

  recordRequest(outcome: string, durationMs: number): void {
    const day = new Date().toISOString().slice(0, 10);
    this.addPendingCount({ day, outcome, requestCount: 1, totalDurationMs: durationMs });
  }

  /** Adds the pending counts to recognition_daily_counts. Those that fail stay pending. */
  async flush(): Promise<void> {
    const counts = [...this.pendingCounts.values()];
    this.pendingCounts.clear();
    await Promise.all(counts.map((count) => this.storeCount(count).catch(() => this.addPendingCount(count))));
  }

  private async storeCount({ day, outcome, requestCount, totalDurationMs }: DailyCount): Promise<void> {
    await this.database.runQuery(ADD_COUNT_SQL, [
      day,
      outcome,
      this.modelVersion,
      requestCount,
      totalDurationMs,
    ]);
  }

  private addPendingCount(count: DailyCount): void {
    const key = `${count.day} ${count.outcome}`;
    const pendingCount = this.pendingCounts.get(key);
    this.pendingCounts.set(key, {
      ...count,
      requestCount: count.requestCount + (pendingCount?.requestCount ?? 0),
      totalDurationMs: count.totalDurationMs + (pendingCount?.totalDurationMs ?? 0),
    });
  }
}
