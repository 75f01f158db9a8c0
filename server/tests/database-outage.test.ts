import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { PRESSURE_LINES, PRESSURE_PHOTO } from './support/photos.js';

describe.for([
  ['drops its connections', 'disconnect'],
  ['stops responding', 'stopResponding'],
] as const)('when PostgreSQL %s', ([, startOutage]) => {
  it('recognition continues', async ({ createServer, proxy }) => {
    const server = await createServer({ databaseUrl: proxy.url });
    await server.uploadFile(PRESSURE_PHOTO);
    proxy[startOutage]();
    expect((await server.uploadFile(PRESSURE_PHOTO)).body).toEqual({ lines: PRESSURE_LINES });
  });

  it('/health reports the outage', async ({ createServer, proxy }) => {
    const server = await createServer({ databaseUrl: proxy.url });
    await server.getHealth();
    proxy[startOutage]();
    expect(await server.getHealth()).toMatchObject({
      status: 200,
      body: { status: 'degraded', database: 'down' },
    });
  });

  it('the instance limits the rate by itself', async ({ createServer, proxy }) => {
    const server = await createServer({ databaseUrl: proxy.url, rateLimitPerMinute: 1 });
    await server.uploadFile(PRESSURE_PHOTO);
    proxy[startOutage]();
    expect((await server.uploadFile(PRESSURE_PHOTO)).status).toBe(429);
  });

  it('the server recovers without a restart', async ({ createServer, proxy }) => {
    const server = await createServer({ databaseUrl: proxy.url });
    await server.getHealth();
    proxy[startOutage]();
    await server.getHealth();
    proxy.restore();
    await expect.poll(server.getHealth).toMatchObject({ body: { status: 'ok', database: 'up' } });
  });
});

describe('a server started during an outage', () => {
  it('shares its rate limit afterwards', async ({ createServer, proxy, database }) => {
    proxy.disconnect();
    const server = await createServer({ databaseUrl: proxy.url });
    await server.uploadFile(PRESSURE_PHOTO);
    proxy.restore();
    await server.uploadFile(PRESSURE_PHOTO);
    await expect
      .poll(() => database.runQuery('SELECT request_count FROM rate_limit_windows'))
      .toEqual([{ request_count: 1 }]);
  });

  it('logs the outage and the recovery once each', async ({ createServer, proxy }) => {
    proxy.disconnect();
    const server = await createServer({ databaseUrl: proxy.url });
    await server.getHealth();
    await server.getHealth();
    proxy.restore();
    await expect.poll(server.getHealth).toMatchObject({ body: { database: 'up' } });
    expect(server.logEntries.map(({ msg }) => msg)).toEqual(['Database unavailable', 'Database recovered']);
  });
});
