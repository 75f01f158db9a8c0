import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { parseConfig } from '../src/config.js';

export interface TemporaryDatabase {
  url: string;
  runQuery(sql: string): Promise<Record<string, unknown>[]>;
  drop(): Promise<void>;
}

async function runQuery(databaseUrl: string, sql: string): Promise<Record<string, unknown>[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Record<string, unknown>>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database beside the one in DATABASE_URL, whose role needs the CREATEDB attribute. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const { databaseUrl } = parseConfig(process.env);
  const name = `kinpulse_temporary_${randomBytes(6).toString('hex')}`;
  const url = new URL(databaseUrl);
  url.pathname = name;
  await runQuery(databaseUrl, `CREATE DATABASE ${name}`);
  return {
    url: url.href,
    runQuery: (sql) => runQuery(url.href, sql),
    async drop() {
      await runQuery(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
