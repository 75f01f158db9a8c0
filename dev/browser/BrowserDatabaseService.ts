import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService, SqlConnection } from '@/services/DatabaseService';

import type { PreviewOptions } from './previewOptions';

const NAME_KEY = 'preview-database-name';
const SCREEN_QUERY_PATTERN = /FROM (readings|reminders|feedback_drafts)/;

/** Unencrypted SQLite in the browser's private file system, with an optional injected `fault`. */
export class BrowserDatabaseService implements DatabaseService {
  constructor(private fault: PreviewOptions['fault']) {}

  async exists(): Promise<boolean> {
    return this.fault === 'missing-key' || localStorage.getItem(NAME_KEY) !== null;
  }

  async open(): Promise<SqlConnection> {
    const name = localStorage.getItem(NAME_KEY) ?? `kinpulse-${crypto.randomUUID().slice(0, 8)}.db`;
    localStorage.setItem(NAME_KEY, name);
    const connection = await openDatabaseAsync(name);
    return {
      execAsync: (sql) => connection.execAsync(sql),
      closeAsync: () => connection.closeAsync(),
      runAsync: async (sql, parameters) => {
        // Statements in a transaction still succeed, so that the demo family can be stored.
        if (this.fault === 'failing-writes' && !(await connection.isInTransactionAsync())) {
          throw new Error('Injected fault: failing-writes');
        }
        return connection.runAsync(sql, parameters);
      },
      getAllAsync: async (sql, parameters) => {
        if (SCREEN_QUERY_PATTERN.test(sql)) await this.injectReadFault();
        return connection.getAllAsync(sql, parameters);
      },
    };
  }

  async archive(): Promise<void> {
    this.fault = undefined;
    localStorage.removeItem(NAME_KEY);
  }

  private async injectReadFault(): Promise<void> {
    if (this.fault === 'failing-reads') throw new Error('Injected fault: failing-reads');
    if (this.fault === 'slow-reads') await new Promise((resolve) => setTimeout(resolve, 30_000));
  }
}
