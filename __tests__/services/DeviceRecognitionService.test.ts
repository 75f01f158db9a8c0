import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { fetch } from 'expo/fetch';

import { DeviceRecognitionService } from '@/services/DeviceRecognitionService';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const API_URL = 'https://ocr.example.com';
const PHOTO_URI = new File(Paths.cache, 'photo.jpg').uri;
const sendRequest = fetch as jest.Mock;

beforeEach(() => stubReply(200, '{"lines":["SYS 128","DIA 84"]}'));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  Constants.expoConfig!.hostUri = undefined;
});

function stubReply(status: number, body: string) {
  sendRequest.mockReset().mockImplementation(async () => new Response(body, { status }));
}

function recognizePhoto() {
  return new DeviceRecognitionService(API_URL).recognize(PHOTO_URI);
}

it('resolves to the lines of the reply', async () => {
  expect(await recognizePhoto()).toEqual(['SYS 128', 'DIA 84']);
});

it('posts an expo-file-system File as the part named image', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  await recognizePhoto();
  expect(sendRequest.mock.lastCall[0]).toMatchObject({ method: 'POST', url: `${API_URL}/ocr` });
  expect(appendPart.mock.calls).toEqual([['image', expect.any(File)]]);
});

it('uses port 3000 of the host of Metro when no address is set', async () => {
  Constants.expoConfig!.hostUri = '192.168.1.20:8081';
  await new DeviceRecognitionService(undefined).recognize(PHOTO_URI);
  expect(sendRequest.mock.lastCall[0].url).toBe('http://192.168.1.20:3000/ocr');
});

it('rejects in a release that has no address', async () => {
  await expect(new DeviceRecognitionService('').recognize(PHOTO_URI)).rejects.toThrow('EXPO_PUBLIC_API_URL');
});

it.each([202, 413, 429, 500, 503])('rejects a reply with status %d', async (status) => {
  stubReply(status, '{"lines":[]}');
  await expect(recognizePhoto()).rejects.toThrow(`status ${status}`);
});

it.each(['<html>Sign in to Wi-Fi</html>', '{"lines":[128]}', ''])('rejects the body %j', async (body) => {
  stubReply(200, body);
  await expect(recognizePhoto()).rejects.toThrow();
});

it('rejects on a network error', async () => {
  sendRequest.mockRejectedValue(new TypeError('Network request failed'));
  await expect(recognizePhoto()).rejects.toThrow('Network request failed');
});

it('rejects and aborts after 15 seconds, even if the request never settles', async () => {
  jest.useFakeTimers();
  sendRequest.mockReturnValue(new Promise(() => undefined));
  const onError = jest.fn();
  recognizePhoto().catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(new Error('POST /ocr timed out after 15000 ms'));
  expect(sendRequest.mock.lastCall[0].signal.aborted).toBe(true);
});
