import { addBreadcrumb, captureMessage, flush, getClient, setExtra, setUser } from '@sentry/react-native';

import { SentryCrashReportService } from '@/services/SentryCrashReportService';

// The SDK starts an interval when it is imported, which would keep Jest running.
jest.mock('@sentry/react-native', () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval').mockReturnValue(undefined as never);
  const sdk = jest.requireActual('@sentry/react-native');
  setIntervalSpy.mockRestore();
  return sdk;
});

const DSN = 'https://public@sentry.invalid/1';
const PRIVATE_PATTERN = /Anastasia|dizzy|187\/113/;
const BUNDLE_FRAME = '    at saveReading (address at index.android.bundle:1:52011)';

const fetchMock = jest.fn();
globalThis.fetch = fetchMock;
beforeEach(() => fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() }));

/** Returns an error with the stack that Hermes gives it in a release. */
function makeError(message: string) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${BUNDLE_FRAME}` });
}

async function listRequestBodies(): Promise<string[]> {
  await flush();
  return fetchMock.mock.calls.map(([, { body }]) => body);
}

async function captureOutgoingEvent(error: unknown) {
  new SentryCrashReportService(DSN).reportError(error);
  const [body] = await listRequestBodies();
  return { body: body!, event: JSON.parse(body!.split('\n')[2]!) };
}

it('does not start Sentry without a DSN', async () => {
  new SentryCrashReportService(undefined).reportError(makeError('Failed'));
  expect(getClient()).toBeUndefined();
  expect(await listRequestBodies()).toEqual([]);
});

it('sends no name, note or reading from the message', async () => {
  const { body } = await captureOutgoingEvent(makeError('Cannot save 187/113 for Anastasia: felt dizzy'));
  expect(body).not.toMatch(PRIVATE_PATTERN);
});

it('sends the type and the stack of the error', async () => {
  const { event } = await captureOutgoingEvent(makeError('Failed'));
  expect(event.exception.values).toMatchObject([
    { type: 'TypeError', stacktrace: { frames: [{ function: 'saveReading', lineno: 1 }] } },
  ]);
});

it.each([
  ['a note that resembles stack frames', makeError('Bad note\n at Anastasia (dizzy:187:113)\n at 187/113')],
  ['a cause', new Error('Failed', { cause: makeError('Anastasia felt dizzy') })],
  ['a renamed error', Object.assign(makeError('Failed'), { name: 'Anastasia' })],
  ['a thrown string', 'Anastasia 187/113'],
  ['a thrown record', { Anastasia: 'dizzy', note: '187/113' }],
])('sends nothing private from %s', async (_name, error) => {
  expect((await captureOutgoingEvent(error)).body).not.toMatch(PRIVATE_PATTERN);
});

it('sends nothing private from the scope', async () => {
  const service = new SentryCrashReportService(DSN);
  setUser({ username: 'Anastasia' });
  setExtra('reading', '187/113');
  addBreadcrumb({ message: 'dizzy' });
  service.reportError(makeError('Failed'));
  expect(await listRequestBodies()).toEqual([expect.not.stringMatching(PRIVATE_PATTERN)]);
});

it('sends no event that is not an error', async () => {
  new SentryCrashReportService(DSN).reportError(makeError('Failed'));
  captureMessage('Anastasia opened Home');
  expect(await listRequestBodies()).toEqual([expect.stringContaining('TypeError')]);
});

it('drops an event while Sentry is unreachable, and does not send it later', async () => {
  const service = new SentryCrashReportService(DSN);
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  service.reportError(makeError('Failed'));
  await flush();
  service.reportError(new RangeError('Failed again'));
  expect((await listRequestBodies()).slice(1)).toEqual([expect.stringContaining('RangeError')]);
});
