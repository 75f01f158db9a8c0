import { spawnSync } from 'node:child_process';
import { describe, expect, onTestFinished } from 'vitest';
import { spawnServer } from '../dev/server-process.js';
import { createClient, MULTIPART_END } from './support/client.js';
import { it } from './support/fixtures.js';
import { PRESSURE_LINES, PRESSURE_PHOTO } from './support/photos.js';

const NODE_ARGUMENTS = ['--import', './dev/register-tsx.js'];

function runToExit(entryPoint: string, environment: NodeJS.ProcessEnv) {
  const env = { ...process.env, ...environment };
  return spawnSync(process.execPath, [...NODE_ARGUMENTS, entryPoint], {
    env,
    encoding: 'utf8',
    timeout: 25_000,
  });
}

async function startProcess(entryPoint: string, databaseUrl: string) {
  const server = await spawnServer([process.execPath, ...NODE_ARGUMENTS, entryPoint], {
    DATABASE_URL: databaseUrl,
  });
  onTestFinished(async () => void (await server.stop()));
  return { ...server, ...createClient(server.url) };
}

describe('startup', () => {
  it.for(['src/main.ts', 'src/migrate.ts', 'dev/main.ts'])(
    '%s prints one line without DATABASE_URL',
    (entryPoint) => {
      expect(runToExit(entryPoint, { DATABASE_URL: '' })).toMatchObject({
        status: 1,
        stdout: '',
        stderr: expect.stringMatching(/^DATABASE_URL is not set.*\n$/),
      });
    },
  );

  it('prints one line when PORT is taken', ({ server, database }) => {
    expect(
      runToExit('src/main.ts', { DATABASE_URL: database.url, PORT: new URL(server.url).port }),
    ).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Cannot listen on PORT \d+: .*EADDRINUSE.*\n$/),
    });
  });

  it('migrates first in development', async ({ emptyDatabase }) => {
    const server = await startProcess('dev/main.ts', emptyDatabase.url);
    await expect.poll(server.getHealth).toMatchObject({ body: { database: 'up' } });
  });
});

describe('SIGTERM', () => {
  it('refuses new connections, answers the upload in progress, then exits with 0', async ({ database }) => {
    const server = await startProcess('src/main.ts', database.url);
    const upload = await server.openUpload();

    const exitCode = server.stop();
    await expect.poll(() => server.getHealth().catch(String)).toContain('ECONNREFUSED');
    upload.request.end(Buffer.concat([PRESSURE_PHOTO, Buffer.from(MULTIPART_END)]));

    expect((await upload.readReply()).body).toEqual({ lines: PRESSURE_LINES });
    expect(await exitCode).toBe(0);
  });

  it('exits with 0 while PostgreSQL is not responding', async ({ proxy }) => {
    const server = await startProcess('src/main.ts', proxy.url);
    await server.uploadFile(PRESSURE_PHOTO);
    proxy.stopResponding();
    expect(await server.stop()).toBe(0);
  });
});
