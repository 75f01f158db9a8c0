import { once } from 'node:events';
import { type IncomingMessage, type OutgoingHttpHeaders, request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import supertest from 'supertest';
import { expectDocumentedReply, type Reply } from './contract.js';

export const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
export const MULTIPART_START =
  '--boundary\r\nContent-Disposition: form-data; name="image"; filename="photo.jpg"\r\n\r\n';
export const MULTIPART_END = '\r\n--boundary--\r\n';

/** An HTTP client that checks every reply against openapi.yaml. */
export function createClient(serverUrl: string) {
  async function sendRequest(buildRequest: (agent: supertest.Agent) => supertest.Test): Promise<Reply> {
    const request = buildRequest(supertest(serverUrl));
    const { status, headers, body } = await request;
    expectDocumentedReply(request.method, new URL(request.url).pathname, { status, headers, body });
    return { status, headers, body };
  }

  /** Starts an upload whose body the test writes. Resolves once the server is handling the request. */
  async function openUpload(headers: OutgoingHttpHeaders = {}) {
    const request = createRequest(`${serverUrl}/ocr`, {
      method: 'POST',
      headers: { 'Content-Type': MULTIPART_TYPE, Expect: '100-continue', ...headers },
    });
    const responsePromise = new Promise<IncomingMessage>((resolve) => request.on('response', resolve));
    // Tests end these connections on purpose.
    request.on('error', () => {});
    await once(request, 'continue');
    request.write(MULTIPART_START);

    async function readReply(): Promise<Reply> {
      const response = await responsePromise;
      const body = (await json(response)) as Reply['body'];
      const reply = { status: response.statusCode!, headers: response.headers, body };
      expectDocumentedReply('POST', '/ocr', reply);
      return reply;
    }

    return { request, readReply };
  }

  return {
    sendRequest,
    openUpload,
    getHealth: () => sendRequest((agent) => agent.get('/health')),
    uploadFile: (file: Buffer, headers: Record<string, string> = {}) =>
      sendRequest((agent) => agent.post('/ocr').set(headers).attach('image', file, 'kitchen-photo.jpg')),
  };
}
