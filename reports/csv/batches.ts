import { yieldToEventLoop } from '@/domain/yieldToEventLoop';

const BATCH_SIZE = 1000;

export interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Calls `processBatch` on consecutive slices of `items`, yielding between them. Rejects once aborted. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[], startIndex: number) => unknown,
  { onProgress, signal }: ProgressOptions,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) {
      onProgress?.(startIndex / items.length);
      await yieldToEventLoop();
    }
    if (signal?.aborted) throw new Error(`Aborted at item ${startIndex} of ${items.length}`);
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
  }
}
