import { existsSync, renameSync } from 'node:fs';

import Database from 'better-sqlite3-multiple-ciphers';

import type { DatabaseService, SqlConnection, SqlValue } from '@/services/DatabaseService';

/** A real file in the format of SQLCipher 4, for tests and benchmarks. */
export class NodeDatabaseService implements DatabaseService {
  constructor(readonly filePath: string) {}

  async exists(): Promise<boolean> {
    return existsSync(this.filePath);
  }

  async open(keyHex: string): Promise<SqlConnection> {
    const database = new Database(this.filePath);
    database.pragma("cipher = 'sqlcipher'");
    database.pragma('legacy = 4');
    database.pragma(`key = "x'${keyHex}'"`);
    return {
      execAsync: async (sql) => void database.exec(sql),
      runAsync: async (sql, parameters) => database.prepare(sql).run(parameters),
      getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
        database.prepare(sql).all(parameters) as Row[],
      closeAsync: async () => void database.close(),
    };
  }

  async archive(): Promise<void> {
    for (const filePath of [`${this.filePath}-wal`, `${this.filePath}-shm`, this.filePath]) {
      if (existsSync(filePath)) renameSync(filePath, `${filePath}.archived`);
    }
  }
}
