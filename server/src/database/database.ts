import pTimeout from 'p-timeout';
import pg from 'pg';
import type { Logger } from 'pino';
import { describeError } from '../errors.js';
import { DATABASE_WAIT_TIMEOUT_MS } from '../limits.js';

const CONNECTION_TIMEOUT_MS = 2_000;
const QUERY_TIMEOUT_MS = 2_000;
const IDLE_TIMEOUT_MS = 300_000;

/** A connection pool that logs the start and the end of an outage once each. It reconnects on the next query. */
export class Database {
  private readonly pool: pg.Pool;
  private isFailing = false;

  constructor(
    databaseUrl: string,
    private readonly logger: Logger,
  ) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      application_name: 'kinpulse-server',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
      idleTimeoutMillis: IDLE_TIMEOUT_MS,
      // An unreachable PostgreSQL never acknowledges a close, and the socket would keep the process alive.
      allowExitOnIdle: true,
    });
    // The pool emits this when an idle connection breaks. Without a listener, it would end the process.
    this.pool.on('error', (error) => this.reportFailure(error));
  }

  async runQuery<Row extends pg.QueryResultRow>(sql: string, values: unknown[] = []): Promise<Row[]> {
    try {
      const { rows } = await this.pool.query<Row>(sql, values);
      this.reportSuccess();
      return rows;
    } catch (error) {
      this.reportFailure(error);
      throw error;
    }
  }

  /** Whether PostgreSQL answers in time and has been migrated. */
  async isAvailable(): Promise<boolean> {
    try {
      await pTimeout(this.runQuery('SELECT FROM rate_limit_hash_key'), {
        milliseconds: DATABASE_WAIT_TIMEOUT_MS,
      });
      return true;
    } catch {
      return false;
    }
  }

  async close(): Promise<void> {
    await this.pool.end();
  }

  private reportSuccess(): void {
    if (this.isFailing) this.logger.info('Database recovered');
    this.isFailing = false;
  }

  private reportFailure(error: unknown): void {
    // Only the message is logged: pg attaches row details and the connection's settings to its errors.
    if (!this.isFailing) this.logger.warn({ reason: describeError(error) }, 'Database unavailable');
    this.isFailing = true;
  }
}
