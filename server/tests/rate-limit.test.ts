import { createHmac } from 'node:crypto';
import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { EMPTY_FILE, PRESSURE_PHOTO } from './support/photos.js';

const EXPIRE_WINDOWS_SQL = "UPDATE rate_limit_windows SET expires_at = now() - interval '1 second'";

describe('the rate limit', () => {
  it('answers 429 with the seconds until the window ends', async ({ createServer, database }) => {
    const server = await createServer({ rateLimitPerMinute: 1 });
    await server.uploadFile(PRESSURE_PHOTO);
    await database.runQuery("UPDATE rate_limit_windows SET expires_at = now() + interval '30 seconds'");
    const reply = await server.uploadFile(PRESSURE_PHOTO);
    expect(reply.status).toBe(429);
    expect(Number(reply.headers['retry-after'])).toBeCloseTo(30, -1);
  });

  it('admits exactly the limit among concurrent requests', async ({ createServer }) => {
    const server = await createServer({ rateLimitPerMinute: 3 });
    const replies = await Promise.all(Array.from({ length: 6 }, () => server.uploadFile(PRESSURE_PHOTO)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 429, 429, 429]);
  });

  it('is shared between instances', async ({ createServer }) => {
    const firstServer = await createServer({ rateLimitPerMinute: 1 });
    const secondServer = await createServer({ rateLimitPerMinute: 1 });
    await firstServer.uploadFile(PRESSURE_PHOTO);
    expect((await secondServer.uploadFile(PRESSURE_PHOTO)).status).toBe(429);
  });

  it('admits a client again after its window', async ({ createServer, database }) => {
    const server = await createServer({ rateLimitPerMinute: 1 });
    await server.uploadFile(PRESSURE_PHOTO);
    await database.runQuery(EXPIRE_WINDOWS_SQL);
    expect((await server.uploadFile(PRESSURE_PHOTO)).status).toBe(200);
  });

  it('does not apply to /health', async ({ createServer }) => {
    const server = await createServer({ rateLimitPerMinute: 1 });
    await server.uploadFile(EMPTY_FILE);
    expect((await server.getHealth()).status).toBe(200);
  });

  it('stores a keyed hash in place of the address', async ({ server, database }) => {
    await server.uploadFile(PRESSURE_PHOTO);
    const [{ hash_key }] = await database.runQuery('SELECT hash_key FROM rate_limit_hash_key');
    const expectedHash = createHmac('sha256', hash_key as Buffer)
      .update('127.0.0.1')
      .digest();
    expect(await database.runQuery('SELECT * FROM rate_limit_windows')).toEqual([
      { client_hash: expectedHash, request_count: 1, expires_at: expect.any(Date) },
    ]);
  });

  it('deletes only expired rows', async ({ createServer, database }) => {
    await database.runQuery(`
      INSERT INTO rate_limit_windows
      VALUES ('expired', 1, now() - interval '1 second'), ('current', 1, now() + interval '1 minute')`);
    await createServer();
    await expect
      .poll(() => database.runQuery('SELECT client_hash FROM rate_limit_windows'))
      .toEqual([{ client_hash: Buffer.from('current') }]);
  });
});

describe('the client address', () => {
  it.for([
    ['ignores X-Forwarded-For by default', 0, '192.0.2.1', '192.0.2.2', 429],
    ['comes from X-Forwarded-For behind a counted proxy', 1, '192.0.2.1', '192.0.2.2', 200],
    ['comes from X-Forwarded-For behind a listed proxy', ['loopback'], '192.0.2.1', '192.0.2.2', 200],
    ['ignores entries that the client prepended', 1, '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['is the same across one IPv6 subnet', 1, '2001:db8::1', '2001:db8::2', 429],
  ] as [string, number | string[], string, string, number][])(
    '%s',
    async ([, trustProxy, firstHeader, secondHeader, expectedStatus], { createServer }) => {
      const server = await createServer({ rateLimitPerMinute: 1, trustProxy });
      await server.uploadFile(PRESSURE_PHOTO, { 'X-Forwarded-For': firstHeader });
      const reply = await server.uploadFile(PRESSURE_PHOTO, { 'X-Forwarded-For': secondHeader });
      expect(reply.status).toBe(expectedStatus);
    },
  );
});
