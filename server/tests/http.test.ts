import supertest from 'supertest';
import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { EMPTY_FILE, PRESSURE_PHOTO } from './support/photos.js';

const FAILING_RECOGNIZER = {
  modelVersion: 'failing',
  recognizePhoto: () => Promise.reject(new Error('Inference failed')),
};

describe('GET /health', () => {
  it('reports the database and the model version', async ({ server, recognizer }) => {
    const expectedBody = { status: 'ok', database: 'up', modelVersion: recognizer.modelVersion };
    await expect.poll(server.getHealth).toMatchObject({ status: 200, body: expectedBody });
  });

  it('reports a database without its tables as down', async ({ server, database }) => {
    await database.runQuery('DROP SCHEMA public CASCADE');
    expect((await server.getHealth()).body.database).toBe('down');
  });
});

describe('replies', () => {
  it.for(['/', '/ocr', '/%zz'])('answers GET %s with a JSON 404', async (path, { server }) => {
    expect((await server.sendRequest((agent) => agent.get(path))).status).toBe(404);
  });

  it('sets security headers and forbids caching', async ({ server }) => {
    expect((await server.uploadFile(PRESSURE_PHOTO)).headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.any(String),
      'strict-transport-security': expect.any(String),
      'x-content-type-options': 'nosniff',
    });
  });

  it('lets another origin read an error', async ({ server }) => {
    const reply = await server.uploadFile(EMPTY_FILE, { Origin: 'http://localhost:8082' });
    expect(reply.headers['access-control-allow-origin']).toBe('*');
  });

  it('answers a CORS preflight', async ({ server }) => {
    const response = await supertest(server.url).options('/ocr').set('Access-Control-Request-Method', 'POST');
    expect(response).toMatchObject({ status: 204, headers: { 'access-control-allow-methods': 'GET,POST' } });
  });

  it('hides the cause of an unexpected error from the client', async ({ createServer }) => {
    const server = await createServer({}, FAILING_RECOGNIZER);
    expect(await server.uploadFile(PRESSURE_PHOTO)).toMatchObject({
      status: 500,
      body: { code: 'internal_error', message: 'The server failed unexpectedly' },
    });
  });
});

describe('the log', () => {
  it('holds only the status, outcome and duration of an upload', async ({ server }) => {
    await server.uploadFile(PRESSURE_PHOTO, { 'X-Forwarded-For': '192.0.2.1' });
    await server.stop();
    expect(server.logEntries).toEqual([
      { level: 30, msg: 'POST /ocr', status: 200, outcome: 'recognized', durationMs: expect.any(Number) },
    ]);
  });

  it('holds the cause of an unexpected error', async ({ createServer }) => {
    const server = await createServer({}, FAILING_RECOGNIZER);
    await server.uploadFile(PRESSURE_PHOTO);
    expect(server.logEntries[0]).toMatchObject({
      msg: 'Request failed',
      err: { message: 'Inference failed' },
    });
  });
});
