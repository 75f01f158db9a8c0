export type SqlValue = string | number | null;

/** The part of an SQLite connection that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** The database file. */
export interface DatabaseService {
  exists(): Promise<boolean>;
  /** Opens or creates the file. A wrong `keyHex` is not detected until the first read. */
  open(keyHex: string): Promise<SqlConnection>;
  /** Renames the closed file, so that a new database can be created without destroying it. */
  archive(): Promise<void>;
}
