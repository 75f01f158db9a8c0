import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlValue } from '@/services/DatabaseService';

export interface SqlExecutor {
  /** Runs one statement, and resolves to the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Commits when `work` resolves and rolls back when it rejects. `work` must use only its own executor. */
  runTransaction<Result>(work: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
}

export async function withTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk; report the original error.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Serializes access to one connection. expo-sqlite's own transaction helpers do not fit: one opens a
 * second connection without the key, and the other absorbs unrelated concurrent statements.
 */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const executor: SqlExecutor = {
    run: async (sql, parameters = []) => (await connection.runAsync(sql, parameters)).changes,
    query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
  return {
    run: (sql, parameters) => mutex.runExclusive(() => executor.run(sql, parameters)),
    query: (sql, parameters) => mutex.runExclusive(() => executor.query(sql, parameters)),
    runTransaction: (work) => mutex.runExclusive(() => withTransaction(connection, () => work(executor))),
  };
}
