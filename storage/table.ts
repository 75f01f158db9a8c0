import type { SqlValue } from '@/services/DatabaseService';

import type { SqlExecutor } from './database';

/** SQLite's limit on the parameters of one statement. */
const MAX_PARAMETER_COUNT = 32_766;

export interface Table<Field extends string> {
  /** `SELECT` of every column under its field name, up to and including the `FROM` clause. */
  selectSql: string;
  /** Inserts `rows`, or updates those whose key exists. An absent field is stored as `NULL`. */
  upsert(executor: SqlExecutor, rows: Partial<Record<Field, SqlValue | boolean>>[]): Promise<void>;
}

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function toSqlValue(value: SqlValue | boolean | undefined): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

/** Maps camelCase fields to the snake_case columns of the table `name`. */
export function defineTable<const Field extends string>(
  name: string,
  keyFields: Field[],
  valueFields: Field[],
): Table<Field> {
  const fields = [...keyFields, ...valueFields];
  const rowPlaceholder = `(${fields.map(() => '?').join()})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / fields.length);
  const insertSql = `INSERT INTO ${name} (${fields.map(toColumnName).join()}) VALUES`;
  // Not INSERT OR REPLACE, which deletes the old row and cascades to the rows that refer to it.
  const conflictSql = `ON CONFLICT (${keyFields.map(toColumnName).join()}) DO UPDATE SET ${valueFields
    .map(toColumnName)
    .map((column) => `${column} = excluded.${column}`)
    .join()}`;

  return {
    selectSql: `SELECT ${fields.map((field) => `${toColumnName(field)} AS ${field}`).join()} FROM ${name}`,
    async upsert(executor, rows) {
      for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
        const batch = rows.slice(startIndex, startIndex + batchSize);
        const parameters = batch.flatMap((row) => fields.map((field) => toSqlValue(row[field])));
        await executor.run(
          `${insertSql} ${batch.map(() => rowPlaceholder).join()} ${conflictSql}`,
          parameters,
        );
      }
    },
  };
}
