import { createHmac } from 'node:crypto';
import { type ClientRateLimitInfo, MemoryStore } from 'express-rate-limit';
import pTimeout from 'p-timeout';
import { DATABASE_WAIT_TIMEOUT_MS } from '../limits.js';
import type { Database } from './database.js';

// Only the database's clock is used, so instances need not agree on the time.
const INCREMENT_SQL = `
  INSERT INTO rate_limit_windows AS stored (client_hash, request_count, expires_at)
  VALUES ($1, 1, now() + $2 * interval '1 millisecond')
  ON CONFLICT (client_hash) DO UPDATE SET
    request_count = CASE WHEN stored.expires_at <= now() THEN 1 ELSE stored.request_count + 1 END,
    expires_at = CASE WHEN stored.expires_at <= now() THEN excluded.expires_at ELSE stored.expires_at END
  RETURNING request_count, (extract(epoch FROM expires_at - now()) * 1000)::integer AS remaining_ms`;

/**
 * Counts each client's requests in PostgreSQL, which all instances share. The inherited in-memory count applies
 * whenever PostgreSQL fails or is slow, so an outage neither stops recognition nor lifts the limit.
 */
export class RateLimitStore extends MemoryStore {
  private hashKey: Buffer | undefined;

  constructor(private readonly database: Database) {
    super();
  }

  override async increment(clientAddress: string): Promise<ClientRateLimitInfo> {
    const localCount = await super.increment(clientAddress);
    try {
      return await pTimeout(this.incrementSharedCount(clientAddress), {
        milliseconds: DATABASE_WAIT_TIMEOUT_MS,
      });
    } catch {
      return localCount;
    }
  }

  async deleteExpiredWindows(): Promise<void> {
    await this.database.runQuery('DELETE FROM rate_limit_windows WHERE expires_at <= now()');
  }

  private async incrementSharedCount(clientAddress: string): Promise<ClientRateLimitInfo> {
    this.hashKey ??= await this.fetchHashKey();
    const clientHash = createHmac('sha256', this.hashKey).update(clientAddress).digest();
    const [row] = await this.database.runQuery<{ request_count: number; remaining_ms: number }>(
      INCREMENT_SQL,
      [clientHash, this.windowMs],
    );
    return { totalHits: row.request_count, resetTime: new Date(Date.now() + row.remaining_ms) };
  }

  private async fetchHashKey(): Promise<Buffer> {
    const [row] = await this.database.runQuery<{ hash_key: Buffer }>(
      'SELECT hash_key FROM rate_limit_hash_key',
    );
    return row.hash_key;
  }
}
