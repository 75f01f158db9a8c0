// The entry point of the worker thread. Its exports are the tasks that recognizer-pool.ts runs by name.
import { availableParallelism } from 'node:os';
import { InvalidImageError, loadRecognizer } from '../recognizer/index.js';

/** The networks are too small to gain from more threads. */
const MAXIMUM_THREAD_COUNT = 2;

/** A thrown error loses its class between threads, so the expected failure is a value. */
export type RecognitionResult = { isDecodable: true; lines: string[] } | { isDecodable: false };

const recognizerPromise = loadRecognizer({
  threadCount: Math.min(MAXIMUM_THREAD_COUNT, availableParallelism()),
});

export async function getModelVersion(): Promise<string> {
  const recognizer = await recognizerPromise;
  return recognizer.modelVersion;
}

export default async function recognizePhoto(jpeg: Uint8Array): Promise<RecognitionResult> {
  const recognizer = await recognizerPromise;
  try {
    return { isDecodable: true, lines: await recognizer.recognizePhoto(jpeg) };
  } catch (error) {
    if (error instanceof InvalidImageError) return { isDecodable: false };
    throw error;
  }
}
